import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { SPACING } from "../../theme/metrics";
import { formatLongDate } from "./formatMeeting";
import { MeetingHeading } from "./MeetingHeading";

const Fact = ({ icon, text }: { icon: IconName; text: string }): ReactElement => (
  <View style={styles.fact}>
    <Icon name={icon} size={18} />
    <AppText variant="secondary" style={styles.factText} selectable>
      {text}
    </AppText>
  </View>
);

type MeetingCardProps = { meeting: AgendaMeeting; now: number };

export const MeetingCard = ({ meeting, now }: MeetingCardProps): ReactElement => (
  <Card style={styles.card}>
    <MeetingHeading meeting={meeting} now={now} />
    <View style={styles.facts}>
      <Fact
        icon="calendar-blank-outline"
        text={formatLongDate(meeting.allDay?.firstDate ?? meeting.startedAt)}
      />
      {meeting.location && <Fact icon="map-marker-outline" text={meeting.location} />}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  facts: { gap: SPACING.sm },
  fact: { flexDirection: "row", gap: SPACING.sm },
  factText: { flex: 1 },
});
