import { getDeviceDate } from "@ringnote/domains/shared/localTime";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { t } from "../../../i18n";
import { formatDate, formatWeekday } from "../../../i18n/formatters";
import { getDateAfter } from "../../helpers/summaryInput";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { ChipGroup } from "../ChipGroup";
import { DayPicker } from "../DayPicker";
import { Field } from "../Field";

const CUSTOM_DATE = "custom";

type FollowUpFieldProps = { date: string; onChange: (date: string) => void };

export const FollowUpField = ({ date, onChange }: FollowUpFieldProps): ReactElement => {
  const now = useCurrentTime();
  const [isPicking, setIsPicking] = useState(false);
  const presets = [
    { value: getDateAfter(now, 1), label: t("activity.summary.tomorrow") },
    { value: getDateAfter(now, 7), label: t("activity.summary.nextWeek") },
  ];
  const isPreset = !isPicking && presets.some(({ value }) => value === date);
  const label = t("activity.summary.followUpDue", {
    date: `${formatWeekday(date)}, ${formatDate(date, now)}`,
  });

  const selectOption = (value: string): void => {
    setIsPicking(value === CUSTOM_DATE);
    if (value === CUSTOM_DATE) Keyboard.dismiss();
    else onChange(value);
  };

  return (
    <Field label={label}>
      <ChipGroup
        layout="fill"
        accessibilityLabel={label}
        options={[...presets, { value: CUSTOM_DATE, label: t("activity.summary.pickDate") }]}
        value={isPreset ? date : CUSTOM_DATE}
        onChange={selectOption}
      />
      {isPicking && <DayPicker date={date} minDate={getDeviceDate(now)} onChange={selectOption} />}
    </Field>
  );
};
