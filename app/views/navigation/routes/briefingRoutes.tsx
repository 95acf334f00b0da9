import { BriefScreen } from "../../screens/briefing/BriefScreen";
import { RootStack } from "../RootStack";

export const briefingRoutes = <RootStack.Screen name="Brief" component={BriefScreen} />;
