import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { RankedBar } from "../../components/charts/RankedBar";
import { FigureCard } from "./FigureCard";
import { Headline } from "./Headline";
import { MAX_RANKED_COUNT, type ReportCardProps } from "./reportCard";

export const LeadsCard = ({ report: { leads }, openRows }: ReportCardProps): ReactElement => (
  <FigureCard
    title={t("reports.leads.title")}
    definition={t("reports.leads.definition")}
    emptyMessage={
      leads.untouchedCount === 0 &&
      t(leads.openCount === 0 ? "reports.leads.empty" : "reports.leads.allTouched")
    }
    onSeeAll={() => openRows({ list: "untouchedLeads" })}
  >
    <Headline
      value={formatNumber(leads.untouchedCount)}
      detail={t("reports.leads.ofOpen", { count: leads.openCount })}
    />
    {leads.members.slice(0, MAX_RANKED_COUNT).map(({ memberId, displayName, untouchedCount }) => (
      <RankedBar
        key={memberId}
        label={displayName}
        value={formatNumber(untouchedCount)}
        fraction={untouchedCount / leads.openCount}
        onPress={() => openRows({ list: "untouchedLeads", memberId, title: displayName })}
      />
    ))}
  </FigureCard>
);
