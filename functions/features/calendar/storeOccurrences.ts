import { isDeepStrictEqual } from "node:util";
import { UNRESOLVED_MATCH } from "@ringnote/domains/crm/counterpartMatch";
import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import { createInteraction, type Interaction } from "@ringnote/domains/interactions/interaction";
import {
  classifyMeeting,
  type MeetingClassification,
} from "@ringnote/domains/meetings/classifyMeeting";
import {
  createMeetingContent,
  getStoredMatch,
  type MeetingSources,
} from "@ringnote/domains/meetings/meetingContent";
import { getCalendarId, getMeetingSharedKey } from "@ringnote/domains/meetings/meetingIds";
import {
  involvesCrm,
  removeMeeting,
  reviseMeeting,
} from "@ringnote/domains/meetings/meetingRevision";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection, getMemberCollection } from "../../core/documents";
import type { CaptureSettings } from "../connections/syncRun";
import type { CalendarRun } from "./calendarCursor";
import { matchMeetings } from "./matchMeetings";
import type { Occurrence } from "./readOccurrences";

type ClassifiedOccurrence = MeetingClassification & { id: string };

const classifyOccurrences = (
  { connection }: CalendarRun,
  { member, captureRule, exclusions }: CaptureSettings,
  occurrences: Occurrence[],
): ClassifiedOccurrence[] => {
  const ownAddresses = [member.email, connection.accountEmail].map((email) => email.toLowerCase());
  const rules = { ownAddresses, internalDomains: captureRule.internalDomains, exclusions };
  return occurrences.map(({ interactionId, meeting }) => ({
    id: interactionId,
    ...classifyMeeting(meeting, rules),
  }));
};

/** Returns the new interaction, or null when the capture settings rule the meeting out. */
const createMeeting = (
  { connection }: CalendarRun,
  { member, workspace, captureRule }: CaptureSettings,
  sources: MeetingSources & { id: string },
  now: number,
): Interaction | null => {
  const content = createMeetingContent(sources);
  const isImported = getEndedAt(content) < connection.connectedAt;
  if (!captureRule.logMeetings || content.startedAt < member.captureAfter) return null;
  if (isImported && !workspace.importHistory) return null;

  const interaction = createInteraction(
    {
      ...content,
      id: sources.id,
      memberId: member.id,
      kind: "meeting",
      source: "calendar",
      sharedKey: getMeetingSharedKey(workspace.id, sources.meeting),
      isImported,
      teamVisible: content.matchState === "matched",
    },
    now,
  );
  if (!involvesCrm(interaction)) return { ...interaction, nextAttemptAt: null };
  // An import queues behind what members save by hand.
  return connection.importedCount === null ? interaction : { ...interaction, nextAttemptAt: now };
};

const updateMeeting = (stored: Interaction, sources: MeetingSources, now: number): Interaction => {
  const content = createMeetingContent(sources);
  const isUnchanged = stored.isDeleted || isDeepStrictEqual(stored, { ...stored, ...content });
  return isUnchanged ? stored : reviseMeeting(stored, content, now);
};

/** Writes the interactions of `occurrences`. Returns the ids of those that are confirmed. */
export const storeOccurrences = async (
  context: ServerContext,
  run: CalendarRun,
  occurrences: Occurrence[],
): Promise<Set<string>> => {
  const settings = await run.readCaptureSettings();
  const classified = classifyOccurrences(run, settings, occurrences);
  const attended = classified.filter((item) => item.type === "attended");
  const matches = await matchMeetings(context, settings.member, attended);
  const interactions = getInteractionCollection(context, run.workspaceId);
  const calendarId = getCalendarId(run.connection);

  return context.firestore.runTransaction(async (transaction) => {
    const confirmedIds = new Set<string>();
    // Read again, because "Delete my data" or a removal may have begun during the poll.
    const memberReference = getMemberCollection(context).doc(run.connection.memberId);
    const member = (await transaction.get(memberReference)).data();
    if (member?.workspaceId !== run.workspaceId) return confirmedIds;
    const now = context.getTime();

    /** Returns `stored` itself when nothing changes, and null when no document must exist. */
    const getNextState = (
      item: ClassifiedOccurrence,
      stored: Interaction | null,
    ): Interaction | null => {
      if (item.type !== "attended") return stored && removeMeeting(stored, item.type, now);
      const match = matches.get(item.id) ?? (stored ? getStoredMatch(stored) : UNRESOLVED_MATCH);
      const sources = { ...item, match, calendarId, timezone: member.timezone };
      return stored
        ? updateMeeting(stored, sources, now)
        : createMeeting(run, { ...settings, member }, sources, now);
    };

    const snapshots = await transaction.getAll(...classified.map(({ id }) => interactions.doc(id)));
    classified.forEach((item, index) => {
      const stored = snapshots[index]?.data() ?? null;
      const next = getNextState(item, stored);
      if (next?.meeting?.status === "confirmed") confirmedIds.add(item.id);
      if (next === stored) return;
      if (next) transaction.set(interactions.doc(item.id), next);
      else transaction.delete(interactions.doc(item.id));
    });
    return confirmedIds;
  });
};
