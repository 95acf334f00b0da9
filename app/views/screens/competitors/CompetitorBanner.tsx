import { useEffect, type ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { Banner } from "../../components/Banner";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRuntime } from "../../hooks/useRuntime";
import { COUNT_OPERATIONS } from "../../helpers/countOperations";
import { useCompetitorSettings } from "../../hooks/useCompetitorSettings";

/** Says why the counts may be out of date, and reloads them when a recount ends. */
export const CompetitorBanner = (): ReactElement | null => {
  const { queryClient } = useRuntime();
  const isOffline = useIsOffline();
  const recount = useCompetitorSettings()?.recount;
  const isRecounting = !!recount;

  useEffect(() => {
    if (!isRecounting) return;
    return () =>
      COUNT_OPERATIONS.forEach(
        ({ name }) => void queryClient.invalidateQueries({ queryKey: [name] }),
      );
  }, [isRecounting, queryClient]);

  if (isOffline) return <OfflineBanner />;
  if (!recount) return null;
  return (
    <Banner
      icon="sync"
      title={t("competitors.recounting.title")}
      message={t("competitors.recounting.message", {
        checkedCount: formatNumber(recount.checkedCount),
      })}
    />
  );
};
