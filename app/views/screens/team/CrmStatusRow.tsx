import type { Workspace } from "@ringnote/domains/accounts/workspace";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Row } from "../../components/Row";
import { useMembership } from "../../hooks/useSession";
import type { Tone } from "../../theme/colors";

type CrmState = "connected" | "notConnected" | "revoked" | "setup";

const STATE_TONES: Record<CrmState, Tone> = {
  connected: "success",
  notConnected: "neutral",
  revoked: "error",
  setup: "warning",
};

export const getCrmState = ({ crmConnected, crmProblem }: Workspace): CrmState => {
  if (crmProblem === "authorization_revoked") return "revoked";
  if (crmProblem) return "setup";
  return crmConnected ? "connected" : "notConnected";
};

export const CrmStatusRow = ({ onPress }: { onPress?: () => void }): ReactElement => {
  const state = getCrmState(useMembership().workspace);
  return (
    <Row
      leading={<Avatar icon="cloud-outline" tone="primary" />}
      title={t("team.crm.title")}
      subtitle={t(`team.crm.statusDetail.${state}`)}
      subtitleLineCount={2}
      badge={<Badge label={t(`team.crm.status.${state}`)} tone={STATE_TONES[state]} />}
      onPress={onPress}
    />
  );
};
