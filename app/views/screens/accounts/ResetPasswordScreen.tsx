import { yupResolver } from "@hookform/resolvers/yup";
import { resetPasswordFormSchema } from "@ringnote/domains/accounts/forms";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { sendPasswordReset } from "../../../accounts/authentication";
import { t } from "../../../i18n";
import { Button } from "../../components/Button";
import { useAuthMutation } from "../../hooks/useAuthMutation";
import type { RootScreenProps } from "../../navigation/types";
import { AuthScaffold } from "./AuthScaffold";
import { EmailField } from "./CredentialFields";

export const ResetPasswordScreen = ({
  navigation,
  route,
}: RootScreenProps<"ResetPassword">): ReactElement => {
  const passwordReset = useAuthMutation(sendPasswordReset);
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(resetPasswordFormSchema),
    defaultValues: { email: route.params.email },
  });

  const submitForm = handleSubmit(({ email }) =>
    passwordReset.mutate(email, {
      onError: (error) => setError("email", { message: error.reason }),
    }),
  );

  if (passwordReset.isSuccess) {
    return (
      <AuthScaffold
        hasBackButton
        icon="email-fast-outline"
        title={t("accounts.resetPassword.sentTitle")}
        subtitle={t("accounts.resetPassword.sentMessage", { email: passwordReset.variables })}
      >
        <Button label={t("accounts.resetPassword.backToSignIn")} onPress={navigation.goBack} />
      </AuthScaffold>
    );
  }

  return (
    <AuthScaffold
      hasBackButton
      icon="lock-reset"
      title={t("accounts.resetPassword.title")}
      subtitle={t("accounts.resetPassword.subtitle")}
    >
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t("accounts.resetPassword.submit")}
        isLoading={passwordReset.isPending}
        onPress={submitForm}
      />
    </AuthScaffold>
  );
};
