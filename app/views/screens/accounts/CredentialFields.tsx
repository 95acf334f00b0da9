import { useState, type ComponentProps, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { t } from "../../../i18n";
import { FormTextField } from "../../components/FormTextField";
import { IconButton } from "../../components/IconButton";

type CredentialFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  "label"
>;

export const EmailField = <Values extends FieldValues>(
  fieldProps: CredentialFieldProps<Values>,
): ReactElement => (
  <FormTextField
    label={t("accounts.fields.email")}
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...fieldProps}
  />
);

export const PasswordField = <Values extends FieldValues>(
  fieldProps: CredentialFieldProps<Values>,
): ReactElement => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t("accounts.fields.password")}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "accounts.fields.hidePassword" : "accounts.fields.showPassword")}
          color="onSurfaceVariant"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};
