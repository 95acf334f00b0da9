import type { ComponentProps, ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { SwitchRow } from "./SwitchRow";

type FormSwitchRowProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof SwitchRow>,
  "value" | "onChange"
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
};

/** A `SwitchRow` bound to react-hook-form. */
export const FormSwitchRow = <Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values>): ReactElement => {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
};
