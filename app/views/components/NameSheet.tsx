import { yupResolver } from "@hookform/resolvers/yup";
import { getErrorReason } from "@ringnote/domains/shared/reason";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { object, type StringSchema } from "yup";
import { t } from "../../i18n";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { FormTextField } from "./FormTextField";

type NameSheetProps = {
  isVisible: boolean;
  label: string;
  name: string;
  schema: StringSchema<string>;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onSave: (name: string) => Promise<unknown>;
  onDismiss: () => void;
};

/** Edits one name. Typed text is kept when the sheet is dismissed. */
export const NameSheet = ({
  label,
  name,
  schema,
  onSave,
  ...sheetProps
}: NameSheetProps): ReactElement => {
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: yupResolver(object({ name: schema })),
    values: { name },
  });

  const submitForm = handleSubmit((form) =>
    onSave(form.name).then(sheetProps.onDismiss, (error: unknown) =>
      setError("name", { message: getErrorReason(error) }),
    ),
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={label}
      onShow={() => setFocus("name")}
      footer={
        <Button label={t("common.save")} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={label}
        isLabelHidden
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
};
