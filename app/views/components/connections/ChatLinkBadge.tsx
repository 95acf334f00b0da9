import type { Member } from "@ringnote/domains/accounts/member";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Badge } from "../Badge";

export const ChatLinkBadge = ({ member }: { member: Member }): ReactElement =>
  member.chatUserId ? (
    <Badge label={t("chat.status.linked")} tone="success" />
  ) : (
    <Badge label={t("chat.status.notLinked")} tone="warning" />
  );
