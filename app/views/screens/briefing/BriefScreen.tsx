import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatDayAndTime } from "../../../i18n/formatters";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { OfflineBanner } from "../../components/OfflineBanner";
import { SkeletonCards, SkeletonRows } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { useIsOffline } from "../../hooks/useIsOffline";
import type { RootScreenProps } from "../../navigation/types";
import { BriefSections } from "./BriefSections";
import { JoinButton } from "./JoinButton";
import { useBrief } from "./useBrief";

export const BriefScreen = ({ navigation, route }: RootScreenProps<"Brief">): ReactElement => {
  const { interactionId } = route.params;
  const isOffline = useIsOffline();
  const { data: brief, dataUpdatedAt, error, refetch } = useBrief(interactionId);
  const header = <StackHeader title={t("briefing.brief.title")} />;

  if (error?.reason === "meeting_not_found") {
    return (
      <DetailScaffold header={header}>
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title={t("briefing.brief.goneTitle")}
          message={getErrorMessage(error)}
          action={{
            label: t("briefing.brief.showBriefing"),
            onPress: () => navigation.popTo("Tabs", { screen: "Briefing" }),
          }}
        />
      </DetailScaffold>
    );
  }
  if (!brief) {
    return (
      <DetailScaffold header={header}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <>
            <SkeletonCards cardCount={1} bodyHeight={64} />
            <SkeletonRows rowCount={5} />
          </>
        )}
      </DetailScaffold>
    );
  }

  const renderBanner = (): ReactElement | null => {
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
    if (brief.meeting.matchState !== "unmatched") return null;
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

  const { joinUrl, isCancelled } = brief.meeting;
  return (
    <DetailScaffold
      header={header}
      footer={
        <ButtonRow>
          <Button
            label={t("briefing.brief.addNotes")}
            icon="note-edit-outline"
            variant="secondary"
            onPress={() => navigation.navigate("InteractionDetail", { interactionId })}
            isExpanded
          />
          {joinUrl && !isCancelled && <JoinButton joinUrl={joinUrl} variant="primary" />}
        </ButtonRow>
      }
      onRefresh={refetch}
    >
      {renderBanner()}
      <BriefSections brief={brief} />
    </DetailScaffold>
  );
};
