import type { Crm } from "@ringnote/dev/seed/connectSalesforce";
import type { Team } from "@ringnote/dev/seed/createTeam";
import { CUSTOMERS, type CustomerKey } from "@ringnote/dev/seed/customerData";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { getMentionCollection } from "@ringnote/functions/features/signals/mentionStore";
import { expect, type BrowserServer } from "../support/browserFixtures";
import { storeMessage, type MessageFields } from "../support/storeMessage";

const MESSAGES: [ageInDays: number, CustomerKey, string, MessageFields?][] = [
  [0, "tomas", "Brightpath includes onboarding in its price. Do you?"],
  [2, "mei", "Finance asked us to trial Brightpath before we renew."],
  [3, "amara", "They left Brightpath over support.", { kind: "call" }],
  [5, "siobhan", "Brightpath quoted 15% less for the same seats."],
  [8, "priya", "Does Brightpath export to our warehouse too?"],
  [10, "henrik", "Our field teams still use BP Suite."],
  [12, "mei", "Brightpath offered a free migration."],
  [16, "elias", "The board asked why not Brightpath."],
  [23, "priya", "We have a Brightpath demo next week."],
  [41, "mei", "Brightpath called us again."],
  [4, "priya", "Unlike Brightpath, we include onboarding.", { direction: "outbound" }],
  [1, "tomas", "Corvane is also on our shortlist."],
  [6, "rafael", "Corvane has a driver app."],
  [19, "tomas", "Corvane sent their pricing."],
  [35, "tomas", "We tried Corvane last year."],
  [9, "grace", "Dealwright gives schools a discount."],
  [7, "claire", "Quotaline pitched us this week."],
];

/** Stores messages that name competitors, and waits until each is counted. */
export const seedMentions = async (server: BrowserServer, team: Team, crm: Crm) => {
  for (const [ageInDays, customer, text, fields] of MESSAGES) {
    const { owner, account } = CUSTOMERS[customer];
    await storeMessage(server.context, team[owner], text, {
      customer,
      isImported: true,
      accountId: crm.accountIds[account!],
      startedAt: Date.now() - ageInDays * DAY_MS,
      ...fields,
    });
  }
  const mentions = getMentionCollection(server.context, team.workspaceId);
  await expect
    .poll(async () => (await mentions.get()).size, { timeout: 120_000 })
    .toBeGreaterThanOrEqual(MESSAGES.length);
};
