import { createInteraction } from "@ringnote/domains/interactions/interaction";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import { getActivityRow } from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";

/** More than one page. */
const INTERACTION_COUNT = 45;
const OLDEST_NAME = `Customer ${INTERACTION_COUNT}`;

test("scrolling loads the next page of Activity", async ({
  server: { context },
  team,
  phone,
  page,
}) => {
  const collection = getInteractionCollection(context, team.workspaceId);
  const batch = context.firestore.batch();
  for (let ordinal = 1; ordinal <= INTERACTION_COUNT; ordinal += 1) {
    const startedAt = context.getTime() - ordinal * HOUR_MS;
    const interaction = createInteraction(
      {
        id: crypto.randomUUID(),
        memberId: team.rep.id,
        kind: "call",
        source: "device",
        direction: "inbound",
        startedAt,
        counterpartName: `Customer ${ordinal}`,
        syncState: "ignored",
        nextAttemptAt: null,
      },
      startedAt,
    );
    batch.set(collection.doc(interaction.id), interaction);
  }
  await batch.commit();
  await phone.signIn(team.rep);
  await expect(page.getByText("Customer 1", { exact: true })).toBeVisible();

  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getActivityRow(page, OLDEST_NAME)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
