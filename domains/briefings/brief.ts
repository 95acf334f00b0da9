import type { Alert } from "../alerts/alert";
import type { CrmRecord } from "../crm/crmRecord";
import type { OpportunitySnapshot } from "../crm/opportunity";
import type { HistoryEntry } from "../crm/recordDetail";
import type { MeetingDetails } from "../interactions/details";
import type { Interaction } from "../interactions/interaction";

/** What a list shows of a meeting. It is small, because the phone keeps it for offline use. */
export type AgendaMeeting = Pick<
  Interaction,
  | "id"
  | "subject"
  | "startedAt"
  | "durationSec"
  | "matchState"
  | "matchedRecordType"
  | "recordIds"
  | "opportunityId"
> &
  Pick<MeetingDetails, "allDay" | "location" | "joinUrl"> & {
    counterpartName: string;
    company: string | null;
    guestCount: number;
    isCancelled: boolean;
  };

export type BriefAttendee = {
  email: string | null;
  name: string;
  /** Null when no record that the member may read has the address. */
  recordId: string | null;
  /** Loaded for the first records of a large meeting only. */
  record: CrmRecord | null;
  lastInteraction: Pick<HistoryEntry, "kind" | "direction" | "occurredAt"> | null;
};

export type Brief = {
  meeting: AgendaMeeting;
  attendees: BriefAttendee[];
  /** The latest interactions with any attendee, newest first. */
  history: HistoryEntry[];
  /** False when Salesforce could not be asked for its own Tasks and Events. */
  isHistoryComplete: boolean;
  /** Open opportunities, the meeting's own first. */
  opportunities: OpportunitySnapshot[];
  /** Newest first. */
  alerts: Alert[];
};

export const toAgendaMeeting = (interaction: Interaction): AgendaMeeting => ({
  id: interaction.id,
  subject: interaction.subject,
  startedAt: interaction.startedAt,
  durationSec: interaction.durationSec,
  matchState: interaction.matchState,
  matchedRecordType: interaction.matchedRecordType,
  recordIds: interaction.recordIds,
  opportunityId: interaction.opportunityId,
  allDay: interaction.meeting?.allDay ?? null,
  location: interaction.meeting?.location ?? null,
  joinUrl: interaction.meeting?.joinUrl ?? null,
  counterpartName:
    interaction.matchedRecordName ??
    interaction.counterpartName ??
    interaction.counterpartEmail ??
    "",
  company: interaction.matchedCompany,
  guestCount: interaction.participants.length,
  isCancelled: interaction.meeting?.status !== "confirmed",
});
