import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { EmptyState } from "../../components/EmptyState";
import { NoTrackedCompetitors } from "../../components/NoTrackedCompetitors";
import { useCompetitorSettings } from "../../hooks/useCompetitorSettings";

type NoOpenAlertsProps = {
  isCompetitorFilter: boolean;
  /** Null unless the filter hides open alerts. */
  onShowAll: (() => void) | null;
};

/** The empty state of the Alerts tab. */
export const NoOpenAlerts = ({
  isCompetitorFilter,
  onShowAll,
}: NoOpenAlertsProps): ReactElement => {
  const navigation = useNavigation();
  const tracksNoCompetitor = useCompetitorSettings()?.competitors.length === 0;

  if (isCompetitorFilter && tracksNoCompetitor) return <NoTrackedCompetitors />;

  const action = onShowAll
    ? { label: t("alerts.empty.showAll"), onPress: onShowAll }
    : { label: t("alerts.handled.open"), onPress: () => navigation.navigate("HandledAlerts") };
  return (
    <EmptyState
      icon="check-circle-outline"
      tone="success"
      title={t("alerts.empty.title")}
      message={t(onShowAll ? "alerts.empty.filtered" : "alerts.empty.all")}
      action={action}
    />
  );
};
