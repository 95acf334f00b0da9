import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReportScope } from "@ringnote/domains/reports/period";
import type { ReportRow } from "@ringnote/domains/reports/report";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import {
  formatDate,
  formatDay,
  formatMoney,
  formatNumber,
  formatTime,
} from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Row } from "../../components/Row";
import { getInteractionIcon } from "../../helpers/describeRow";
import { useOpenInCrm } from "../../hooks/useOpenInCrm";
import { formatChange, formatResponseTime } from "../../helpers/formatComparison";

const getFigures = (
  row: ReportRow,
  hasPreviousScores: boolean,
): { value: string; detail: string | null } => {
  switch (row.type) {
    case "activity":
      return { value: formatDay(row.startedAt), detail: formatTime(row.startedAt) };
    case "response":
    case "waiting":
      return { value: formatResponseTime(row.durationMs), detail: formatDay(row.startedAt) };
    case "lead":
      return {
        value: row.lastActivityDate
          ? t("reports.rows.lastActivity", { date: formatDate(row.lastActivityDate) })
          : t("reports.rows.neverContacted"),
        detail: t("reports.rows.added", { date: formatDate(row.createdAt) }),
      };
    case "opportunity":
      return {
        value:
          row.amount === null
            ? t("reports.rows.noAmount")
            : formatMoney(row.amount, row.currencyCode),
        detail: t("reports.rows.closes", { date: formatDate(row.closeDate) }),
      };
    case "account":
      return {
        value: formatNumber(row.score),
        detail: hasPreviousScores ? formatChange(row.score, row.previousScore) : null,
      };
  }
};

const preventLineBreaks = (text: string): string => text.replaceAll(" ", "\u00a0");

type ReportRowItemProps = {
  row: ReportRow;
  scope: ReportScope;
  /** False when no account has a score in the previous period, which would mark them all "New". */
  hasPreviousScores: boolean;
};

export const ReportRowItem = ({
  row,
  scope,
  hasPreviousScores,
}: ReportRowItemProps): ReactElement => {
  const navigation = useNavigation();
  const openInCrm = useOpenInCrm();
  const { value, detail } = getFigures(row, hasPreviousScores);
  const subtitle =
    row.type === "account"
      ? null
      : joinDetails(
          row.type === "opportunity" && row.stage,
          row.company,
          scope.memberId === null && preventLineBreaks(row.memberName),
        );

  const openTarget = (): void => {
    if (row.type === "lead") navigation.navigate("Record", { recordId: row.recordId });
    else if (row.type === "opportunity") void openInCrm?.(row.opportunityId);
    else if (row.type === "account") {
      const query = { ...scope, list: "activities", accountId: row.accountId } as const;
      navigation.dispatch(StackActions.push("ReportRows", { query, title: row.name }));
    } else navigation.navigate("InteractionDetail", { interactionId: row.interactionId });
  };

  return (
    <Row
      title={row.name}
      titleLineCount={2}
      subtitle={subtitle}
      subtitleLineCount={3}
      accessibilityLabel={joinDetails(row.name, subtitle, value, detail)}
      leading={
        row.type !== "opportunity" && (
          <Avatar
            name={row.name}
            cornerIcon={"kind" in row ? getInteractionIcon(row.kind, row.direction) : undefined}
          />
        )
      }
      trailing={
        <>
          <AppText variant="label">{value}</AppText>
          {detail ? <AppText variant="caption">{detail}</AppText> : null}
        </>
      }
      onPress={openTarget}
    />
  );
};
