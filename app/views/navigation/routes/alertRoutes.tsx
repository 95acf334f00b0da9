import { AlertDetailScreen } from "../../screens/alerts/AlertDetailScreen";
import { HandledAlertsScreen } from "../../screens/alerts/HandledAlertsScreen";
import { CompetitorDetailScreen } from "../../screens/competitors/CompetitorDetailScreen";
import { CompetitorFormScreen } from "../../screens/competitors/CompetitorFormScreen";
import { CompetitorQuotesScreen } from "../../screens/competitors/CompetitorQuotesScreen";
import { CompetitorsScreen } from "../../screens/competitors/CompetitorsScreen";
import { TrackedCompetitorsScreen } from "../../screens/competitors/TrackedCompetitorsScreen";
import { RootStack } from "../RootStack";

export const alertRoutes = (
  <>
    <RootStack.Screen name="AlertDetail" component={AlertDetailScreen} />
    <RootStack.Screen name="HandledAlerts" component={HandledAlertsScreen} />
    <RootStack.Screen name="Competitors" component={CompetitorsScreen} />
    <RootStack.Screen name="CompetitorDetail" component={CompetitorDetailScreen} />
    <RootStack.Screen name="CompetitorQuotes" component={CompetitorQuotesScreen} />
  </>
);

export const competitorAdminRoutes = (
  <>
    <RootStack.Screen name="TrackedCompetitors" component={TrackedCompetitorsScreen} />
    <RootStack.Screen name="CompetitorForm" component={CompetitorFormScreen} />
  </>
);
