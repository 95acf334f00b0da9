import type { ReactElement } from "react";
import { t } from "../../i18n";
import { Banner } from "./Banner";

export const OfflineBanner = ({
  message = t("common.offline.message"),
}: {
  message?: string;
}): ReactElement => (
  <Banner
    tone="neutral"
    icon="cloud-off-outline"
    title={t("common.offline.title")}
    message={message}
  />
);
