import { getMemberCollection } from "@ringnote/functions/core/documents";
import { expect } from "vitest";
import { test } from "../../support/syncFixtures";

test("a member's unknown time zone stops neither their calls nor a teammate's", async ({
  server,
  team,
  sync,
}) => {
  await getMemberCollection(server.context)
    .doc(team.rep.id)
    .update({ timezone: "Europe/Atlantis" });

  await sync.store();
  await sync.log({ memberId: team.secondRep.id });

  expect(sync.listTasks()).toHaveLength(2);
});
