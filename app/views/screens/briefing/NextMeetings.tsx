import { selectFeaturedMeeting, selectNextMeetings } from "@ringnote/domains/briefings/agenda";
import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import { syncNowOperation } from "@ringnote/domains/connections/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { EmptyState } from "../../components/EmptyState";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { FeaturedMeetingCard } from "./FeaturedMeetingCard";
import { MeetingRows } from "./MeetingRows";

const MAX_UPCOMING_COUNT = 3;

type NextMeetingsProps = { meetings: AgendaMeeting[]; now: number };

/** The next 24 hours. When they are free, the meetings after them. */
export const NextMeetings = ({ meetings, now }: NextMeetingsProps): ReactElement => {
  const syncNow = useOperationMutation(syncNowOperation);
  const nextMeetings = selectNextMeetings(meetings, now);
  const featuredMeeting = selectFeaturedMeeting(nextMeetings);

  if (featuredMeeting) {
    const laterMeetings = nextMeetings.filter((meeting) => meeting !== featuredMeeting);
    return (
      <>
        <FeaturedMeetingCard meeting={featuredMeeting} now={now} />
        <MeetingRows title={t("briefing.later")} meetings={laterMeetings} listedAt={now} />
      </>
    );
  }

  const checkCalendar = (): void =>
    syncNow.mutate(
      {},
      { onSuccess: () => showSnackbar(t("briefing.empty.refreshing")), onError: showErrorSnackbar },
    );
  return (
    <>
      <EmptyState
        icon="calendar-check-outline"
        title={t("briefing.empty.nextTitle")}
        message={t("briefing.empty.nextMessage")}
        action={{ label: t("briefing.empty.refresh"), onPress: checkCalendar }}
      />
      <MeetingRows
        title={t("briefing.comingUp")}
        meetings={meetings.slice(0, MAX_UPCOMING_COUNT)}
        listedAt={now}
      />
    </>
  );
};
