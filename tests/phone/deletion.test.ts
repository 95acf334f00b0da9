import { deleteMyDataOperation } from "@ringnote/domains/accounts/operations";
import { expect } from "vitest";
import { test } from "./phoneFixtures";

test("Delete my data on another phone removes this phone's stored briefs", async ({
  server,
  team,
  phone,
}) => {
  const getStoredText = () => [...phone.storage.values.values()].join();
  await phone.runtime.queryClient.fetchQuery({
    queryKey: ["getBrief"],
    queryFn: () => "Confidential summary",
    meta: { keepOffline: true },
  });
  await expect.poll(getStoredText).toContain("Confidential summary");
  await phone.kill();
  await server.call(deleteMyDataOperation, team.rep, {});

  await phone.launch(team.rep);

  await expect.poll(getStoredText, { timeout: 10_000 }).not.toContain("Confidential summary");
});
