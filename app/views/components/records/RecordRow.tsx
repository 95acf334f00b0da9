import { getRecordName, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../Avatar";
import { Badge } from "../Badge";
import { Row } from "../Row";

/** "Contact · Larkfield Logistics" */
export const describeRecord = (record: Pick<CrmRecord, "type" | "company">): string =>
  joinDetails(t(`records.types.${record.type}`), record.company);

type RecordRowProps = { record: CrmRecord; onPress: () => void };

export const RecordRow = ({ record, onPress }: RecordRowProps): ReactElement => {
  const name = getRecordName(record);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(record.company, record.title) || record.emails[0]}
      trailing={
        <Badge
          label={t(`records.types.${record.type}`)}
          tone={record.type === "contact" ? "primary" : "neutral"}
        />
      }
      testID="record-row"
      onPress={onPress}
    />
  );
};
