import { signOut } from "firebase/auth";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { ActionSheet } from "../../components/ActionSheet";
import { IconButton } from "../../components/IconButton";
import { useAccountActions } from "../../hooks/useAccountActions";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";

/** The account actions of a user who has no workspace, and so no Settings. */
export const AccountMenu = (): ReactElement => {
  const { auth } = useRuntime().adapters.firebase;
  const email = useSession((state) => state.user?.email);
  const { confirmAccountDeletion } = useAccountActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="account-circle-outline"
        label={t("onboarding.workspace.account")}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={email ?? undefined}
        actions={[
          { icon: "logout", title: t("settings.signOut.title"), onPress: () => signOut(auth) },
          {
            icon: "account-remove-outline",
            title: t("settings.deleteAccount.title"),
            isDestructive: true,
            onPress: confirmAccountDeletion,
          },
        ]}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
};
