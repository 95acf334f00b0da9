import {
  MAX_SUMMARY_LENGTH,
  type InteractionKind,
} from "@ringnote/domains/interactions/interaction";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { getExcessLength } from "../../helpers/summaryInput";
import { TextField, type TextFieldProps } from "../TextField";

const COUNTER_THRESHOLD = MAX_SUMMARY_LENGTH * 0.9;

type SummaryFieldProps = Omit<TextFieldProps, "label"> & { kind: InteractionKind; value: string };

export const getSummaryLabel = (kind: InteractionKind): string =>
  t(`activity.summary.labels.${kind}`);

/** It has no `maxLength`, which would cut pasted text without notice. */
export const SummaryField = ({ kind, hint, ...fieldProps }: SummaryFieldProps): ReactElement => {
  const { length } = fieldProps.value;
  const excessLength = getExcessLength(fieldProps.value);
  const counter = t("activity.summary.characterCount", {
    length: formatNumber(length),
    limit: formatNumber(MAX_SUMMARY_LENGTH),
  });
  return (
    <TextField
      label={getSummaryLabel(kind)}
      placeholder={t(`activity.summary.placeholders.${kind}`)}
      multiline
      autoCapitalize="sentences"
      hint={length >= COUNTER_THRESHOLD ? counter : hint}
      error={excessLength > 0 ? t("activity.summary.tooLong", { count: excessLength }) : null}
      {...fieldProps}
    />
  );
};
