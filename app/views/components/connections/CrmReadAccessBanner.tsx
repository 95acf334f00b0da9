import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Banner } from "../Banner";
import { useMembership } from "../../hooks/useSession";

/** Tells an admin which field or object stops the refresh of records and opportunities. */
export const CrmReadAccessBanner = (): ReactElement | null => {
  const { crmConnected, crmUnreadableName: name } = useMembership().workspace;
  if (!crmConnected || name === null) return null;
  return (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      title={t("team.crm.unreadable.title")}
      message={t("team.crm.unreadable.message", { name })}
    />
  );
};
