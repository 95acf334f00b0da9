import { useNavigation } from "@react-navigation/native";
import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { useOpenAlerts } from "../../hooks/useAlerts";
import { formatGuests, formatStart, getMeetingTitle } from "./formatMeeting";
import { MeetingBadge } from "./MeetingBadge";

type MeetingRowsProps = {
  title: string;
  meetings: AgendaMeeting[];
  /** A meeting on another day than this instant's also shows its weekday. */
  listedAt: number;
};

export const MeetingRows = ({
  title,
  meetings,
  listedAt,
}: MeetingRowsProps): ReactElement | null => {
  const navigation = useNavigation();
  const alerts = useOpenAlerts().items?.map(({ alert }) => alert) ?? [];
  if (meetings.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {meetings.map((meeting) => (
          <Row
            key={meeting.id}
            leading={<Avatar name={meeting.counterpartName} />}
            title={getMeetingTitle(meeting)}
            subtitle={joinDetails(
              formatGuests(meeting.counterpartName, meeting.guestCount),
              meeting.company,
            )}
            trailing={
              <>
                <AppText variant="caption">{formatStart(meeting, listedAt)}</AppText>
                <MeetingBadge meeting={meeting} alerts={alerts} />
              </>
            }
            onPress={() => navigation.navigate("Brief", { interactionId: meeting.id })}
          />
        ))}
      </RowGroup>
    </>
  );
};
