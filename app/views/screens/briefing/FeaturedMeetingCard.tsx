import { useNavigation } from "@react-navigation/native";
import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatDate, formatMoney } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { Skeleton } from "../../components/Skeleton";
import { RADIUS, SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";
import { useOpenAlerts } from "../../hooks/useAlerts";
import { formatGuests, formatLastInteraction } from "./formatMeeting";
import { JoinButton } from "./JoinButton";
import { MeetingBadge } from "./MeetingBadge";
import { MeetingHeading } from "./MeetingHeading";
import { useBrief } from "./useBrief";

const OPPORTUNITY_PANEL_HEIGHT = 57;

type OpportunityPanelProps = { opportunity: OpportunitySnapshot; badge: ReactNode };

const OpportunityPanel = ({ opportunity, badge }: OpportunityPanelProps): ReactElement => {
  const { colors } = useAppTheme();
  const { name, stage, amount, currencyCode, closeDate } = opportunity;
  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <View style={styles.panelText}>
        <AppText variant="caption" numberOfLines={1}>
          {joinDetails(name, stage)}
        </AppText>
        <AppText variant="rowTitle">
          {joinDetails(
            amount && formatMoney(amount, currencyCode),
            t("records.detail.closes", { date: formatDate(closeDate) }),
          )}
        </AppText>
      </View>
      {badge}
    </View>
  );
};

type FeaturedMeetingCardProps = { meeting: AgendaMeeting; now: number };

/** The next meeting. It loads the brief, so that the brief then opens at once and offline. */
export const FeaturedMeetingCard = ({ meeting, now }: FeaturedMeetingCardProps): ReactElement => {
  const navigation = useNavigation();
  const { data: brief, isPending } = useBrief(meeting.id);
  const attendee = brief?.attendees[0];
  const opportunity = brief?.opportunities[0];
  const attendeeDetails =
    attendee && joinDetails(attendee.record?.title, formatLastInteraction(attendee, now));
  const isOpportunityLoading = isPending && meeting.opportunityId !== null;
  // The live alerts cover those that were raised after the brief loaded.
  const openAlerts = useOpenAlerts().items?.map(({ alert }) => alert) ?? [];
  const badge = (
    <MeetingBadge meeting={meeting} alerts={[...openAlerts, ...(brief?.alerts ?? [])]} />
  );

  return (
    <Card style={styles.card} testID="featured-meeting">
      <MeetingHeading meeting={meeting} now={now} />
      <View style={styles.attendee}>
        <Avatar name={meeting.counterpartName} size={36} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {formatGuests(meeting.counterpartName, meeting.guestCount)}
          </AppText>
          {attendeeDetails ? (
            <AppText variant="secondary" numberOfLines={2}>
              {attendeeDetails}
            </AppText>
          ) : null}
          {isPending && <Skeleton width="70%" height={18} />}
        </View>
        {!opportunity && !isOpportunityLoading && badge}
      </View>
      {isOpportunityLoading && <Skeleton height={OPPORTUNITY_PANEL_HEIGHT} radius={RADIUS.card} />}
      {opportunity && <OpportunityPanel opportunity={opportunity} badge={badge} />}
      <ButtonRow>
        {meeting.joinUrl && <JoinButton joinUrl={meeting.joinUrl} variant="secondary" />}
        <Button
          label={t("briefing.meeting.openBrief")}
          onPress={() => navigation.navigate("Brief", { interactionId: meeting.id })}
          isExpanded
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  attendee: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  // Below this width the badge moves to its own line.
  panelText: { flexGrow: 1, flexBasis: 176 },
  panel: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: OPPORTUNITY_PANEL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
