import { useNavigation } from "@react-navigation/native";
import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import { WINDOW_FUTURE_DAYS } from "@ringnote/domains/meetings/meetingTime";
import { addDaysToDate } from "@ringnote/domains/shared/localTime";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { EmptyState } from "../../components/EmptyState";
import { formatLongDate } from "./formatMeeting";
import { MeetingRows } from "./MeetingRows";

type DayAgendaProps = {
  /** Dates are `yyyy-MM-dd`. */
  date: string;
  today: string;
  meetings: AgendaMeeting[];
  onShowToday: () => void;
};

/** A day other than today. */
export const DayAgenda = ({ date, today, meetings, onShowToday }: DayAgendaProps): ReactElement => {
  const navigation = useNavigation();
  if (meetings.length > 0) {
    const listedAt = parseISO(date).getTime();
    return <MeetingRows title={formatLongDate(date)} meetings={meetings} listedAt={listedAt} />;
  }
  if (date < today) {
    return (
      <EmptyState
        icon="history"
        tone="neutral"
        title={t("briefing.empty.pastTitle")}
        message={t("briefing.empty.pastMessage")}
        action={{
          label: t("briefing.empty.showActivity"),
          onPress: () => navigation.navigate("Tabs", { screen: "Activity" }),
        }}
      />
    );
  }
  const state = date > addDaysToDate(today, WINDOW_FUTURE_DAYS) ? "distant" : "day";
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`briefing.empty.${state}Title`)}
      message={t(`briefing.empty.${state}Message`, {
        date: formatLongDate(date),
        dayCount: WINDOW_FUTURE_DAYS,
      })}
      action={{ label: t("briefing.empty.showToday"), onPress: onShowToday }}
    />
  );
};
