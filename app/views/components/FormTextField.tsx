import { getValidationReason } from "@ringnote/domains/shared/reason";
import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { getReasonMessage } from "../../i18n/getErrorMessage";
import { TextField, type TextFieldProps } from "./TextField";

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "ref"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/**
 * A `TextField` bound to react-hook-form. It shows the text `error`, else the field's own error,
 * whose message is a reason, from the schema or from `setError`.
 */
export const FormTextField = <Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const reason = fieldState.error && getValidationReason(fieldState.error.message);
  return (
    <TextField
      ref={ref}
      value={String(value ?? "")}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? (reason && getReasonMessage(reason))}
      {...textFieldProps}
    />
  );
};
