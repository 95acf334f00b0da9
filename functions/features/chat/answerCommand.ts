import { canViewTeam, type Member } from "@ringnote/domains/accounts/member";
import {
  isOnAgenda,
  selectFeaturedMeeting,
  selectNextMeetings,
} from "@ringnote/domains/briefings/agenda";
import { toAgendaMeeting } from "@ringnote/domains/briefings/brief";
import type { QueryCommand, ReportCommand } from "@ringnote/domains/chat/command";
import { getRecordName } from "@ringnote/domains/crm/crmRecord";
import { preferExactMatches } from "@ringnote/domains/shared/searchText";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection, readDocuments, readWorkspace } from "../../core/documents";
import type { SlackMessage } from "../../providers/slack/blocks";
import { readBrief } from "../briefings/readBrief";
import { readCompetitorReport } from "../competitors/readCompetitorReport";
import { readRecordDetail } from "../crmRecords/readRecordDetail";
import { searchCrmRecords } from "../crmRecords/searchCrmRecords";
import { readReport } from "../reports/readReport";
import {
  buildMeetingBrief,
  buildRecordBrief,
  buildSearchResults,
  NO_MEETING_MESSAGE,
} from "./messages/briefMessages";
import type { Recipient } from "./messages/format";
import { buildCompetitorMessage, buildReportMessage } from "./messages/reportMessages";

export const readRecipient = async (context: ServerContext, member: Member): Promise<Recipient> => {
  const { crmInstanceUrl } = await readWorkspace(context, member.workspaceId);
  return { member, crmInstanceUrl, now: context.getTime() };
};

const answerMeetingBrief = async (
  context: ServerContext,
  member: Member,
): Promise<SlackMessage> => {
  const now = context.getTime();
  const interactions = await readDocuments(
    getInteractionCollection(context, member.workspaceId)
      .where("memberId", "==", member.id)
      .where("kind", "==", "meeting")
      .where("startedAt", ">", now - DAY_MS)
      .where("startedAt", "<", now + DAY_MS)
      .orderBy("startedAt"),
  );
  const meetings = interactions.filter(isOnAgenda).map(toAgendaMeeting);
  const meeting = selectFeaturedMeeting(selectNextMeetings(meetings, now));
  if (!meeting) return NO_MEETING_MESSAGE;
  return buildMeetingBrief(
    await readBrief(context, member, meeting.id),
    await readRecipient(context, member),
  );
};

const answerRecordBrief = async (
  context: ServerContext,
  member: Member,
  recordId: string,
): Promise<SlackMessage> =>
  buildRecordBrief(
    await readRecordDetail(context, member, recordId),
    await readRecipient(context, member),
  );

/** One result, or one whose whole name is `searchText`, needs no choice. */
const answerSearch = async (
  context: ServerContext,
  member: Member,
  searchText: string,
): Promise<SlackMessage> => {
  const records = await searchCrmRecords(context, member, searchText);
  const [record, ...others] = preferExactMatches(records, searchText, getRecordName);
  return record && others.length === 0
    ? answerRecordBrief(context, member, record.id)
    : buildSearchResults(searchText, records);
};

const answerReport = async (
  context: ServerContext,
  member: Member,
  command: ReportCommand,
): Promise<SlackMessage> => {
  const isTeamReport = canViewTeam(member) && command.audience !== "self";
  const scope = { periodDays: command.periodDays, memberId: isTeamReport ? null : member.id };
  const options = { command, isTeamReport, recipientId: member.id };
  return command.name === "report"
    ? buildReportMessage(await readReport(context, member, scope), options)
    : buildCompetitorMessage(await readCompetitorReport(context, member, scope), options);
};

/** Answers `command` through the functions that serve the app, within what `member` may read. */
export const answerCommand = (
  context: ServerContext,
  member: Member,
  command: QueryCommand,
): Promise<SlackMessage> => {
  switch (command.name) {
    case "brief":
      return command.searchText
        ? answerSearch(context, member, command.searchText)
        : answerMeetingBrief(context, member);
    case "record":
      return answerRecordBrief(context, member, command.recordId);
    case "report":
    case "competitors":
      return answerReport(context, member, command);
  }
};
