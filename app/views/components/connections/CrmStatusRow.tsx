import { type CrmState, getCrmState } from "@ringnote/domains/crmConnection/crmStatus";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../Avatar";
import { Badge } from "../Badge";
import { Row } from "../Row";
import { useMembership } from "../../hooks/useSession";
import type { Tone } from "../../theme/colors";

const STATE_TONES: Record<CrmState, Tone> = {
  connected: "success",
  notConnected: "neutral",
  revoked: "error",
  setup: "warning",
};

export const CrmStatusRow = ({ onPress }: { onPress?: () => void }): ReactElement => {
  const { workspace, member } = useMembership();
  const state = getCrmState(workspace);
  const isUserUnlinked = state === "connected" && member.crmUserId === null;
  return (
    <Row
      leading={<Avatar icon="cloud-outline" tone="primary" />}
      title={t("team.crm.title")}
      subtitle={t(`team.crm.statusDetail.${isUserUnlinked ? "userUnlinked" : state}`)}
      subtitleLineCount={2}
      badge={<Badge label={t(`team.crm.status.${state}`)} tone={STATE_TONES[state]} />}
      onPress={onPress}
    />
  );
};
