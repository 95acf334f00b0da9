import { getMeetingDates, selectNextMeetings } from "@ringnote/domains/briefings/agenda";
import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import { getBriefOperation } from "@ringnote/domains/briefings/operations";
import { syncNowOperation } from "@ringnote/domains/connections/operations";
import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { getDeviceDate } from "@ringnote/domains/shared/localTime";
import { useMemo, useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { Chip } from "../../components/Chip";
import { DetailScaffold } from "../../components/DetailScaffold";
import { TabHeader } from "../../components/TabHeader";
import { useConnections } from "../../hooks/useConnections";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useMembership } from "../../hooks/useSession";
import { AgendaBanner } from "./AgendaBanner";
import { AgendaPlaceholder, selectPlaceholder } from "./AgendaPlaceholder";
import { DayAgenda } from "./DayAgenda";
import { NextMeetings } from "./NextMeetings";
import { useAgenda } from "./useAgenda";
import { WeekStrip } from "./WeekStrip";

const COUNTDOWN_INTERVAL_MS = 20 * SECOND_MS;

const groupByDate = (meetings: AgendaMeeting[]): Record<string, AgendaMeeting[]> => {
  const meetingsByDate: Record<string, AgendaMeeting[]> = {};
  for (const meeting of meetings) {
    for (const date of getMeetingDates(meeting)) (meetingsByDate[date] ??= []).push(meeting);
  }
  return meetingsByDate;
};

export const BriefingScreen = (): ReactElement => {
  const { captureRule } = useMembership();
  const isOffline = useIsOffline();
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const today = getDeviceDate(now);
  const [otherDate, setOtherDate] = useState<string | null>(null);
  const selectedDate = otherDate ?? today;

  const connections = useConnections();
  const connection =
    connections && (connections.find(({ service }) => service === "calendar") ?? null);
  const syncNow = useOperationMutation(syncNowOperation, [getBriefOperation]);

  const storedMeetings = useAgenda(now);
  const meetings = useMemo(
    () => storedMeetings?.filter((meeting) => getEndedAt(meeting) > now),
    [storedMeetings, now],
  );
  const meetingsByDate = useMemo(() => groupByDate(meetings ?? []), [meetings]);

  const placeholder = selectPlaceholder({ meetings, connection, captureRule, isOffline });
  const isIntroduction =
    placeholder === "notConnected" || placeholder === "revoked" || placeholder === "loggingOff";
  const subtitle =
    meetings && !placeholder
      ? t("briefing.subtitle.count", { count: selectNextMeetings(meetings, now).length })
      : t("briefing.subtitle.introduction");
  const showToday = (): void => setOtherDate(null);

  return (
    <DetailScaffold
      header={
        <TabHeader
          title={t("briefing.title")}
          subtitle={subtitle}
          action={
            selectedDate !== today && <Chip label={t("briefing.today")} onPress={showToday} />
          }
        >
          {!isIntroduction && (
            <WeekStrip
              today={today}
              selectedDate={selectedDate}
              meetingsByDate={meetingsByDate}
              onSelectDate={(date) => setOtherDate(date === today ? null : date)}
            />
          )}
        </TabHeader>
      }
      onRefresh={() => syncNow.mutateAsync({})}
    >
      <AgendaBanner connection={connection} placeholder={placeholder} />
      {placeholder && <AgendaPlaceholder placeholder={placeholder} />}
      {!placeholder && selectedDate === today && (
        <NextMeetings meetings={meetings ?? []} now={now} />
      )}
      {!placeholder && selectedDate !== today && (
        <DayAgenda
          date={selectedDate}
          today={today}
          meetings={meetingsByDate[selectedDate] ?? []}
          onShowToday={showToday}
        />
      )}
    </DetailScaffold>
  );
};
