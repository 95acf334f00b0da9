import { signOut } from "firebase/auth";
import { useEffect, type ReactElement } from "react";
import { refreshEmailVerification, sendVerificationEmail } from "../../../accounts/authentication";
import { logError } from "../../../adapters/logger";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/InlineError";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { useAuthMutation } from "../../hooks/useAuthMutation";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import { AlternativeAction } from "./AlternativeAction";
import { AuthScaffold } from "./AuthScaffold";

export const VerifyEmailScreen = (): ReactElement => {
  const { appState, firebase } = useRuntime().adapters;
  const email = useSession((state) => state.user?.email);
  const verification = useAuthMutation(refreshEmailVerification);
  const resend = useAuthMutation(sendVerificationEmail);

  // The link opens in a mail app, so a return to the foreground usually follows the verification.
  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (!isForeground) return;
        refreshEmailVerification(firebase.auth).catch((error: unknown) =>
          logError("Email verification check failed", error),
        );
      }),
    [appState, firebase],
  );

  const resendEmail = (): void =>
    resend.mutate(undefined, {
      onSuccess: () => showSnackbar(t("accounts.verifyEmail.resent")),
      onError: showErrorSnackbar,
    });

  return (
    <AuthScaffold
      icon="email-check-outline"
      title={t("accounts.verifyEmail.title")}
      subtitle={t("accounts.verifyEmail.subtitle", { email })}
    >
      {verification.data === false && <InlineError message={t("accounts.verifyEmail.notYet")} />}
      {verification.error && <InlineError message={getErrorMessage(verification.error)} />}
      <Button
        label={t("accounts.verifyEmail.submit")}
        isLoading={verification.isPending}
        onPress={verification.mutate}
      />
      <Button
        label={t("accounts.verifyEmail.resend")}
        variant="secondary"
        isLoading={resend.isPending}
        onPress={resendEmail}
      />
      <AlternativeAction
        question={t("accounts.verifyEmail.wrongAddress")}
        label={t("accounts.verifyEmail.switchAccount")}
        onPress={() => signOut(firebase.auth)}
      />
    </AuthScaffold>
  );
};
