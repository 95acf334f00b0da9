import { OperationError } from "@ringnote/domains/shared/operation";
import type { ReactElement } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { Banner } from "../../components/Banner";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { PersonSkeleton } from "../../components/records/PersonSkeleton";
import { StatusBadge } from "../../components/records/StatusBadge";
import { StackHeader } from "../../components/StackHeader";
import { getRowStatus } from "../../helpers/describeRow";
import { toSummaryInput } from "../../helpers/summaryInput";
import { useActivityRow } from "../../hooks/useActivityRow";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRecordDetail } from "../../hooks/useRecordDetail";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { useSummaryDraft } from "../../hooks/useSummaryDraft";
import { useTeamMembers } from "../../hooks/useTeamMembers";
import type { RootScreenProps } from "../../navigation/types";
import { ContentCard } from "./ContentCard";
import { CounterpartCard } from "./CounterpartCard";
import { InteractionBanner } from "./InteractionBanner";
import { InteractionFooter } from "./InteractionFooter";
import { InteractionMenu } from "./InteractionMenu";
import { MatchedRecordCard } from "./MatchedRecordCard";
import { ParticipantList } from "./ParticipantList";
import { ReadOnlySummaryCard, SummaryCard } from "./SummaryCard";
import { SyncHistoryCard } from "./SyncHistoryCard";
import { UnmatchedCard } from "./UnmatchedCard";

type RowProps = { row: ActivityRow };

const InteractionFacts = ({ row, isOwn }: RowProps & { isOwn: boolean }): ReactElement => {
  const { data: detail } = useRecordDetail(row.matchedRecordId);
  return (
    <>
      <CounterpartCard row={row} record={detail?.record} />
      <ContentCard row={row} />
      {row.matchedRecordId && (
        <MatchedRecordCard
          row={row}
          recordId={row.matchedRecordId}
          opportunities={detail?.opportunities ?? []}
          isEditable={isOwn}
        />
      )}
    </>
  );
};

const OwnInteraction = ({ row }: RowProps): ReactElement => {
  const draft = useSummaryDraft(row.id, toSummaryInput(row));
  return (
    <DetailScaffold
      header={
        <StackHeader
          title={t(`activity.kinds.${row.kind}`)}
          action={
            <>
              <StatusBadge status={getRowStatus(row)} />
              <InteractionMenu row={row} />
            </>
          }
        />
      }
      footer={<InteractionFooter row={row} draft={draft} />}
    >
      <InteractionBanner row={row} />
      <InteractionFacts row={row} isOwn />
      {!row.matchedRecordId && <UnmatchedCard row={row} draft={draft} />}
      <SummaryCard kind={row.kind} draft={draft} />
      <SyncHistoryCard row={row} isOwn />
      {row.participants.length > 1 && <ParticipantList participants={row.participants} />}
    </DetailScaffold>
  );
};

const TeammateInteraction = ({ row }: RowProps): ReactElement => {
  const owner = useTeamMembers()?.find(({ id }) => id === row.memberId);
  return (
    <DetailScaffold header={<StackHeader title={t(`activity.kinds.${row.kind}`)} />}>
      <Banner
        icon="eye-outline"
        title={
          owner
            ? t("activity.detail.teammateTitle", { name: owner.displayName })
            : t("activity.detail.formerTeammateTitle")
        }
        message={t("activity.detail.teammateMessage")}
      />
      <InteractionFacts row={row} isOwn={false} />
      {(row.summary !== null || row.kind !== "email") && <ReadOnlySummaryCard row={row} />}
      <SyncHistoryCard row={row} isOwn={false} />
      {row.participants.length > 1 && <ParticipantList participants={row.participants} />}
    </DetailScaffold>
  );
};

export const InteractionDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<"InteractionDetail">): ReactElement => {
  const { activity } = useRuntime();
  const { member } = useMembership();
  const row = useActivityRow(route.params.interactionId);
  const isOffline = useIsOffline();

  if (row) {
    return row.memberId === member.id ? (
      <OwnInteraction key={row.id} row={row} />
    ) : (
      <TeammateInteraction row={row} />
    );
  }
  return (
    <DetailScaffold header={<StackHeader title={t("activity.detail.title")} />}>
      {row === null && (
        <EmptyState
          icon="file-question-outline"
          tone="neutral"
          title={t("activity.detail.missingTitle")}
          message={t("activity.detail.missingMessage")}
          action={{ label: t("common.goBack"), onPress: navigation.goBack }}
        />
      )}
      {row === undefined && isOffline && (
        <ErrorState error={new OperationError("offline")} onRetry={activity.refresh} />
      )}
      {row === undefined && !isOffline && <PersonSkeleton />}
    </DetailScaffold>
  );
};
