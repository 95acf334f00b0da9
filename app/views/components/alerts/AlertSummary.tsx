import type { Alert } from "@ringnote/domains/alerts/alert";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatRoundedDuration } from "../../../i18n/formatters";
import { AppText } from "../AppText";
import { Excerpt } from "../Excerpt";
import { SPACING } from "../../theme/metrics";
import { AlertKindBadge } from "./AlertKindBadge";
import { describeRisk, getAlertTitle } from "../../helpers/alertText";

type AlertSummaryProps = { alert: Alert; now: number; isExpanded?: boolean };

/** The kind, the customer and the evidence of an alert. */
export const AlertSummary = ({
  alert,
  now,
  isExpanded = false,
}: AlertSummaryProps): ReactElement => (
  <View style={styles.container}>
    <View style={styles.heading}>
      <AlertKindBadge kind={alert.kind} />
      <AppText variant="caption">
        {joinDetails(
          t(`alerts.severities.${alert.severity}`),
          formatRoundedDuration(now - alert.createdAt),
        )}
      </AppText>
    </View>
    <AppText
      variant={isExpanded ? "heading" : "rowTitle"}
      numberOfLines={isExpanded ? undefined : 2}
    >
      {getAlertTitle(alert)}
    </AppText>
    {alert.risk ? (
      <AppText color="onSurfaceVariant">{describeRisk(alert.risk, now)}</AppText>
    ) : (
      <Excerpt
        excerpt={alert.excerpt}
        keyPhrase={alert.keyPhrase}
        isReported={alert.isReported}
        numberOfLines={isExpanded ? undefined : 4}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    marginBottom: 6,
  },
});
