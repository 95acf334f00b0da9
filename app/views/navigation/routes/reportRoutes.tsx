import { MemberActivityScreen } from "../../screens/reports/MemberActivityScreen";
import { ReportRowsScreen } from "../../screens/reports/ReportRowsScreen";
import { RootStack } from "../RootStack";

export const reportRoutes = (
  <>
    <RootStack.Screen name="ReportRows" component={ReportRowsScreen} />
    <RootStack.Screen name="MemberActivity" component={MemberActivityScreen} />
  </>
);
