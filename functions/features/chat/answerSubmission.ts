import type { Member } from "@ringnote/domains/accounts/member";
import type { RecordFormValues } from "@ringnote/domains/chat/personText";
import { newRecordSchema } from "@ringnote/domains/crm/newRecord";
import { preferExactMatches } from "@ringnote/domains/shared/searchText";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ModalView } from "@slack/types";
import type { ServerContext } from "../../core/context";
import { createCrmRecord } from "../crmRecords/createCrmRecord";
import { searchAccounts } from "../crmRecords/searchCrmRecords";
import { readRecipient } from "./answerCommand";
import type { SubmissionTask } from "./chatDocuments";
import { buildRecordLine } from "./messages/format";
import { buildCreatedView, buildRecordForm } from "./messages/recordForm";

/** Returns the one account that a contact's `company` names, or null when it is blank. */
const findAccountId = async (
  context: ServerContext,
  member: Member,
  { type, company }: RecordFormValues,
): Promise<string | null> => {
  if (type === "lead" || company === "") return null;
  const accounts = await searchAccounts(context, member, company);
  const [account, ...others] = preferExactMatches(accounts, company, ({ name }) => name);
  if (!account) throw new OperationError("account_not_found");
  if (others.length > 0) {
    const names = [account, ...others].map(({ name }) => name).join(", ");
    throw new OperationError("account_ambiguous", { message: names });
  }
  return account.id;
};

/** Creates the record of a submitted form, and returns the view that follows the form. */
export const answerSubmission = async (
  context: ServerContext,
  member: Member,
  { viewId, values, allowDuplicate }: SubmissionTask,
): Promise<ModalView> => {
  const accountId = await findAccountId(context, member, values);
  const result = await createCrmRecord(context, member, {
    // A view keeps its id through updates, so one form creates at most one record.
    requestId: deriveId("chatForm", viewId),
    record: newRecordSchema.validateSync({ ...values, accountId }),
    allowDuplicate,
  });
  const recipient = await readRecipient(context, member);
  return result.status === "created"
    ? buildCreatedView(values, buildRecordLine(result.record, recipient))
    : buildRecordForm(values, {
        duplicates: result.records.map((record) => buildRecordLine(record, recipient)),
      });
};
