import { isFromPhone } from "@ringnote/domains/crmSync/syncRules";
import {
  DUE_IMMEDIATELY,
  SERVER_FIELD_DEFAULTS,
  type Interaction,
} from "@ringnote/domains/interactions/interaction";
import { mayLeavePhone, type Entry } from "./entry";

/** `revision` is that of the document after the write, or null when there is no document. */
export type WritePlan = { revision: number | null } & (
  | { operation: "create"; data: Interaction }
  | { operation: "update"; data: Partial<Interaction> }
  | { operation: "delete" | "none" }
);

const planCreation = (interaction: Interaction): WritePlan =>
  isFromPhone(interaction) && mayLeavePhone(interaction)
    ? {
        operation: "create",
        revision: 1,
        data: {
          ...interaction,
          ...SERVER_FIELD_DEFAULTS,
          syncState: "pending",
          revision: 1,
          nextAttemptAt: DUE_IMMEDIATELY,
        },
      }
    : { operation: "none", revision: null };

const belongsOnlyOnPhone = (interaction: Interaction, document: Interaction): boolean =>
  interaction.isDeleted ||
  (interaction.matchState !== "matched" && document.matchState === "unmatched");

/**
 * Returns the write that brings `document` in line with `entry`. It is idempotent: a replay after
 * a lost acknowledgement finds the document, and patches only the fields that the member edited.
 */
export const planWrite = (entry: Entry, document: Interaction | null): WritePlan => {
  const { interaction, pendingWrite } = entry;
  if (!document) return planCreation(interaction);
  if (isFromPhone(interaction) && belongsOnlyOnPhone(interaction, document)) {
    return { operation: "delete", revision: null };
  }
  if (!pendingWrite || Object.keys(pendingWrite.changes).length === 0) {
    return { operation: "none", revision: document.revision };
  }

  const revision = document.revision + 1;
  const { updatedAt } = interaction;
  const data = { ...pendingWrite.changes, revision, nextAttemptAt: DUE_IMMEDIATELY, updatedAt };
  return { operation: "update", revision, data };
};
