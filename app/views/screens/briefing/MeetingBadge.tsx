import type { Alert } from "@ringnote/domains/alerts/alert";
import { selectBadgeKind, selectMeetingAlerts } from "@ringnote/domains/briefings/agenda";
import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Badge } from "../../components/Badge";
import { ALERT_APPEARANCES } from "../../components/alerts/AlertKindBadge";

type MeetingBadgeProps = { meeting: AgendaMeeting; alerts: Alert[] };

/** Shows the most urgent of a meeting's `alerts`, else whether its guest is unmatched or a lead. */
export const MeetingBadge = ({ meeting, alerts }: MeetingBadgeProps): ReactElement | null => {
  const kind = selectBadgeKind(selectMeetingAlerts(meeting, alerts));
  if (kind)
    return <Badge tone={ALERT_APPEARANCES[kind].tone} label={t(`briefing.badges.${kind}`)} />;
  if (meeting.matchState === "unmatched") return <Badge label={t("briefing.badges.unmatched")} />;
  return meeting.matchedRecordType === "lead" ? <Badge label={t("briefing.badges.lead")} /> : null;
};
