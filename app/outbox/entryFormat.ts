import {
  createInteraction,
  type Interaction,
  type NewInteractionFields,
} from "@ringnote/domains/interactions/interaction";
import { truncateText } from "@ringnote/domains/shared/truncateText";
import { omitBy } from "es-toolkit/object/omitBy";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { createShapeSchema, type Shape } from "../storage/shapeSchema";
import type { CollectionFormat } from "../storage/storedCollection";
import { ENTRY_DEFAULTS, type Entry } from "./entry";

/** The phone keeps the start of an email for offline reading. */
const MAX_STORED_EMAIL_LENGTH = 2000;

/** An interaction without the fields that have their default value: about a third of its size. */
export type StoredInteraction = NewInteractionFields & Pick<Interaction, "capturedAt">;
type StoredEntry = Partial<Omit<Entry, "interaction">> & { interaction: StoredInteraction };

export const STORED_INTERACTION_SHAPE: Shape = {
  id: "string",
  memberId: "string",
  kind: "string",
  source: "string",
  direction: "string",
  startedAt: "number",
  capturedAt: "number",
};

const omitDefaults = <Value extends object>(value: Value, defaults: Value): Partial<Value> =>
  omitBy(value, (fieldValue, field) => isEqual(fieldValue, defaults[field as keyof Value]));

export const decodeInteraction = (stored: StoredInteraction): Interaction =>
  createInteraction(stored, stored.capturedAt);

export const encodeInteraction = (interaction: Interaction): StoredInteraction => {
  const { id, memberId, kind, source, direction, startedAt, capturedAt, email } = interaction;
  const requiredFields = { id, memberId, kind, source, direction, startedAt, capturedAt };
  const storedEmail = email?.text
    ? { ...email, text: truncateText(email.text, MAX_STORED_EMAIL_LENGTH) }
    : email;
  return {
    ...omitDefaults({ ...interaction, email: storedEmail }, decodeInteraction(requiredFields)),
    ...requiredFields,
  };
};

export const ENTRY_FORMAT: CollectionFormat<Entry, StoredEntry> = {
  version: 1,
  schema: createShapeSchema<StoredEntry>({ interaction: STORED_INTERACTION_SHAPE }),
  encode: ({ interaction, ...fields }) => ({
    ...omitDefaults(fields, ENTRY_DEFAULTS),
    interaction: encodeInteraction(interaction),
  }),
  decode: (stored) => ({
    ...ENTRY_DEFAULTS,
    ...stored,
    interaction: decodeInteraction(stored.interaction),
  }),
};
