import { useNavigation } from "@react-navigation/native";
import type { Connection } from "@ringnote/domains/connections/connection";
import { useState, type ReactElement } from "react";
import { ACTIVITY_FILTERS } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { Banner } from "../../components/Banner";
import { ChipGroup } from "../../components/ChipGroup";
import { IconButton } from "../../components/IconButton";
import { TabHeader } from "../../components/TabHeader";
import { useActivity } from "../../hooks/useActivity";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRuntime } from "../../hooks/useRuntime";
import { RowSummarySheet } from "../summary/RowSummarySheet";
import { useActivityBanner } from "./useActivityBanner";

const FILTER_OPTIONS = ACTIVITY_FILTERS.map((value) => ({
  value,
  label: t(`activity.filters.${value}`),
}));

export const ActivityHeader = ({ connections }: { connections: Connection[] }): ReactElement => {
  const navigation = useNavigation();
  const { activity } = useRuntime();
  const filter = useActivity((state) => state.filter);
  const { count, isPartial } = useActivity((state) => state.loggedToday);
  const isOffline = useIsOffline();
  const isCountKnown = useActivity(({ status }) => status === "ready" && !isOffline) || count > 0;
  const [summaryRowId, setSummaryRowId] = useState<string | null>(null);
  const summaryRow = useActivity(({ rowsAwaitingSummary, prompt }) =>
    prompt ? undefined : rowsAwaitingSummary.find(({ id }) => id === summaryRowId),
  );
  const banner = useActivityBanner(connections, setSummaryRowId);

  return (
    <>
      <TabHeader
        title={t("activity.title")}
        subtitle={
          isCountKnown
            ? t(isPartial ? "activity.loggedTodayPartial" : "activity.loggedToday", { count })
            : t("activity.tagline")
        }
        action={
          <IconButton
            icon="magnify"
            label={t("activity.search")}
            isOutlined
            onPress={() => navigation.navigate("RecordSearch")}
          />
        }
      >
        <ChipGroup
          accessibilityLabel={t("activity.filters.label")}
          options={FILTER_OPTIONS}
          value={filter}
          onChange={activity.setFilter}
        />
        {banner && <Banner {...banner} />}
      </TabHeader>
      {summaryRow && <RowSummarySheet row={summaryRow} onClose={() => setSummaryRowId(null)} />}
    </>
  );
};
