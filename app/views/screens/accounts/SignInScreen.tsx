import { yupResolver } from "@hookform/resolvers/yup";
import { signInFormSchema } from "@ringnote/domains/accounts/forms";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { signInWithPassword } from "../../../accounts/authentication";
import { t } from "../../../i18n";
import { getReasonMessage } from "../../../i18n/getErrorMessage";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/InlineError";
import { TextButton } from "../../components/TextButton";
import { useAuthMutation } from "../../hooks/useAuthMutation";
import type { RootScreenProps } from "../../navigation/types";
import { AlternativeAction } from "./AlternativeAction";
import { AuthScaffold } from "./AuthScaffold";
import { EmailField, PasswordField } from "./CredentialFields";
import { getSignInErrorReason } from "./getSignInErrorReason";
import { SingleSignOnButtons } from "./SingleSignOnButtons";

export const SignInScreen = ({ navigation }: RootScreenProps<"SignIn">): ReactElement => {
  const signIn = useAuthMutation(signInWithPassword);
  const { control, handleSubmit, getValues, setFocus, setError, formState } = useForm({
    resolver: yupResolver(signInFormSchema),
    defaultValues: { email: "", password: "" },
  });

  const formErrorReason = formState.errors.root?.message;

  const submitForm = handleSubmit((form) =>
    signIn.mutate(form, {
      onError: (error) =>
        setError(error.reason === "credentials_invalid" ? "password" : "root", {
          message: getSignInErrorReason(error),
        }),
    }),
  );

  return (
    <AuthScaffold title={t("accounts.signIn.title")} subtitle={t("accounts.signIn.subtitle")}>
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
        autoComplete="current-password"
        onSubmitEditing={() => submitForm()}
        labelAction={
          <TextButton
            label={t("accounts.signIn.forgotPassword")}
            onPress={() => navigation.navigate("ResetPassword", { email: getValues("email") })}
          />
        }
      />
      <InlineError message={formErrorReason && getReasonMessage(formErrorReason)} />
      <Button
        label={t("accounts.signIn.submit")}
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      <SingleSignOnButtons />
      <AlternativeAction
        question={t("accounts.signIn.newHere")}
        label={t("accounts.signIn.createAccount")}
        onPress={() => navigation.navigate("CreateAccount")}
      />
    </AuthScaffold>
  );
};
