import { getRecordName, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { describeRecord } from "../../components/records/RecordRow";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";

type DuplicateSheetProps = {
  /** Empty when the member may not read the existing record. */
  records: CrmRecord[];
  onSelect: (record: CrmRecord) => void;
  onCreateAnyway: () => void;
  onDismiss: () => void;
};

export const DuplicateSheet = ({
  records,
  onSelect,
  onCreateAnyway,
  onDismiss,
}: DuplicateSheetProps): ReactElement => (
  <BottomSheet
    isVisible
    title={t("records.create.duplicateTitle")}
    onDismiss={onDismiss}
    footer={
      <ButtonRow>
        <Button label={t("common.cancel")} variant="secondary" onPress={onDismiss} />
        <Button
          label={t("records.create.createAnyway")}
          variant="secondary"
          isExpanded
          onPress={onCreateAnyway}
        />
      </ButtonRow>
    }
  >
    <AppText color="onSurfaceVariant">
      {t(`records.create.${records.length > 0 ? "duplicateMessage" : "hiddenDuplicateMessage"}`)}
    </AppText>
    <RowGroup>
      {records.map((record) => (
        <Row
          key={record.id}
          leading={<Avatar name={getRecordName(record)} />}
          title={getRecordName(record)}
          subtitle={describeRecord(record)}
          trailing={
            <AppText variant="label" color="primary">
              {t("records.create.useExisting")}
            </AppText>
          }
          onPress={() => onSelect(record)}
        />
      ))}
    </RowGroup>
  </BottomSheet>
);
