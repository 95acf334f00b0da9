import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { SkeletonCards, SkeletonRows } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { useActivityRow } from "../../hooks/useActivityRow";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import type { RootScreenProps } from "../../navigation/types";
import { BriefBanner } from "./BriefBanner";
import { BriefSections } from "./BriefSections";
import { JoinButton } from "./JoinButton";
import { MeetingCard } from "./MeetingCard";
import { useAgenda } from "./useAgenda";
import { useBrief } from "./useBrief";

export const BriefScreen = ({ navigation, route }: RootScreenProps<"Brief">): ReactElement => {
  const { interactionId } = route.params;
  const now = useCurrentTime();
  const briefQuery = useBrief(interactionId);
  const { data: brief, error, refetch } = briefQuery;
  // The agenda is live and stored, so the time and Join do not wait for the brief.
  const meeting = useAgenda(now)?.find(({ id }) => id === interactionId) ?? brief?.meeting;
  const notes = useActivityRow(interactionId)?.summary;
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

  const footer = meeting && (
    <ButtonRow>
      <Button
        label={t(notes ? "briefing.brief.editNotes" : "briefing.brief.addNotes")}
        icon="note-edit-outline"
        variant="secondary"
        onPress={() => navigation.navigate("InteractionDetail", { interactionId })}
        isExpanded
      />
      {meeting.joinUrl && !meeting.isCancelled && (
        <JoinButton joinUrl={meeting.joinUrl} variant="primary" />
      )}
    </ButtonRow>
  );
  return (
    <DetailScaffold header={header} footer={footer} onRefresh={refetch}>
      <BriefBanner query={briefQuery} />
      {meeting && <MeetingCard meeting={meeting} now={now} />}
      {!meeting && !error && <SkeletonCards cardCount={1} bodyHeight={64} />}
      {notes ? (
        <Card title={t("briefing.brief.notes")}>
          <AppText selectable>{notes}</AppText>
        </Card>
      ) : null}
      {brief && <BriefSections brief={brief} now={now} />}
      {!brief && (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />)}
    </DetailScaffold>
  );
};
