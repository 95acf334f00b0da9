import { BriefScreen } from "../../screens/briefing/BriefScreen";
import { RootStack } from "../RootStack";

export { BriefingScreen as BriefingTabScreen } from "../../screens/briefing/BriefingScreen";

export const briefingRoutes = <RootStack.Screen name="Brief" component={BriefScreen} />;
