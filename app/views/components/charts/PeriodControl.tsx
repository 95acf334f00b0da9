import { PERIOD_LENGTHS, type PeriodDays } from "@ringnote/domains/reports/period";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { SegmentedControl } from "../SegmentedControl";

type PeriodControlProps = { value: PeriodDays; onChange: (periodDays: PeriodDays) => void };

export const PeriodControl = (props: PeriodControlProps): ReactElement => (
  <SegmentedControl
    accessibilityLabel={t("reports.period")}
    options={PERIOD_LENGTHS.map((value) => ({
      value,
      label: t("common.time.days", { count: value }),
    }))}
    {...props}
  />
);
