import { useNavigation } from "@react-navigation/native";
import { ALERT_KINDS, type AlertKind } from "@ringnote/domains/alerts/alert";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { ChipGroup } from "../../components/ChipGroup";
import { IconButton } from "../../components/IconButton";
import { TabHeader } from "../../components/TabHeader";
import { useOpenAlerts } from "../../hooks/useAlerts";
import { AlertListScaffold } from "./AlertListScaffold";
import { NoOpenAlerts } from "./NoOpenAlerts";

const FILTERS = ["all", "buying", "risks", "competitors"] as const;
type Filter = (typeof FILTERS)[number];

const FILTER_KINDS: Record<Filter, readonly AlertKind[]> = {
  all: ALERT_KINDS,
  buying: ["intent_to_buy", "ready_to_sign"],
  risks: ["termination_risk", "opportunity_at_risk"],
  competitors: ["competitor_mention"],
};

const describeCount = (count: number, isPartial: boolean): string => {
  if (count === 0) return t("alerts.nothingOpen");
  return t(isPartial ? "alerts.openCountPartial" : "alerts.openCount", { count });
};

export const AlertsScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { items, isCountPartial, loadOlder } = useOpenAlerts();
  const [filter, setFilter] = useState<Filter>("all");
  const hasOtherAlerts = filter !== "all" && !!items?.length;

  return (
    <AlertListScaffold
      header={
        <TabHeader
          title={t("alerts.title")}
          subtitle={items ? describeCount(items.length, isCountPartial) : t("alerts.tagline")}
          action={
            <IconButton
              isOutlined
              icon="archive-check-outline"
              label={t("alerts.handled.title")}
              onPress={() => navigation.navigate("HandledAlerts")}
            />
          }
        >
          <ChipGroup
            accessibilityLabel={t("alerts.filterLabel")}
            options={FILTERS.map((value) => ({ value, label: t(`alerts.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </TabHeader>
      }
      items={items?.filter(({ alert }) => FILTER_KINDS[filter].includes(alert.kind))}
      loadOlder={loadOlder}
      emptyState={
        <NoOpenAlerts
          isCompetitorFilter={filter === "competitors"}
          onShowAll={hasOtherAlerts ? () => setFilter("all") : null}
        />
      }
    />
  );
};
