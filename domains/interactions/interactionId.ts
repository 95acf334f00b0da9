import { v5 as createUuidV5 } from "uuid";
import type { Interaction } from "./interaction";

/** Part of the stored format: another namespace would log every activity a second time. */
const UUID_NAMESPACE = "5b1f0c7e-3d52-4a86-9c41-7e0a2d6b8f13";

/** Returns the UUIDv5 of `parts`, so that a rescan, reinstall or reconnect yields the same id. */
export const deriveId = (...parts: (string | number)[]): string =>
  createUuidV5(JSON.stringify(parts), UUID_NAMESPACE);

/** Returns the CRM external key of the activity that `interaction` contributes to. */
export const getActivityKey = (interaction: Pick<Interaction, "id" | "sharedKey">): string =>
  interaction.sharedKey ?? interaction.id;
