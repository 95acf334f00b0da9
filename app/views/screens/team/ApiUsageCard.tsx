import type { ApiUsage } from "@ringnote/domains/crmConnection/crmStatus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { SPACING } from "../../theme/metrics";

const WARNING_FRACTION = 0.8;

export const ApiUsageCard = ({ usage: { used, limit } }: { usage: ApiUsage }): ReactElement => (
  <Card title={t("team.health.apiUsage")} style={styles.card}>
    <AppText>
      {t("team.health.apiUsageValue", { used: formatNumber(used), limit: formatNumber(limit) })}
    </AppText>
    <ProgressBar
      fraction={used / limit}
      color={used / limit < WARNING_FRACTION ? "primary" : "warning"}
    />
    <AppText variant="caption">{t("team.health.apiUsageDetail")}</AppText>
  </Card>
);

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
