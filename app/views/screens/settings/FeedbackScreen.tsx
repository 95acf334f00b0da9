import { yupResolver } from "@hookform/resolvers/yup";
import { feedbackTextSchema, MAX_FEEDBACK_LENGTH } from "@ringnote/domains/capture/memberInput";
import { getErrorReason } from "@ringnote/domains/shared/reason";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { object } from "yup";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { Button } from "../../components/Button";
import { FormScaffold } from "../../components/FormScaffold";
import { FormTextField } from "../../components/FormTextField";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/StackHeader";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRuntime } from "../../hooks/useRuntime";
import type { RootScreenProps } from "../../navigation/types";

const feedbackFormSchema = object({ text: feedbackTextSchema });

export const FeedbackScreen = ({ navigation }: RootScreenProps<"Feedback">): ReactElement => {
  const { activity, adapters } = useRuntime();
  const isOffline = useIsOffline();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(feedbackFormSchema),
    defaultValues: { text: "" },
  });
  const text = useWatch({ control, name: "text" });
  const isSent = formState.isSubmitSuccessful;

  const submitForm = handleSubmit((form) =>
    activity
      .sendFeedback(form.text)
      .then(adapters.playHaptic, (error: unknown) =>
        setError("text", { message: getErrorReason(error) }),
      ),
  );

  return (
    <FormScaffold
      header={<StackHeader title={t("settings.feedback.title")} />}
      hasUnsavedChanges={!isSent && text.trim() !== ""}
      footer={
        !isSent && (
          <Button
            label={t("settings.feedback.send")}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      {isSent ? (
        <EmptyState
          icon="check"
          tone="success"
          title={t("settings.feedback.thanks")}
          message={t(isOffline ? "settings.feedback.queued" : "settings.feedback.sent")}
          action={{ label: t("common.done"), onPress: navigation.goBack }}
        />
      ) : (
        <FormTextField
          control={control}
          name="text"
          label={t("settings.feedback.label")}
          placeholder={t("settings.feedback.placeholder")}
          hint={t("settings.feedback.count", {
            length: formatNumber(text.length),
            limit: formatNumber(MAX_FEEDBACK_LENGTH),
          })}
          multiline
          autoFocus
          style={styles.input}
        />
      )}
    </FormScaffold>
  );
};

const styles = StyleSheet.create({ input: { minHeight: 200 } });
