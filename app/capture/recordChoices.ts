import type { RecordReference } from "@ringnote/domains/crm/crmRecord";
import type { MemberContext } from "../runtime/memberContext";
import { createShapeListSchema } from "../storage/shapeSchema";
import { loadStoredState } from "../storage/storedState";

const MAX_CHOICE_COUNT = 1000;

type Choice = { phoneE164: string; record: RecordReference };

const CHOICES_FORMAT = {
  version: 1,
  schema: createShapeListSchema<Choice>({
    phoneE164: "string",
    record: { id: "string", type: "string", name: "string" },
  }),
};

/** The record that the member last chose for each number. */
export type RecordChoices = {
  get: (phoneE164: string) => RecordReference | null;
  /** Null forgets the choice. */
  set: (phoneE164: string, record: RecordReference | null) => Promise<void>;
  clear: () => Promise<void>;
};

export const loadRecordChoices = async (context: MemberContext): Promise<RecordChoices> => {
  const key = context.getKey("recordChoices");
  const choices = await loadStoredState(context.storage, key, CHOICES_FORMAT, []);

  return {
    get: (phoneE164) =>
      choices.get().find((choice) => choice.phoneE164 === phoneE164)?.record ?? null,
    set: (phoneE164, record) =>
      choices.update((current) =>
        [
          ...(record ? [{ phoneE164, record }] : []),
          ...current.filter((choice) => choice.phoneE164 !== phoneE164),
        ].slice(0, MAX_CHOICE_COUNT),
      ),
    clear: () => choices.update(() => []),
  };
};
