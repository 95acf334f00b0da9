import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../Avatar";
import { Row } from "../Row";
import { useMembership } from "../../hooks/useSession";
import { ChatLinkBadge } from "./ChatLinkBadge";

/** Whether the signed-in member can use the bot. */
export const SlackLinkRow = ({ onPress }: { onPress?: () => void }): ReactElement => {
  const { member } = useMembership();
  return (
    <Row
      leading={<Avatar icon="slack" tone="primary" />}
      title={t("chat.title")}
      subtitle={t(member.chatUserId ? "chat.detail.linked" : "chat.detail.notLinked")}
      subtitleLineCount={0}
      badge={<ChatLinkBadge member={member} />}
      onPress={onPress}
    />
  );
};
