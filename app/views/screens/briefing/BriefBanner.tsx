import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatDayAndTime } from "../../../i18n/formatters";
import { Banner } from "../../components/Banner";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useIsOffline } from "../../hooks/useIsOffline";
import type { useBrief } from "./useBrief";

/** The most urgent reason why a loaded brief is old or incomplete. */
export const BriefBanner = ({
  query,
}: {
  query: ReturnType<typeof useBrief>;
}): ReactElement | null => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: brief, dataUpdatedAt, error, refetch } = query;
  if (!brief) return null;

  const savedAt = t("briefing.brief.savedAt", { time: formatDayAndTime(dataUpdatedAt) });
  if (isOffline) return <OfflineBanner message={savedAt} />;
  if (error || !brief.isHistoryComplete) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        title={t(error ? "briefing.brief.refreshFailed" : "briefing.brief.historyIncomplete")}
        message={error ? savedAt : t("briefing.brief.historyIncompleteMessage")}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    );
  }

  const { id: interactionId, matchState } = brief.meeting;
  if (matchState === "matched") return null;
  if (matchState === "unresolved") {
    return (
      <Banner
        tone="warning"
        icon="cloud-clock-outline"
        title={t("briefing.brief.unresolvedTitle")}
        message={t("briefing.brief.unresolvedMessage")}
      />
    );
  }
  return (
    <Banner
      icon="link-variant"
      title={t("briefing.brief.unmatchedTitle")}
      message={t("briefing.brief.unmatchedMessage")}
      action={{
        label: t("briefing.brief.match"),
        onPress: () => navigation.navigate("InteractionDetail", { interactionId }),
      }}
    />
  );
};
