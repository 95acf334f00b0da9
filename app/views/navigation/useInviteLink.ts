import { isInviteLink, normalizeInviteCode } from "@ringnote/domains/accounts/inviteCode";
import { useLinkingURL } from "expo-linking";
import { useEffect } from "react";
import { t } from "../../i18n";
import { showSnackbar } from "../components/Snackbar";
import { useRuntime } from "../hooks/useRuntime";

/** Keeps the code of an invite link for the workspace step, which can be several screens away. */
export const useInviteLink = (): void => {
  const { onboarding, session } = useRuntime();
  const url = useLinkingURL();
  useEffect(() => {
    if (!url || !isInviteLink(url)) return;
    if (session.getState().status === "member") showSnackbar(t("errors.already_member"));
    else onboarding.setInviteCode(normalizeInviteCode(url));
  }, [onboarding, session, url]);
};
