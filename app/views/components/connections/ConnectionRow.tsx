import type { Connection, ConnectionService } from "@ringnote/domains/connections/connection";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatRelativeTime } from "../../../i18n/formatters";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import type { Tone } from "../../theme/colors";
import { Avatar } from "../Avatar";
import { Badge } from "../Badge";
import { Row } from "../Row";

type ConnectionRowProps = {
  service: ConnectionService;
  connection: Connection | undefined;
  onPress?: () => void;
};

type Summary = {
  status: "connected" | "importing" | "delayed" | "revoked";
  tone: Tone;
  detail: string;
};

const summarizeConnection = (
  { status, isDelayed, importedCount, lastSyncedAt }: Connection,
  now: number,
): Summary => {
  if (status === "revoked")
    return { status, tone: "error", detail: t("connections.detail.revoked") };
  if (isDelayed)
    return { status: "delayed", tone: "warning", detail: t("connections.detail.delayed") };
  if (importedCount !== null) {
    return {
      status: "importing",
      tone: "primary",
      detail: t("connections.detail.importing", { count: importedCount }),
    };
  }
  const detail =
    lastSyncedAt === null
      ? t("connections.detail.firstSync")
      : t("connections.detail.synced", {
          time: formatRelativeTime(Math.min(lastSyncedAt, now), now),
        });
  return { status: "connected", tone: "success", detail };
};

export const ConnectionRow = ({
  service,
  connection,
  onPress,
}: ConnectionRowProps): ReactElement => {
  const now = useCurrentTime();
  const { status, tone, detail } = connection
    ? summarizeConnection(connection, now)
    : ({
        status: "notConnected",
        tone: "neutral",
        detail: t(`connections.detail.${service}`),
      } as const);
  return (
    <Row
      leading={
        <Avatar icon={service === "mail" ? "email-outline" : "calendar-outline"} tone="primary" />
      }
      title={t(`connections.services.${service}`)}
      subtitle={detail}
      subtitleLineCount={2}
      badge={<Badge label={t(`connections.status.${status}`)} tone={tone} />}
      onPress={onPress}
    />
  );
};
