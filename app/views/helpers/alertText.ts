import type { Alert, OpportunityRisk, RiskReason } from "@ringnote/domains/alerts/alert";
import type { AlertStatus } from "@ringnote/domains/alerts/alertStatus";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { t } from "../../i18n";
import { formatDate, formatMoney, formatTime, formatWeekday } from "../../i18n/formatters";

export const getAlertTitle = ({ risk, opportunityName, recordName, company }: Alert): string =>
  (risk
    ? joinDetails(opportunityName, risk.amount && formatMoney(risk.amount, risk.currencyCode))
    : joinDetails(recordName, company)) || t("alerts.unknownCustomer");

const describeReason = (reason: RiskReason, risk: OpportunityRisk, now: number): string => {
  if (reason === "no_activity") {
    return t("alerts.risk.no_activity", { count: Math.floor((now - risk.inactiveSince) / DAY_MS) });
  }
  const remainingDayCount = differenceInCalendarDays(parseISO(risk.closeDate), now);
  return reason === "close_date_passed" || remainingDayCount < 0
    ? t("alerts.risk.close_date_passed", { date: formatDate(risk.closeDate, now) })
    : t("alerts.risk.closing_in_early_stage", { count: remainingDayCount, stage: risk.stage });
};

export const describeRisk = (risk: OpportunityRisk, now: number): string =>
  risk.reasons.map((reason) => describeReason(reason, risk, now)).join(" ");

/** Returns null for an open alert. */
export const describeStatus = ({ state, snoozeUntil }: AlertStatus): string | null => {
  if (state === "new") return null;
  const time = snoozeUntil && `${formatWeekday(snoozeUntil)} ${formatTime(snoozeUntil)}`;
  return t(`alerts.status.${state}`, { time });
};
