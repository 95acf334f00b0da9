import { getRecordName, toRecordReference } from "@ringnote/domains/crm/crmRecord";
import type { RecordDetail } from "@ringnote/domains/crm/recordDetail";
import { formatPhoneNumber } from "@ringnote/domains/phone/formatPhoneNumber";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { useEffect, type ReactElement } from "react";
import { logError } from "../../../adapters/logger";
import { t } from "../../../i18n";
import { Banner } from "../../components/Banner";
import { DetailScaffold } from "../../components/DetailScaffold";
import { ErrorState } from "../../components/ErrorState";
import { FloatingButton } from "../../components/FloatingButton";
import { OfflineBanner } from "../../components/OfflineBanner";
import { ContactActions } from "../../components/records/ContactActions";
import { HistoryRow } from "../../components/records/HistoryRow";
import { OpportunityRow } from "../../components/records/OpportunityRow";
import { PersonCard } from "../../components/records/PersonCard";
import { PersonSkeleton } from "../../components/records/PersonSkeleton";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRecord } from "../../hooks/useRecord";
import { useRecordDetail } from "../../hooks/useRecordDetail";
import { useRefetchAfterSync } from "../../hooks/useRefetchAfterSync";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";

const RecordRelations = ({ detail }: { detail: RecordDetail }): ReactElement => (
  <>
    {detail.opportunities.length > 0 && (
      <>
        <SectionTitle title={t("records.detail.opportunities")} />
        <RowGroup>
          {detail.opportunities.map((opportunity) => (
            <OpportunityRow key={opportunity.id} opportunity={opportunity} />
          ))}
        </RowGroup>
      </>
    )}
    <SectionTitle title={t("records.detail.history")} />
    <RowGroup>
      {detail.history.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} />
      ))}
      {detail.history.length === 0 && (
        <Row
          icon="history"
          title={t("records.detail.noHistory")}
          subtitle={t("records.detail.noHistoryMessage")}
        />
      )}
    </RowGroup>
  </>
);

export const RecordScreen = ({ navigation, route }: RootScreenProps<"Record">): ReactElement => {
  const { recordId } = route.params;
  const { activity } = useRuntime();
  const { region } = useMembership().member;
  const isOffline = useIsOffline();
  const { data: detail, error, refetch } = useRecordDetail(recordId);
  const record = useRecord(recordId);

  useRefetchAfterSync(recordId, refetch);

  useEffect(() => {
    if (!detail) return;
    activity.cacheRecord(detail.record).catch((cause) => logError("Record caching failed", cause));
  }, [activity, detail]);

  if (!record) {
    return (
      <DetailScaffold header={<StackHeader title={t("records.detail.title")} />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <PersonSkeleton />}
      </DetailScaffold>
    );
  }

  const name = getRecordName(record);
  const phoneNumbers = record.phonesE164.map((phone) => formatPhoneNumber(phone, region));
  return (
    <DetailScaffold
      header={<StackHeader title={t(`records.types.${record.type}`)} />}
      floatingButton={
        <FloatingButton
          icon="phone-plus-outline"
          label={t("activity.logCall")}
          onPress={() => navigation.navigate("LogInteraction", { recordId })}
        />
      }
      onRefresh={refetch}
    >
      {isOffline && detail && <OfflineBanner />}
      {!isOffline && detail?.isHistoryComplete === false && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          title={t("records.detail.historyIncomplete")}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      )}
      <PersonCard
        personName={name}
        title={name}
        lines={[
          joinDetails(record.title, record.company),
          joinDetails(...phoneNumbers),
          joinDetails(...record.emails),
        ]}
      >
        <ContactActions
          record={toRecordReference(record)}
          phonesE164={record.phonesE164}
          email={record.emails[0]}
          crmId={record.id}
        />
      </PersonCard>
      {detail && <RecordRelations detail={detail} />}
      {!detail &&
        (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />)}
    </DetailScaffold>
  );
};
