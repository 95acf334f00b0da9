import type { AlertKind } from "@ringnote/domains/alerts/alert";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Badge } from "../Badge";
import type { IconName } from "../Icon";
import type { Tone } from "../../theme/colors";

export const ALERT_APPEARANCES: Record<AlertKind, { tone: Tone; icon: IconName }> = {
  intent_to_buy: { tone: "success", icon: "cart-outline" },
  ready_to_sign: { tone: "success", icon: "draw-pen" },
  termination_risk: { tone: "error", icon: "alert-octagon-outline" },
  opportunity_at_risk: { tone: "warning", icon: "trending-down" },
  competitor_mention: { tone: "tertiary", icon: "sword-cross" },
};

export const AlertKindBadge = ({ kind }: { kind: AlertKind }): ReactElement => (
  <Badge label={t(`alerts.kinds.${kind}`)} {...ALERT_APPEARANCES[kind]} />
);
