import { getChatStatusOperation } from "@ringnote/domains/chat/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../Avatar";
import { Badge } from "../Badge";
import { Row } from "../Row";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";

/** The workspace's connection, for an admin. */
export const SlackStatusRow = ({ onPress }: { onPress?: () => void }): ReactElement => {
  const { chatConnected } = useMembership().workspace;
  const status = useOperationQuery(getChatStatusOperation, {}).data;
  const disconnectedState = status?.isConfigured === false ? "unavailable" : "notConnected";
  return (
    <Row
      leading={<Avatar icon="slack" tone="primary" />}
      title={t("chat.title")}
      subtitle={chatConnected ? status?.teamName : t(`chat.detail.${disconnectedState}`)}
      subtitleLineCount={chatConnected ? 1 : 0}
      badge={
        <Badge
          label={t(`chat.status.${chatConnected ? "connected" : disconnectedState}`)}
          tone={chatConnected ? "success" : "neutral"}
        />
      }
      onPress={onPress}
    />
  );
};
