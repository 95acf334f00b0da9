import type { LinkingOptions } from "@react-navigation/native";
import type { RootStackParamList } from "./types";

/** The paths that links and the `path` of a push open. */
export const LINK_CONFIG: LinkingOptions<RootStackParamList>["config"] = {
  initialRouteName: "Tabs",
  screens: {
    Tabs: {
      screens: {
        Activity: "activity",
        Briefing: "briefing",
        Alerts: "alerts",
        Reports: "reports",
        More: "more",
      },
    },

    InteractionDetail: "interactions/:interactionId",
    LogInteraction: "log",
    RecordSearch: "records",
    NewRecord: "records/new",
    Record: "records/:recordId",

    Team: "team",
    Salesforce: "team/salesforce",
    Slack: "team/slack",
    Settings: "settings",
    Connections: "settings/connections",

    Brief: "briefs/:interactionId",

    Suggestions: "suggestions",
    EditSuggestion: "suggestions/:suggestionId",

    HandledAlerts: "alerts/handled",
    AlertDetail: "alerts/:alertId",
    Competitors: { path: "competitors", parse: { periodDays: Number } },
    CompetitorDetail: { path: "competitors/:competitorId", parse: { periodDays: Number } },
    TrackedCompetitors: "team/competitors",
    CompetitorForm: "team/competitors/edit",
  },
};
