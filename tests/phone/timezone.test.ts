import { getMemberPath } from "@ringnote/domains/shared/paths";
import { expect, vi } from "vitest";
import { test } from "./phoneFixtures";

test("a time zone that the phone does not know is replaced by the phone's own", async ({
  server,
  team,
  phone,
}) => {
  await server.context.firestore
    .doc(getMemberPath(team.rep.id))
    .update({ timezone: "Europe/Newly_Named", displayName: "Changed" });

  const getMember = () => phone.runtime.session.getState().membership?.member;
  await vi.waitUntil(() => getMember()?.displayName === "Changed", { timeout: 30_000 });

  expect(getMember()?.timezone).toBe(phone.device.adapters.getDeviceTimezone());
});
