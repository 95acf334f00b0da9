import { useNavigation } from "@react-navigation/native";
import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import type { CaptureRule } from "@ringnote/domains/capture/captureRule";
import type { Connection } from "@ringnote/domains/connections/connection";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { EmptyState } from "../../components/EmptyState";
import { OfflineState } from "../../components/OfflineState";
import { SkeletonCards, SkeletonRows } from "../../components/Skeleton";
import { useMembership } from "../../hooks/useSession";

export type Placeholder = "loading" | "offline" | "loggingOff" | "notConnected" | "revoked";

type AgendaState = {
  /** Undefined until loaded. */
  meetings: AgendaMeeting[] | undefined;
  connection: Connection | null | undefined;
  captureRule: CaptureRule;
  isOffline: boolean;
};

/** Returns what replaces the agenda, or null when the agenda can be shown, even if it is empty. */
export const selectPlaceholder = (state: AgendaState): Placeholder | null => {
  const { meetings, connection, captureRule, isOffline } = state;
  if (!meetings) return isOffline ? "offline" : "loading";
  if (meetings.length > 0) return null;
  if (!captureRule.logMeetings) return "loggingOff";
  if (connection === undefined) return isOffline ? null : "loading";
  if (connection === null) return "notConnected";
  if (connection.status === "revoked") return "revoked";
  const isImporting =
    connection.status === "active" && !connection.isDelayed && connection.importedCount !== null;
  return isImporting ? "loading" : null;
};

export const AgendaPlaceholder = ({ placeholder }: { placeholder: Placeholder }): ReactElement => {
  const navigation = useNavigation();
  const isAdmin = useMembership().member.role === "admin";
  switch (placeholder) {
    case "loading":
      return (
        <>
          <SkeletonCards cardCount={1} bodyHeight={176} />
          <SkeletonRows rowCount={2} />
        </>
      );
    case "offline":
      return <OfflineState message={t("briefing.empty.offlineMessage")} />;
    case "loggingOff":
      return (
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title={t("briefing.loggingOff.title")}
          message={t("briefing.loggingOff.message")}
          action={
            isAdmin
              ? {
                  label: t("briefing.loggingOff.action"),
                  onPress: () => navigation.navigate("CaptureRules"),
                }
              : undefined
          }
        />
      );
    case "revoked":
      return (
        <EmptyState
          icon="calendar-alert-outline"
          tone="warning"
          title={t("briefing.revoked.title")}
          message={t("briefing.revoked.message")}
          action={{
            label: t("briefing.revoked.action"),
            onPress: () => navigation.navigate("Connections"),
          }}
        />
      );
    case "notConnected":
      return (
        <EmptyState
          icon="calendar-account-outline"
          title={t("briefing.notConnected.title")}
          message={t("briefing.notConnected.message")}
          action={{
            label: t("briefing.notConnected.action"),
            onPress: () => navigation.navigate("Connections"),
          }}
        />
      );
  }
};
