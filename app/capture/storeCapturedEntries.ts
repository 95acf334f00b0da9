import { findSameCall } from "@ringnote/domains/capture/findSameCall";
import type { Entry, EntryStore } from "../outbox/entry";

const isManualWithoutRow = ({ interaction, deviceRow }: Entry): boolean =>
  interaction.source === "manual" && deviceRow === null;

/** Stores the entries of new rows. A row that the member has logged by hand is linked to that entry. */
export const storeCapturedEntries = async (
  entries: EntryStore,
  capturedEntries: Entry[],
): Promise<void> => {
  const unlinkedById = new Map(capturedEntries.map((entry) => [entry.interaction.id, entry]));

  for (const { interaction: manual } of entries.getAll().filter(isManualWithoutRow)) {
    const candidates = [...unlinkedById.values()].map(({ interaction }) => interaction);
    const sameCall = findSameCall(manual, candidates);
    const captured = sameCall && unlinkedById.get(sameCall.id);
    if (!captured) continue;
    await entries.update(
      manual.id,
      (entry) => entry && { ...entry, deviceRow: captured.deviceRow },
    );
    unlinkedById.delete(captured.interaction.id);
  }

  for (const [id, captured] of unlinkedById) await entries.update(id, (entry) => entry ?? captured);
};
