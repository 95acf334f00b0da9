import { AlertDetailScreen } from "../../screens/alerts/AlertDetailScreen";
import { HandledAlertsScreen } from "../../screens/alerts/HandledAlertsScreen";
import { MIN_PARTIAL_COUNT, useOpenAlerts } from "../../screens/alerts/useAlerts";
import { CompetitorDetailScreen } from "../../screens/competitors/CompetitorDetailScreen";
import { CompetitorFormScreen } from "../../screens/competitors/CompetitorFormScreen";
import { CompetitorsScreen } from "../../screens/competitors/CompetitorsScreen";
import { TrackedCompetitorsScreen } from "../../screens/competitors/TrackedCompetitorsScreen";
import { RootStack } from "../RootStack";

export { AlertsScreen as AlertsTabScreen } from "../../screens/alerts/AlertsScreen";

const MAX_BADGE_COUNT = 99;

export const useAlertsBadge = (): string | undefined => {
  const { items = [], isCountPartial } = useOpenAlerts(MIN_PARTIAL_COUNT);
  if (items.length === 0) return undefined;
  const count = Math.min(items.length, MAX_BADGE_COUNT);
  return isCountPartial || count < items.length ? `${count}+` : String(count);
};

export const alertRoutes = (
  <>
    <RootStack.Screen name="AlertDetail" component={AlertDetailScreen} />
    <RootStack.Screen name="HandledAlerts" component={HandledAlertsScreen} />
    <RootStack.Screen name="Competitors" component={CompetitorsScreen} />
    <RootStack.Screen name="CompetitorDetail" component={CompetitorDetailScreen} />
  </>
);

export const competitorAdminRoutes = (
  <>
    <RootStack.Screen name="TrackedCompetitors" component={TrackedCompetitorsScreen} />
    <RootStack.Screen name="CompetitorForm" component={CompetitorFormScreen} />
  </>
);
