import { getRecordName, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { MAX_SEARCH_TEXT_LENGTH } from "@ringnote/domains/crm/operations";
import { formatPhoneNumber } from "@ringnote/domains/phone/formatPhoneNumber";
import { normalizePhoneNumber } from "@ringnote/domains/phone/normalizePhoneNumber";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../../components/Avatar";
import { Field } from "../../components/Field";
import { describeRecord, RecordRow } from "../../components/records/RecordRow";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SearchField } from "../../components/SearchField";
import { SkeletonRows } from "../../components/Skeleton";
import { TextButton } from "../../components/TextButton";
import { useRecordSearch } from "../../hooks/useRecordSearch";
import { useMembership } from "../../hooks/useSession";

const MAX_RESULT_COUNT = 5;

export type Counterpart =
  { record: CrmRecord; phoneE164: string | null } | { record: null; phoneE164: string };

type CounterpartSearchProps = { onChange: (counterpart: Counterpart | null) => void };

const CounterpartSearch = ({ onChange }: CounterpartSearchProps): ReactElement => {
  const { region } = useMembership().member;
  const [text, setText] = useState("");
  const { records, isSearching, isCacheOnly } = useRecordSearch(text);
  const typedNumber = normalizePhoneNumber(text, region);
  const hasResults = records.length > 0 || typedNumber !== null;

  const getHint = (): string | undefined => {
    if (isCacheOnly) return t("records.search.cacheOnly");
    if (hasResults || isSearching) return undefined;
    return text.trim() ? t("records.search.noResults", { text }) : t("activity.log.whoRequired");
  };

  const selectRecord = (record: CrmRecord): void => {
    const phoneE164 = record.phonesE164.find((phone) => phone === typedNumber);
    onChange({ record, phoneE164: phoneE164 ?? record.phonesE164[0] ?? null });
  };

  return (
    <>
      <SearchField
        label={t("activity.log.who")}
        placeholder={t("records.search.placeholder")}
        hint={getHint()}
        autoFocus
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {!hasResults && isSearching && <SkeletonRows rowCount={2} />}
      {hasResults && (
        <RowGroup>
          {records.slice(0, MAX_RESULT_COUNT).map((record) => (
            <RecordRow key={record.id} record={record} onPress={() => selectRecord(record)} />
          ))}
          {typedNumber && !records.some(({ phonesE164 }) => phonesE164.includes(typedNumber)) && (
            <Row
              leading={<Avatar icon="dialpad" />}
              title={formatPhoneNumber(typedNumber, region)}
              subtitle={t("activity.log.useNumber")}
              onPress={() => onChange({ record: null, phoneE164: typedNumber })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
};

/** Searches for a record or takes a typed number, then shows the choice. */
export const CounterpartField = ({
  value,
  onChange,
}: CounterpartSearchProps & { value: Counterpart | null }): ReactElement => {
  const { region } = useMembership().member;
  if (!value) return <CounterpartSearch onChange={onChange} />;
  const name = value.record && getRecordName(value.record);
  return (
    <Field label={t("activity.log.who")}>
      <RowGroup>
        <Row
          leading={<Avatar name={name} />}
          title={name ?? formatPhoneNumber(value.phoneE164 ?? "", region)}
          subtitle={value.record && describeRecord(value.record)}
          trailing={
            <TextButton
              label={t("activity.detail.change")}
              accessibilityLabel={t("activity.log.changeWho")}
              onPress={() => onChange(null)}
            />
          }
        />
      </RowGroup>
    </Field>
  );
};
