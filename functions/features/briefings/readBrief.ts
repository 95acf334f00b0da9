import { canViewDataOf, type Member } from "@ringnote/domains/accounts/member";
import type { Alert } from "@ringnote/domains/alerts/alert";
import { removeSharedAlerts } from "@ringnote/domains/alerts/sharedAlerts";
import { isBriefAlert, RECENT_ALERT_AGE_MS } from "@ringnote/domains/briefings/agenda";
import type { Brief } from "@ringnote/domains/briefings/brief";
import { buildBrief, MAX_HISTORY_COUNT } from "@ringnote/domains/briefings/buildBrief";
import type { RecordDetail } from "@ringnote/domains/crm/recordDetail";
import { OperationError } from "@ringnote/domains/shared/operation";
import { MAX_FILTER_VALUE_COUNT } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import {
  getAlertCollection,
  getInteractionCollection,
  readDocument,
  readDocuments,
} from "../../core/documents";
import { readCheckedDetails } from "../crmRecords/readRecordDetail";

/** Bounds the reads of one brief. Further attendees are listed by name. */
const MAX_RECORD_COUNT = 10;

/** Returns the alerts about the records and their opportunities that `member` may read. */
const readAlerts = async (
  context: ServerContext,
  member: Member,
  details: RecordDetail[],
): Promise<Alert[]> => {
  if (details.length === 0) return [];
  const now = context.getTime();
  const alerts = getAlertCollection(context, member.workspaceId);
  const recordIds = details.map(({ record }) => record.id);
  const opportunityIds = [
    ...new Set(details.flatMap(({ opportunities }) => opportunities.map(({ id }) => id))),
  ].slice(0, MAX_FILTER_VALUE_COUNT);

  const results = await Promise.all([
    readDocuments(
      alerts.where("recordId", "in", recordIds).where("createdAt", ">", now - RECENT_ALERT_AGE_MS),
    ),
    opportunityIds.length === 0
      ? []
      : readDocuments(
          alerts
            .where("opportunityId", "in", opportunityIds)
            .where("kind", "==", "opportunity_at_risk"),
        ),
  ]);
  const readable = results.flat().filter((alert) => canViewDataOf(member, alert.memberId));
  return removeSharedAlerts(readable, member.id).filter((alert) => isBriefAlert(alert, now));
};

/** Returns the brief of one of the member's own meetings, within what the member may read. */
export const readBrief = async (
  context: ServerContext,
  member: Member,
  interactionId: string,
): Promise<Brief> => {
  const interaction = await readDocument(
    getInteractionCollection(context, member.workspaceId).doc(interactionId),
  );
  const status = interaction?.meeting?.status;
  const isReadable = interaction?.memberId === member.id && !interaction.isDeleted;
  if (!isReadable || !status || status === "withdrawn")
    throw new OperationError("meeting_not_found");

  const recordIds = interaction.recordIds.slice(0, MAX_RECORD_COUNT);
  // One more than is shown, because a meeting that has begun is in its own history.
  const results = await readCheckedDetails(context, member, recordIds, MAX_HISTORY_COUNT + 1);
  const details = results.filter(({ canRead }) => canRead).map(({ detail }) => detail);
  const brief = buildBrief(interaction, details, await readAlerts(context, member, details));
  // A record whose access check could not run is left out, and its history with it.
  return results.some(({ canRead }) => canRead === null)
    ? { ...brief, isHistoryComplete: false }
    : brief;
};
