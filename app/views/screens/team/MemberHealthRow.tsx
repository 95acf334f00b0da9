import { useNavigation } from "@react-navigation/native";
import type { Member } from "@ringnote/domains/accounts/member";
import type { MemberSyncHealth } from "@ringnote/domains/crmConnection/crmStatus";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatRelativeTime } from "../../../i18n/formatters";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Row } from "../../components/Row";
import { describeSyncError } from "../../helpers/describeSyncError";
import { useMembership } from "../../hooks/useSession";

/** Returns what stops the member's activity from syncing, else the time of its last capture. */
const describeHealth = (health: MemberSyncHealth, needsCrmUser: boolean): string => {
  if (needsCrmUser) return t("team.notLinked");
  if (health.lastError !== null) return describeSyncError(health.lastError);
  return health.lastCapturedAt === null
    ? t("team.health.noCapture")
    : t("team.health.lastCapture", { time: formatRelativeTime(health.lastCapturedAt) });
};

type MemberHealthRowProps = { member: Member; health: MemberSyncHealth };

export const MemberHealthRow = ({ member, health }: MemberHealthRowProps): ReactElement => {
  const navigation = useNavigation();
  const { crmConnected } = useMembership().workspace;
  const { pendingCount, failedCount, lastCapturedAt } = health;
  return (
    <Row
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={describeHealth(health, crmConnected && !member.crmUserId)}
      subtitleLineCount={0}
      trailing={
        <>
          {failedCount > 0 && (
            <Badge tone="error" label={t("team.health.failedCount", { count: failedCount })} />
          )}
          {pendingCount > 0 && (
            <Badge tone="warning" label={t("team.health.pendingCount", { count: pendingCount })} />
          )}
          {failedCount + pendingCount === 0 && lastCapturedAt !== null && (
            <Badge tone="success" icon="check" label={t("team.health.upToDate")} />
          )}
        </>
      }
      onPress={() => navigation.navigate("TeamMember", { memberId: member.id })}
    />
  );
};
