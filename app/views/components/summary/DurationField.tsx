import { MAX_MANUAL_DURATION_SEC } from "@ringnote/domains/capture/memberInput";
import { parseDurationMinutes } from "@ringnote/domains/capture/parseDurationMinutes";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { TextField } from "../TextField";

type DurationFieldProps = { value: string; onChangeText: (text: string) => void };

export const DurationField = ({ value, onChangeText }: DurationFieldProps): ReactElement => {
  const isValid = parseDurationMinutes(value) !== null;
  const limit = formatNumber(MAX_MANUAL_DURATION_SEC / 60);
  return (
    <TextField
      label={t("activity.summary.duration")}
      icon="timer-outline"
      placeholder="0"
      inputMode="decimal"
      selectTextOnFocus
      value={value}
      onChangeText={onChangeText}
      error={isValid ? null : t("activity.summary.durationInvalid", { limit })}
    />
  );
};
