import type { Member } from "../accounts/member";
import type { Interaction } from "../interactions/interaction";
import { getEndedAt } from "../interactions/getEndedAt";
import { getLocalDate } from "../shared/localTime";
import { getFollowUpKey, type Activity, type ActivityChange, type ActivityPlan } from "./activity";
import {
  getCallDisposition,
  getCancelledSubject,
  getFollowUpSubject,
  getSubject,
} from "./activityText";
import { belongsInCrm, isAttended } from "./syncRules";

/** An interaction and its member, who is null after leaving the workspace. */
export type Contribution = { interaction: Interaction; member: Member | null };

type Relations = Pick<Activity, "recordIds" | "relatedToId">;

/** Salesforce ids begin with a fixed prefix per object. */
const isContactId = (recordId: string): boolean => recordId.startsWith("003");

const isOriginator = ({ meeting, direction }: Interaction): boolean =>
  meeting ? meeting.isOrganizer : direction === "outbound";

/** The organizer or sender first. The order does not depend on whose change is being written. */
const compareContributions = (first: Contribution, second: Contribution): number =>
  Number(isOriginator(second.interaction)) - Number(isOriginator(first.interaction)) ||
  first.interaction.capturedAt - second.interaction.capturedAt ||
  first.interaction.id.localeCompare(second.interaction.id);

const isContributing = ({ interaction, member }: Contribution): boolean =>
  belongsInCrm(interaction) &&
  interaction.startedAt >= (member?.captureAfter ?? 0) &&
  (Boolean(member?.crmUserId) || interaction.crmActivityId !== null);

/** A member's own choice wins over a match, and contacts win over a lead. */
const getRelations = (first: Interaction, interactions: Interaction[]): Relations => {
  const primary =
    interactions.find(({ chosenOpportunityId }) => chosenOpportunityId) ??
    interactions.find(({ chosenRecordId }) => chosenRecordId) ??
    interactions.find(({ matchedRecordType }) => matchedRecordType === "contact") ??
    first;
  const primaryIds = primary.matchedRecordId ? [primary.matchedRecordId] : [];
  if (primary.matchedRecordType === "lead") return { recordIds: primaryIds, relatedToId: null };

  const contactIds = interactions.flatMap(({ recordIds }) => recordIds).filter(isContactId);
  return {
    recordIds: [...new Set([...primaryIds, ...contactIds])],
    relatedToId: primary.opportunityId ?? primary.accountId,
  };
};

/** Names the authors when several members wrote a summary. */
const joinSummaries = (contributions: Contribution[]): string[] => {
  const authored = contributions.filter(({ interaction }) => interaction.summary);
  return authored.map(({ interaction, member }) =>
    authored.length > 1 && member
      ? `${member.displayName}: ${interaction.summary}`
      : String(interaction.summary),
  );
};

const buildActivity = (contributions: Contribution[]): Activity | null => {
  const attending = contributions.filter(({ interaction }) => isAttended(interaction));
  const sources = attending.length > 0 ? attending : contributions;
  const ordered = [...sources].sort(compareContributions);
  const owner = ordered.find(({ member }) => member?.crmUserId) ?? ordered[0];
  if (!owner) return null;

  const interactions = ordered.map(({ interaction }) => interaction);
  const paragraphs = joinSummaries([...contributions].sort(compareContributions));
  const emailText = interactions.find(({ email }) => email?.text)?.email?.text;
  const base = {
    ...getRelations(owner.interaction, interactions),
    subject: getSubject(owner.interaction),
    description: [...paragraphs, ...(emailText ? [emailText] : [])].join("\n\n") || null,
    ownerCrmUserId: owner.member?.crmUserId ?? null,
  };

  const { kind, startedAt, direction, durationSec } = owner.interaction;
  if (kind === "meeting") {
    // Calendars are polled separately, so the most recently changed copy is the current one.
    const latest = sources
      .map(({ interaction }) => interaction)
      .reduce((newest, copy) => (copy.updatedAt > newest.updatedAt ? copy : newest));
    const subject = getSubject(latest);
    return {
      ...base,
      kind,
      subject: attending.length > 0 ? subject : getCancelledSubject(subject),
      location: latest.meeting?.location ?? null,
      startAt: latest.startedAt,
      endAt: getEndedAt(latest),
      allDay: latest.meeting?.allDay ?? null,
    };
  }

  const date = getLocalDate(startedAt, owner.member?.timezone ?? "UTC");
  if (kind !== "call") return { ...base, kind, date };
  const disposition = getCallDisposition(owner.interaction);
  return { ...base, kind, date, durationSec, disposition, isInbound: direction !== "outbound" };
};

const planFollowUp = (contribution: Contribution): ActivityChange[] => {
  const { interaction, member } = contribution;
  const { outcome, followUpDate, crmFollowUpId } = interaction;
  if (outcome === null && crmFollowUpId === null) return [];

  const change = { key: getFollowUpKey(interaction.id), kind: "followUp" } as const;
  if (outcome !== "follow_up" || !followUpDate || !isContributing(contribution)) {
    return [{ ...change, activity: null }];
  }
  const activity: Activity = {
    ...getRelations(interaction, [interaction]),
    kind: "followUp",
    subject: getFollowUpSubject(interaction),
    description: interaction.summary,
    ownerCrmUserId: member?.crmUserId ?? null,
    date: followUpDate,
  };
  return [{ ...change, activity }];
};

/**
 * Returns what the CRM must hold for `key`. `changed` are the interactions being synced, and
 * `unchanged` are the other members' interactions of the same email or meeting.
 */
export const planActivity = (
  key: string,
  changed: [Contribution, ...Contribution[]],
  unchanged: Contribution[],
): ActivityPlan => {
  const contributions = [...changed, ...unchanged];
  const activity = buildActivity(contributions.filter(isContributing));
  return {
    changes: [
      { key, kind: changed[0].interaction.kind, activity },
      ...changed.flatMap(planFollowUp),
    ],
    mayExist:
      activity === null ||
      contributions.some(({ interaction }) => interaction.crmActivityId || interaction.lastError),
  };
};
