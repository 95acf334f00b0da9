import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import {
  needsAccountChoice,
  type NewRecord,
  newRecordSchema,
} from "@ringnote/domains/crm/newRecord";
import type { Suggestion } from "@ringnote/domains/suggestions/suggestion";
import { useEffect, useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { FormScaffold } from "../../components/FormScaffold";
import { OfflineBanner } from "../../components/OfflineBanner";
import { NewRecordFields } from "../../components/records/NewRecordFields";
import { SkeletonCards } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { useIsOffline } from "../../hooks/useIsOffline";
import type { RootScreenProps } from "../../navigation/types";
import { useSuggestionActions } from "./useSuggestionActions";
import { useSuggestions } from "../../hooks/useSuggestions";

const SuggestionForm = ({ suggestion }: { suggestion: Suggestion }): ReactElement => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { approveSuggestion, approvalError } = useSuggestionActions(suggestion);
  const [isSettled, setIsSettled] = useState(false);
  const form = useForm<NewRecord>({
    mode: "onTouched",
    resolver: yupResolver(newRecordSchema),
    defaultValues: suggestion.fields,
  });
  const { isValid, isDirty, isSubmitting } = form.formState;
  const values = useWatch({ control: form.control });

  useEffect(() => {
    if (isSettled) navigation.goBack();
  }, [navigation, isSettled]);

  const submitForm = form.handleSubmit(async (record) =>
    setIsSettled(await approveSuggestion(record)),
  );

  return (
    <FormScaffold
      header={<StackHeader title={t("suggestions.editor.title")} />}
      hasUnsavedChanges={isDirty && !isSettled}
      footer={
        <>
          {approvalError && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              title={t("records.create.failedTitle")}
              message={getErrorMessage(approvalError)}
            />
          )}
          <Button
            label={t("suggestions.editor.save")}
            isLoading={isSubmitting}
            isDisabled={!isValid || needsAccountChoice(values)}
            onPress={submitForm}
          />
        </>
      }
    >
      {isOffline && <OfflineBanner message={t("records.create.offlineMessage")} />}
      <NewRecordFields form={form} fixedEmailHint={t("suggestions.editor.emailHint")} />
    </FormScaffold>
  );
};

export const EditSuggestionScreen = ({
  navigation,
  route,
}: RootScreenProps<"EditSuggestion">): ReactElement => {
  const suggestions = useSuggestions("review");
  const liveSuggestion = suggestions?.find(({ id }) => id === route.params.suggestionId);
  // An approval removes the suggestion from the list before its response arrives.
  const [suggestion, setSuggestion] = useState(liveSuggestion);
  if (liveSuggestion && !suggestion) setSuggestion(liveSuggestion);

  if (suggestion) return <SuggestionForm suggestion={suggestion} />;
  return (
    <DetailScaffold header={<StackHeader title={t("suggestions.editor.title")} />}>
      {suggestions ? (
        <EmptyState
          icon="account-check-outline"
          title={t("suggestions.editor.gone")}
          action={{ label: t("common.back"), onPress: navigation.goBack }}
        />
      ) : (
        <SkeletonCards />
      )}
    </DetailScaffold>
  );
};
