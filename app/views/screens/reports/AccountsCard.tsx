import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { RankedBar } from "../../components/charts/RankedBar";
import { FigureCard } from "./FigureCard";
import { formatChange } from "../../helpers/formatComparison";
import type { ReportCardProps } from "./reportCard";

export const AccountsCard = ({
  report: { activity, topAccounts },
  openRows,
}: ReportCardProps): ReactElement => (
  <FigureCard
    title={t("reports.accounts.title")}
    definition={t("reports.accounts.definition")}
    emptyMessage={topAccounts.length === 0 && t("reports.accounts.empty")}
    onSeeAll={() => openRows({ list: "accounts" })}
  >
    {topAccounts.map(({ accountId, name, score, previousScore }) => (
      <RankedBar
        key={accountId}
        label={name}
        value={formatNumber(score)}
        detail={activity.previousCount > 0 ? formatChange(score, previousScore) : null}
        fraction={score / (topAccounts[0]?.score ?? 1)}
        color="success"
        onPress={() => openRows({ list: "activities", accountId, title: name })}
      />
    ))}
  </FigureCard>
);
