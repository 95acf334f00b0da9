import { useNavigation } from "@react-navigation/native";
import type { Connection } from "@ringnote/domains/connections/connection";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { SkeletonRows } from "../../components/Skeleton";
import { KIND_ICONS } from "../../helpers/describeRow";
import { useActivity } from "../../hooks/useActivity";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRuntime } from "../../hooks/useRuntime";

/** The loading, error, offline and empty states of the list. */
export const ActivityPlaceholder = ({
  connections,
}: {
  connections: Connection[];
}): ReactElement => {
  const navigation = useNavigation();
  const { activity } = useRuntime();
  const status = useActivity((state) => state.status);
  const filter = useActivity((state) => state.filter);
  const isOffline = useIsOffline();

  const getConnectAction = (service: Connection["service"]) =>
    connections.some((connection) => connection.service === service)
      ? undefined
      : {
          label: t(`activity.empty.${service === "mail" ? "connectMailbox" : "connectCalendar"}`),
          onPress: () => navigation.navigate("Connections"),
        };

  // An empty list proves nothing while offline, and the header's banner already names the cause.
  if (isOffline) {
    return (
      <EmptyState
        icon="history"
        tone="neutral"
        title={t("activity.empty.offline")}
        message={t("activity.empty.offlineMessage")}
        action={
          status === "error" ? { label: t("common.retry"), onPress: activity.refresh } : undefined
        }
      />
    );
  }
  if (status === "error") {
    return <ErrorState error={new OperationError("unexpected")} onRetry={activity.refresh} />;
  }
  if (status === "loading") return <SkeletonRows rowCount={7} />;
  if (filter === "all") {
    return (
      <EmptyState
        icon="history"
        title={t("activity.empty.all")}
        action={getConnectAction("mail")}
      />
    );
  }
  const actions = { email: getConnectAction("mail"), meeting: getConnectAction("calendar") };
  return (
    <EmptyState
      icon={filter === "unmatched" ? "check-all" : KIND_ICONS[filter]}
      tone={filter === "unmatched" ? "success" : "primary"}
      title={t(`activity.empty.${filter}`)}
      message={t(`activity.empty.${filter}Message`)}
      action={filter === "email" || filter === "meeting" ? actions[filter] : undefined}
    />
  );
};
