import { feedbackTextSchema } from "@ringnote/domains/capture/memberInput";
import { idSchema, instantSchema } from "@ringnote/domains/shared/fields";
import { getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import { Mutex } from "async-mutex";
import { doc } from "firebase/firestore";
import { object, type InferType } from "yup";
import type { MemberContext } from "../runtime/memberContext";
import { loadStoredCollection, toCollectionFormat } from "../storage/storedCollection";
import { commitTransaction } from "./commitTransaction";

/** `workspaces/{workspaceId}/feedback/{id}`. */
const feedbackSchema = object({
  id: idSchema,
  memberId: idSchema,
  text: feedbackTextSchema,
  createdAt: instantSchema,
});
type Feedback = InferType<typeof feedbackSchema>;

const FEEDBACK_FORMAT = toCollectionFormat<Feedback>({ version: 1, schema: feedbackSchema });

export type FeedbackQueue = {
  add: (text: string) => Promise<void>;
  flush: () => Promise<void>;
  clear: () => Promise<void>;
};

export const loadFeedbackQueue = async (context: MemberContext): Promise<FeedbackQueue> => {
  const { firebase, createUuid, getTime } = context.adapters;
  const { member } = context.getMembership();
  const path = getWorkspaceCollectionPath(member.workspaceId, "feedback");
  const mutex = new Mutex();
  const keyPrefix = context.getKey("feedback/");
  const queue = await loadStoredCollection(context.storage, keyPrefix, FEEDBACK_FORMAT);

  const sendFeedback = async (feedback: Feedback): Promise<void> => {
    const reference = doc(firebase.firestore, path, feedback.id);
    await commitTransaction(context, async (transaction) => {
      // Feedback is create-only, so the rules would refuse a replay.
      if (!(await transaction.get(reference)).exists()) transaction.set(reference, feedback);
    });
    await queue.update(feedback.id, () => null);
  };

  return {
    add: async (text) => {
      const fields = { id: createUuid(), memberId: member.id, text, createdAt: getTime() };
      const feedback = await feedbackSchema.validate(fields);
      await queue.update(feedback.id, () => feedback);
    },
    flush: () =>
      mutex.runExclusive(async () => {
        for (const feedback of queue.getAll()) await sendFeedback(feedback);
      }),
    clear: queue.clear,
  };
};
