import type { ReactElement } from "react";
import { t } from "../../i18n";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { Banner, type BannerProps } from "./Banner";
import { ConsentOverlay } from "./ConsentOverlay";
import { showErrorSnackbar } from "./Snackbar";
import { presentSystemSheet } from "./useModalQueue";
import type { AuthorizationOutcome, useAuthorization } from "../hooks/useAuthorization";
import { useRuntime } from "../hooks/useRuntime";

const describeOutcome = (
  outcome: AuthorizationOutcome,
  shareApprovalUrl: (url: string) => void,
): BannerProps | null => {
  switch (outcome.status) {
    case "connected":
      return null;
    case "cancelled":
    case "denied":
      return {
        tone: outcome.status === "denied" ? "warning" : "neutral",
        icon: "link-variant-off",
        title: t(`connections.consent.${outcome.status}Title`),
        message: t(`connections.consent.${outcome.status}Message`),
      };
    case "partly_granted":
      return {
        tone: "warning",
        icon: "checkbox-multiple-blank-outline",
        title: t(`connections.consent.partialTitle.${outcome.missingServices[0] ?? "mail"}`),
        message: t("connections.consent.partialMessage"),
      };
    case "admin_approval_required": {
      const { approvalUrl } = outcome;
      return {
        tone: "warning",
        icon: "shield-account-outline",
        title: t("connections.consent.approvalTitle"),
        message: t("connections.consent.approvalMessage"),
        action: approvalUrl
          ? {
              label: t("connections.consent.approvalShare"),
              onPress: () => shareApprovalUrl(approvalUrl),
            }
          : undefined,
      };
    }
  }
};

type ConsentFeedbackProps = { authorization: ReturnType<typeof useAuthorization> };

/** Blocks the screen during consent, then explains any outcome other than a full connection. */
export const ConsentFeedback = ({ authorization }: ConsentFeedbackProps): ReactElement => {
  const { adapters } = useRuntime();
  const { data: outcome, error, isPending } = authorization;

  const shareApprovalUrl = (url: string): Promise<void> =>
    presentSystemSheet(() =>
      adapters.shareText(t("connections.consent.approvalShareText", { url })),
    ).catch(showErrorSnackbar);

  const banner = outcome && describeOutcome(outcome, shareApprovalUrl);
  return (
    <>
      {banner && <Banner {...banner} />}
      {error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t("connections.consent.failedTitle")}
          message={getErrorMessage(error)}
        />
      )}
      {isPending && <ConsentOverlay label={t("connections.consent.busy")} />}
    </>
  );
};
