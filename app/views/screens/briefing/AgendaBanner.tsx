import { useNavigation } from "@react-navigation/native";
import type { Connection } from "@ringnote/domains/connections/connection";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Banner } from "../../components/Banner";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useIsOffline } from "../../hooks/useIsOffline";
import type { Placeholder } from "./AgendaPlaceholder";

type AgendaBannerProps = {
  connection: Connection | null | undefined;
  placeholder: Placeholder | null;
};

/** The most urgent reason why the agenda may be incomplete, unless the placeholder states it. */
export const AgendaBanner = ({
  connection,
  placeholder,
}: AgendaBannerProps): ReactElement | null => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const openConnections = (): void => navigation.navigate("Connections");

  if (placeholder && placeholder !== "loading") return null;
  if (isOffline) return <OfflineBanner />;
  if (connection === undefined) return null;
  if (connection === null) {
    return placeholder ? null : (
      <Banner
        tone="warning"
        icon="calendar-alert-outline"
        title={t("briefing.notConnected.bannerTitle")}
        message={t("briefing.notConnected.bannerMessage")}
        action={{ label: t("briefing.notConnected.bannerAction"), onPress: openConnections }}
      />
    );
  }
  if (connection.status === "revoked") {
    return (
      <Banner
        tone="warning"
        icon="calendar-alert-outline"
        title={t("briefing.revoked.title")}
        message={t("briefing.revoked.message")}
        action={{ label: t("briefing.revoked.action"), onPress: openConnections }}
      />
    );
  }
  if (connection.isDelayed) {
    return (
      <Banner
        tone="warning"
        icon="calendar-clock-outline"
        title={t("briefing.delayed.title")}
        message={t("briefing.delayed.message")}
      />
    );
  }
  if (connection.importedCount === null) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      title={t("briefing.import.title")}
      message={t("briefing.import.message", { count: connection.importedCount })}
    />
  );
};
