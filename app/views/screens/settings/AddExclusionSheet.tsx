import { yupResolver } from "@hookform/resolvers/yup";
import { exclusionFormSchema, parseExcludedParty } from "@ringnote/domains/accounts/exclusionForm";
import { getErrorReason } from "@ringnote/domains/shared/reason";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { t } from "../../../i18n";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { FormTextField } from "../../components/FormTextField";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";

type AddExclusionSheetProps = { isVisible: boolean; onDismiss: () => void };

export const AddExclusionSheet = (sheetProps: AddExclusionSheetProps): ReactElement => {
  const { activity, adapters } = useRuntime();
  const { region } = useMembership().member;
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: yupResolver(exclusionFormSchema),
    defaultValues: { party: "", label: "" },
  });

  const submitForm = handleSubmit(async (form) => {
    const party = parseExcludedParty(form.party, region);
    if (!party) return setError("party", { message: "exclusion_invalid" });
    try {
      await activity.addExclusion({ ...party, label: form.label || null });
      adapters.playHaptic();
      reset();
      sheetProps.onDismiss();
    } catch (error) {
      setError("party", { message: getErrorReason(error) });
    }
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t("settings.exclusions.sheetTitle")}
      onShow={() => setFocus("party")}
      footer={<Button label={t("settings.exclusions.submit")} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="party"
        label={t("settings.exclusions.value")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("label")}
      />
      <FormTextField
        control={control}
        name="label"
        label={t("settings.exclusions.label")}
        placeholder={t("settings.exclusions.labelPlaceholder")}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
};
