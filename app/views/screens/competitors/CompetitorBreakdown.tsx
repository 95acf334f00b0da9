import type { CompetitorDetail, RankedItem } from "@ringnote/domains/competitors/competitorReport";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatMoney, formatNumber } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { RankedBar } from "../../components/charts/RankedBar";
import { TextButton } from "../../components/TextButton";
import { SPACING } from "../../theme/metrics";

const COLLAPSED_ROW_COUNT = 4;

type ExpandableCardProps = { title: string; rows: ReactElement[] };

const ExpandableCard = ({ title, rows }: ExpandableCardProps): ReactElement | null => {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const toggle = rows.length > COLLAPSED_ROW_COUNT && (
    <TextButton
      label={
        isExpanded
          ? t("competitors.detail.showFewer")
          : t("competitors.detail.showAll", { count: rows.length })
      }
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Card title={title} action={toggle}>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
    </Card>
  );
};

const renderRanking = (items: RankedItem[]): ReactElement[] =>
  items.map(({ id, name, count }) => (
    <RankedBar
      key={id}
      color="tertiary"
      label={name}
      value={formatNumber(count)}
      fraction={count / (items[0]?.count ?? count)}
    />
  ));

type CompetitorBreakdownProps = { detail: CompetitorDetail; hasMemberRanking: boolean };

/** The deals, accounts and reps behind a competitor's count. */
export const CompetitorBreakdown = ({
  detail: { pipeline, accounts, members },
  hasMemberRanking,
}: CompetitorBreakdownProps): ReactElement => (
  <>
    <ExpandableCard
      title={t("competitors.detail.opportunities")}
      rows={(pipeline?.opportunities ?? []).map(
        ({ id, name, accountName, stage, amount, currencyCode }) => (
          <View key={id} style={styles.opportunity}>
            <View style={styles.opportunityText}>
              <AppText numberOfLines={1}>{name}</AppText>
              <AppText variant="caption" numberOfLines={1}>
                {joinDetails(accountName, stage)}
              </AppText>
            </View>
            {amount !== null && (
              <AppText variant="rowTitle">{formatMoney(amount, currencyCode)}</AppText>
            )}
          </View>
        ),
      )}
    />
    <ExpandableCard title={t("competitors.detail.accounts")} rows={renderRanking(accounts)} />
    {hasMemberRanking && (
      <ExpandableCard title={t("competitors.detail.members")} rows={renderRanking(members)} />
    )}
  </>
);

const styles = StyleSheet.create({
  opportunity: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: 2 },
  opportunityText: { flex: 1 },
});
