import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { QuoteFilter } from "@ringnote/domains/competitors/operations";
import type { ReportRowsQuery } from "@ringnote/domains/reports/operations";
import type { PeriodDays } from "@ringnote/domains/reports/period";

export type TabParamList = {
  Activity: undefined;
  Briefing: undefined;
  Alerts: undefined;
  Reports: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Activity and records
  InteractionDetail: { interactionId: string };
  LogInteraction: { recordId?: string } | undefined;
  /** With `interactionId`, a selection matches that interaction. Otherwise it opens the record. */
  RecordSearch: { interactionId?: string } | undefined;
  Record: { recordId: string };
  /** The form is prefilled from the interaction and from the text of a search without results. */
  NewRecord: { interactionId?: string; searchText?: string } | undefined;

  // Accounts
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email: string };
  Onboarding: undefined;
  Team: undefined;
  TeamMember: { memberId: string };
  CrmUser: { memberId: string };
  Invite: undefined;
  CaptureRules: undefined;
  Salesforce: undefined;
  CrmDefaults: undefined;
  Slack: undefined;
  SlackUser: { memberId: string };
  SyncHealth: undefined;
  Settings: undefined;
  Connections: undefined;
  Notifications: undefined;
  Exclusions: undefined;
  Permissions: undefined;
  Region: undefined;
  Timezone: undefined;
  Feedback: undefined;

  // Briefings
  Brief: { interactionId: string };

  // Suggestions
  Suggestions: undefined;
  EditSuggestion: { suggestionId: string };

  // Alerts and competitors
  AlertDetail: { alertId: string };
  HandledAlerts: undefined;
  Competitors: { periodDays?: number; memberId?: string } | undefined;
  CompetitorDetail: { competitorId: string; periodDays?: number; memberId?: string };
  CompetitorQuotes: { filter: QuoteFilter; competitorName: string; filterLabel?: string };
  TrackedCompetitors: undefined;
  /** Without `competitorId`, the form adds a competitor. */
  CompetitorForm: { competitorId?: string } | undefined;

  // Reports
  ReportRows: { query: ReportRowsQuery; title?: string };
  MemberActivity: { periodDays: PeriodDays };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation declares this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
