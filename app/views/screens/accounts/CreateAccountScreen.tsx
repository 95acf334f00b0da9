import { yupResolver } from "@hookform/resolvers/yup";
import { createAccountFormSchema } from "@ringnote/domains/accounts/forms";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { createAccount } from "../../../accounts/authentication";
import { t } from "../../../i18n";
import { Button } from "../../components/Button";
import { FormTextField } from "../../components/FormTextField";
import { useAuthMutation } from "../../hooks/useAuthMutation";
import { AuthScaffold } from "./AuthScaffold";
import { EmailField, PasswordField } from "./CredentialFields";
import { SingleSignOnButtons } from "./SingleSignOnButtons";

const EMAIL_ERROR_REASONS = ["email_in_use", "email_invalid"];

export const CreateAccountScreen = (): ReactElement => {
  const creation = useAuthMutation(createAccount);
  const { control, handleSubmit, setFocus, setError } = useForm({
    resolver: yupResolver(createAccountFormSchema),
    defaultValues: { displayName: "", email: "", password: "" },
  });

  const submitForm = handleSubmit((form) =>
    creation.mutate(form, {
      onError: (error) =>
        setError(EMAIL_ERROR_REASONS.includes(error.reason) ? "email" : "password", {
          message: error.reason,
        }),
    }),
  );

  return (
    <AuthScaffold
      hasBackButton
      title={t("accounts.createAccount.title")}
      subtitle={t("accounts.createAccount.subtitle")}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t("accounts.fields.name")}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("email")}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={t("accounts.createAccount.passwordHint")}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t("accounts.createAccount.submit")}
        isLoading={creation.isPending}
        onPress={submitForm}
      />
      <SingleSignOnButtons />
    </AuthScaffold>
  );
};
