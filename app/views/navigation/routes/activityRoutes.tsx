import { InteractionDetailScreen } from "../../screens/interaction/InteractionDetailScreen";
import { LogInteractionScreen } from "../../screens/interaction/LogInteractionScreen";
import { NewRecordScreen } from "../../screens/records/NewRecordScreen";
import { RecordScreen } from "../../screens/records/RecordScreen";
import { RecordSearchScreen } from "../../screens/records/RecordSearchScreen";
import { RootStack } from "../RootStack";

export const activityRoutes = (
  <>
    <RootStack.Screen name="InteractionDetail" component={InteractionDetailScreen} />
    <RootStack.Screen name="LogInteraction" component={LogInteractionScreen} />
    <RootStack.Screen name="RecordSearch" component={RecordSearchScreen} />
    <RootStack.Screen name="Record" component={RecordScreen} />
    <RootStack.Screen name="NewRecord" component={NewRecordScreen} />
  </>
);
