import { PERIOD_LENGTHS, type PeriodDays } from "@ringnote/domains/reports/period";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { SegmentedControl } from "../SegmentedControl";

type PeriodControlProps = { value: PeriodDays; onChange: (periodDays: PeriodDays) => void };

export const PeriodControl = ({ value, onChange }: PeriodControlProps): ReactElement => (
  <SegmentedControl
    accessibilityLabel={t("common.period")}
    options={PERIOD_LENGTHS.map((count) => ({
      value: count,
      label: t("common.time.days", { count }),
    }))}
    value={value}
    onChange={onChange}
  />
);
