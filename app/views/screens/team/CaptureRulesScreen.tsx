import { yupResolver } from "@hookform/resolvers/yup";
import {
  captureRuleFormSchema,
  toCaptureRule,
  toCaptureRuleForm,
} from "@ringnote/domains/accounts/captureRuleForm";
import {
  updateCaptureRuleOperation,
  updateWorkspaceOperation,
} from "@ringnote/domains/accounts/operations";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "../../../i18n";
import { Button } from "../../components/Button";
import { Footnote } from "../../components/Footnote";
import { FormScaffold } from "../../components/FormScaffold";
import { FormSwitchRow } from "../../components/FormSwitchRow";
import { FormTextField } from "../../components/FormTextField";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { BusinessHoursFields } from "./BusinessHoursFields";
import { LOGGED_KIND_SWITCHES, MAILBOX_SWITCHES } from "../../helpers/captureSwitches";

export const CaptureRulesScreen = (): ReactElement => {
  const { adapters, callOperation } = useRuntime();
  const { captureRule, workspace } = useMembership();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: yupResolver(captureRuleFormSchema),
    defaultValues: toCaptureRuleForm(captureRule, workspace),
  });
  const isBusinessHoursOnly = useWatch({ control, name: "businessHoursOnly" });

  const submitForm = handleSubmit(async (form) => {
    const { reviewBeforeCreate, importHistory } = form;
    try {
      await Promise.all([
        callOperation(updateCaptureRuleOperation, toCaptureRule(form)),
        callOperation(updateWorkspaceOperation, { reviewBeforeCreate, importHistory }),
      ]);
      reset(form);
      adapters.playHaptic();
      showSnackbar(t("team.capture.saved"));
    } catch (error) {
      showErrorSnackbar(error);
    }
  });

  return (
    <FormScaffold
      header={<StackHeader title={t("team.capture.title")} />}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          label={t("common.save")}
          isDisabled={!formState.isDirty}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <SectionTitle title={t("team.capture.kinds")} />
      <RowGroup>
        {LOGGED_KIND_SWITCHES.map((row) => (
          <FormSwitchRow key={row.name} control={control} {...row} />
        ))}
      </RowGroup>
      <Footnote text={t("team.capture.kindsHint")} />

      <SectionTitle title={t("team.capture.calls")} />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="ignorePersonalNumbers"
          title={t("team.capture.ignorePersonalNumbers")}
          subtitle={t("team.capture.ignorePersonalNumbersDetail")}
        />
        <FormSwitchRow
          control={control}
          name="businessHoursOnly"
          title={t("team.capture.businessHoursOnly")}
          subtitle={t("team.capture.businessHoursOnlyDetail")}
        />
        {isBusinessHoursOnly && <BusinessHoursFields control={control} />}
      </RowGroup>
      <FormTextField
        control={control}
        name="minCallSeconds"
        label={t("team.capture.minCallSeconds")}
        hint={t("team.capture.minCallSecondsHint")}
        inputMode="numeric"
        returnKeyType="done"
      />

      <SectionTitle title={t("team.capture.mail")} />
      <RowGroup>
        {MAILBOX_SWITCHES.map((row) => (
          <FormSwitchRow key={row.name} control={control} {...row} />
        ))}
      </RowGroup>
      <FormTextField
        control={control}
        name="internalDomains"
        label={t("team.capture.internalDomains")}
        hint={t("team.capture.internalDomainsHint")}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScaffold>
  );
};
