import {
  DEFAULT_PERIOD_DAYS,
  PERIOD_LENGTHS,
  type ReportScope,
} from "@ringnote/domains/reports/period";
import { useState } from "react";

/** The period and member of a report screen. `parameters` can come from a link, so it is checked. */
export const useReportScope = (
  parameters: { periodDays?: number; memberId?: string } = {},
): [ReportScope, (changes: Partial<ReportScope>) => void] => {
  const [scope, setScope] = useState<ReportScope>({
    periodDays:
      PERIOD_LENGTHS.find((days) => days === parameters.periodDays) ?? DEFAULT_PERIOD_DAYS,
    memberId: parameters.memberId ?? null,
  });
  return [scope, (changes) => setScope({ ...scope, ...changes })];
};
