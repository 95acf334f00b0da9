import { EditSuggestionScreen } from "../../screens/suggestions/EditSuggestionScreen";
import { SuggestionsScreen } from "../../screens/suggestions/SuggestionsScreen";
import { RootStack } from "../RootStack";

export const suggestionRoutes = (
  <>
    <RootStack.Screen name="Suggestions" component={SuggestionsScreen} />
    <RootStack.Screen name="EditSuggestion" component={EditSuggestionScreen} />
  </>
);
