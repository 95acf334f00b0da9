import { CreateAccountScreen } from "../../screens/accounts/CreateAccountScreen";
import { ResetPasswordScreen } from "../../screens/accounts/ResetPasswordScreen";
import { SignInScreen } from "../../screens/accounts/SignInScreen";
import { SlackScreen } from "../../screens/chat/SlackScreen";
import { SlackUserScreen } from "../../screens/chat/SlackUserScreen";
import { OnboardingScreen } from "../../screens/onboarding/OnboardingScreen";
import { ConnectionsScreen } from "../../screens/settings/ConnectionsScreen";
import { ExclusionsScreen } from "../../screens/settings/ExclusionsScreen";
import { FeedbackScreen } from "../../screens/settings/FeedbackScreen";
import { NotificationsScreen } from "../../screens/settings/NotificationsScreen";
import { PermissionsScreen } from "../../screens/settings/PermissionsScreen";
import { RegionScreen } from "../../screens/settings/RegionScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";
import { TimezoneScreen } from "../../screens/settings/TimezoneScreen";
import { CaptureRulesScreen } from "../../screens/team/CaptureRulesScreen";
import { CrmDefaultsScreen } from "../../screens/team/CrmDefaultsScreen";
import { CrmUserScreen } from "../../screens/team/CrmUserScreen";
import { InviteScreen } from "../../screens/team/InviteScreen";
import { SalesforceScreen } from "../../screens/team/SalesforceScreen";
import { SyncHealthScreen } from "../../screens/team/SyncHealthScreen";
import { TeamMemberScreen } from "../../screens/team/TeamMemberScreen";
import { TeamScreen } from "../../screens/team/TeamScreen";
import { RootStack } from "../RootStack";
import { competitorAdminRoutes } from "./alertRoutes";

export const signedOutRoutes = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

export const onboardingRoutes = <RootStack.Screen name="Onboarding" component={OnboardingScreen} />;

export const accountRoutes = (
  <>
    <RootStack.Screen name="Connections" component={ConnectionsScreen} />
    <RootStack.Screen name="Exclusions" component={ExclusionsScreen} />
    <RootStack.Screen name="Feedback" component={FeedbackScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen name="Permissions" component={PermissionsScreen} />
    <RootStack.Screen name="Region" component={RegionScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Timezone" component={TimezoneScreen} />
  </>
);

export const adminRoutes = (
  <>
    <RootStack.Screen name="CaptureRules" component={CaptureRulesScreen} />
    <RootStack.Screen name="CrmDefaults" component={CrmDefaultsScreen} />
    <RootStack.Screen name="CrmUser" component={CrmUserScreen} />
    <RootStack.Screen name="Invite" component={InviteScreen} />
    <RootStack.Screen name="Salesforce" component={SalesforceScreen} />
    <RootStack.Screen name="Slack" component={SlackScreen} />
    <RootStack.Screen name="SlackUser" component={SlackUserScreen} />
    <RootStack.Screen name="SyncHealth" component={SyncHealthScreen} />
    <RootStack.Screen name="TeamMember" component={TeamMemberScreen} />
    <RootStack.Screen name="Team" component={TeamScreen} />
    {competitorAdminRoutes}
  </>
);
