import { randomUUID } from "node:crypto";
import { CUSTOMERS, type CustomerKey } from "@ringnote/dev/seed/customerData";
import type { Member } from "@ringnote/domains/accounts/member";
import { createInteraction, type Interaction } from "@ringnote/domains/interactions/interaction";
import type { ServerContext } from "@ringnote/functions/core/context";
import { getInteractionCollection } from "@ringnote/functions/core/documents";

export type MessageFields = Partial<Interaction> & { customer?: CustomerKey };

/** Stores `text` as a matched and synced interaction: an inbound email, unless `kind` differs. */
export const storeMessage = async (
  context: ServerContext,
  member: Member,
  text: string,
  { customer = "priya", ...fields }: MessageFields = {},
): Promise<Interaction> => {
  const { name, company, account } = CUSTOMERS[customer];
  const isEmail = (fields.kind ?? "email") === "email";
  const interaction = createInteraction(
    {
      id: randomUUID(),
      memberId: member.id,
      kind: "email",
      source: isEmail ? "mailbox" : "device",
      direction: "inbound",
      startedAt: context.getTime(),
      ...(isEmail
        ? { subject: "Re: Next steps", email: { threadId: "1", providerMessageId: "1", text } }
        : { summary: text }),
      matchState: "matched",
      matchedRecordId: customer,
      matchedRecordType: "contact",
      matchedRecordName: name,
      matchedCompany: company,
      accountId: account,
      teamVisible: true,
      syncState: "synced",
      nextAttemptAt: null,
      ...fields,
    },
    context.getTime(),
  );
  await getInteractionCollection(context, member.workspaceId).doc(interaction.id).set(interaction);
  return interaction;
};
