import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatRoundedDuration } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { SPACING } from "../../theme/metrics";
import { formatTimeRange, getMeetingTitle } from "./formatMeeting";

type MeetingHeadingProps = { meeting: AgendaMeeting; now: number };

const CountdownBadge = ({ meeting, now }: MeetingHeadingProps): ReactElement => {
  if (meeting.isCancelled) {
    return (
      <Badge tone="error" icon="calendar-remove-outline" label={t("briefing.meeting.cancelled")} />
    );
  }
  if (now >= getEndedAt(meeting)) return <Badge icon="check" label={t("briefing.meeting.ended")} />;
  if (now >= meeting.startedAt) {
    return <Badge tone="success" icon="circle-medium" label={t("briefing.meeting.running")} />;
  }
  const duration = formatRoundedDuration(meeting.startedAt - now);
  return (
    <Badge
      tone="primary"
      icon="clock-outline"
      label={t("briefing.meeting.startsIn", { duration })}
    />
  );
};

/** The countdown, time, title and company at the top of a meeting's card. */
export const MeetingHeading = ({ meeting, now }: MeetingHeadingProps): ReactElement => (
  <View style={styles.heading}>
    <View style={styles.timeRow}>
      <CountdownBadge meeting={meeting} now={now} />
      <AppText variant="secondary" style={styles.time}>
        {formatTimeRange(meeting)}
      </AppText>
    </View>
    <View style={styles.titles}>
      <AppText variant="heading" role="heading" numberOfLines={3}>
        {getMeetingTitle(meeting)}
      </AppText>
      {meeting.company && (
        <AppText variant="secondary" numberOfLines={1}>
          {meeting.company}
        </AppText>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  timeRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  time: { flex: 1, textAlign: "right" },
  titles: { gap: 2 },
});
