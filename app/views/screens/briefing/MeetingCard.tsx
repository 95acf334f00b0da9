import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { IconText } from "../../components/IconText";
import { SPACING } from "../../theme/metrics";
import { formatLongDate } from "./formatMeeting";
import { MeetingHeading } from "./MeetingHeading";

type MeetingCardProps = { meeting: AgendaMeeting; now: number };

export const MeetingCard = ({ meeting, now }: MeetingCardProps): ReactElement => (
  <Card style={styles.card}>
    <MeetingHeading meeting={meeting} now={now} />
    <View style={styles.facts}>
      <IconText
        icon="calendar-blank-outline"
        text={formatLongDate(meeting.allDay?.firstDate ?? meeting.startedAt)}
      />
      {meeting.location && <IconText icon="map-marker-outline" text={meeting.location} />}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  facts: { gap: SPACING.sm },
});
