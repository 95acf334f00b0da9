import { toRecordReference, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { formatDay, formatDayAndTime } from "../../../i18n/formatters";
import { ContactActions } from "../../components/records/ContactActions";
import { PersonCard } from "../../components/records/PersonCard";
import {
  getCounterpartAddress,
  getDirectionLabel,
  getDurationLabel,
  getPersonName,
  getRowTitle,
} from "../../helpers/describeRow";
import { useMembership } from "../../hooks/useSession";

type CounterpartCardProps = { row: ActivityRow; record: CrmRecord | undefined };

export const CounterpartCard = ({ row, record }: CounterpartCardProps): ReactElement => {
  const { region } = useMembership().member;
  const personName = getPersonName(row);
  const formatStart = row.meeting?.allDay ? formatDay : formatDayAndTime;
  return (
    <PersonCard
      personName={personName}
      title={getRowTitle(row, region)}
      lines={[
        personName && !row.matchedRecordId ? getCounterpartAddress(row, region) : null,
        joinDetails(
          getDirectionLabel(row.kind, row.direction),
          formatStart(row.startedAt),
          getDurationLabel(row),
        ),
      ]}
    >
      <ContactActions
        record={record ? toRecordReference(record) : null}
        phonesE164={row.counterpartE164 ? [row.counterpartE164] : (record?.phonesE164 ?? [])}
        email={row.counterpartEmail ?? record?.emails[0]}
        crmId={row.crmActivityId ?? row.matchedRecordId}
      />
    </PersonCard>
  );
};
