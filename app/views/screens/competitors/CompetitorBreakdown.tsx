import type {
  CompetitorDetail,
  ExposedOpportunity,
  RankedItem,
} from "@ringnote/domains/competitors/competitorReport";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatMoney, formatNumber } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { RankedBar } from "../../components/charts/RankedBar";
import { Icon } from "../../components/Icon";
import { TextButton } from "../../components/TextButton";
import { Touchable } from "../../components/Touchable";
import { useOpenInCrm } from "../../hooks/useOpenInCrm";
import { MIN_TOUCH_TARGET, SPACING } from "../../theme/metrics";
import type { OpenQuotes } from "./openQuotes";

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

const renderRanking = (items: RankedItem[], onPress: (item: RankedItem) => void): ReactElement[] =>
  items.map((item) => (
    <RankedBar
      key={item.id}
      color="tertiary"
      label={item.name}
      value={formatNumber(item.count)}
      fraction={item.count / (items[0]?.count ?? item.count)}
      onPress={() => onPress(item)}
    />
  ));

const ExposedOpportunityRow = ({
  opportunity,
}: {
  opportunity: ExposedOpportunity;
}): ReactElement => {
  const { id, name, accountName, stage, amount, currencyCode } = opportunity;
  const openInCrm = useOpenInCrm();
  return (
    <Touchable
      role="link"
      disabled={!openInCrm}
      onPress={() => openInCrm?.(id)}
      style={styles.opportunity}
    >
      <View style={styles.opportunityText}>
        <AppText numberOfLines={1}>{name}</AppText>
        <AppText variant="caption" numberOfLines={1}>
          {joinDetails(accountName, stage)}
        </AppText>
      </View>
      {amount !== null && <AppText variant="rowTitle">{formatMoney(amount, currencyCode)}</AppText>}
      {openInCrm && <Icon name="open-in-new" size={16} />}
    </Touchable>
  );
};

type CompetitorBreakdownProps = {
  detail: CompetitorDetail;
  hasMemberRanking: boolean;
  openQuotes: OpenQuotes;
};

/** The deals, accounts and reps behind a competitor's count. */
export const CompetitorBreakdown = ({
  detail: { pipeline, accounts, members },
  hasMemberRanking,
  openQuotes,
}: CompetitorBreakdownProps): ReactElement => (
  <>
    <ExpandableCard
      title={t("competitors.detail.opportunities")}
      rows={(pipeline?.opportunities ?? []).map((opportunity) => (
        <ExposedOpportunityRow key={opportunity.id} opportunity={opportunity} />
      ))}
    />
    <ExpandableCard
      title={t("competitors.detail.accounts")}
      rows={renderRanking(accounts, ({ id, name }) => openQuotes({ accountKey: id }, name))}
    />
    {hasMemberRanking && (
      <ExpandableCard
        title={t("competitors.detail.members")}
        rows={renderRanking(members, ({ id }) => openQuotes({ memberId: id }))}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  opportunity: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  opportunityText: { flex: 1 },
});
