import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { t } from "../../i18n";
import { formatDate, formatMoney } from "../../i18n/formatters";

/** "Negotiation · $72,000 · closes Jan 22" */
export const describeOpportunity = (opportunity: OpportunitySnapshot): string =>
  joinDetails(
    opportunity.stage,
    opportunity.amount && formatMoney(opportunity.amount, opportunity.currencyCode),
    t("records.detail.closes", { date: formatDate(opportunity.closeDate) }),
  );
