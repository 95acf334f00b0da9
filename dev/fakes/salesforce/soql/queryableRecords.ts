import { getWhoIds } from "../activities";
import { listLiveRecords, type OrgState, type StoredRecord } from "../orgState";
import type { ObjectType } from "../standardObjects";

const listRelations = (org: OrgState, activityType: "Task" | "Event"): StoredRecord[] =>
  listLiveRecords(org, activityType).flatMap((activity) =>
    getWhoIds(activity).map((whoId) => ({
      type: `${activityType}Relation` as const,
      fields: {
        Id: `${activity.fields.Id}:${whoId}`,
        [`${activityType}Id`]: activity.fields.Id,
        RelationId: whoId,
        IsParent: true,
      },
    })),
  );

/** Returns the records that a subquery reads. Relations are derived from each activity's people. */
export const listQueryableRecords = (org: OrgState, type: ObjectType): StoredRecord[] => {
  if (type === "TaskRelation") return listRelations(org, "Task");
  if (type === "EventRelation") return listRelations(org, "Event");
  return listLiveRecords(org, type);
};
