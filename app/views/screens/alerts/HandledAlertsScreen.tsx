import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { EmptyState } from "../../components/EmptyState";
import { StackHeader } from "../../components/StackHeader";
import { AlertListScaffold } from "./AlertListScaffold";
import { useHandledAlerts } from "../../hooks/useAlerts";

export const HandledAlertsScreen = (): ReactElement => (
  <AlertListScaffold
    {...useHandledAlerts()}
    header={<StackHeader title={t("alerts.handled.title")} />}
    emptyState={
      <EmptyState
        icon="archive-check-outline"
        title={t("alerts.handled.emptyTitle")}
        message={t("alerts.handled.emptyMessage")}
      />
    }
  />
);
