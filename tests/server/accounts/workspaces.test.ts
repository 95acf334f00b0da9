import { formatInviteCode } from "@ringnote/domains/accounts/inviteCode";
import {
  createWorkspaceOperation,
  getInviteCodeOperation,
  joinWorkspaceOperation,
  regenerateInviteCodeOperation,
  updateCaptureRuleOperation,
} from "@ringnote/domains/accounts/operations";
import { DEFAULT_CAPTURE_RULE } from "@ringnote/domains/capture/captureRule";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { readCaptureRule, readMember, readWorkspace } from "@ringnote/functions/core/documents";
import { describe, expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { test } from "../../support/serverFixtures";

const FOUNDER = { id: "founder", email: "dana@fernhill.example" };
const JOINER = { id: "joiner", email: "sam@fernhill.example" };
const PROFILE = { displayName: "Dana Whitfield", timezone: "Europe/London", region: "GB" } as const;
const NEW_WORKSPACE = {
  ...PROFILE,
  name: " Fernhill ",
  logCalls: true,
  logTexts: false,
  logEmails: false,
  logMeetings: true,
  importHistory: false,
  reviewBeforeCreate: true,
};

const createWorkspaceWithCode = async (server: TestServer) => {
  const { workspaceId } = await server.call(createWorkspaceOperation, FOUNDER, NEW_WORKSPACE);
  const { code } = await server.call(getInviteCodeOperation, FOUNDER, {});
  return { workspaceId, code };
};

const join = (server: TestServer, code: string) =>
  server.call(joinWorkspaceOperation, JOINER, { ...PROFILE, code });

const guessFiveTimes = async (server: TestServer) => {
  for (const digit of "23456") await join(server, digit.repeat(8)).catch(() => null);
};

describe("creating a workspace", () => {
  test("makes the creator its admin", async ({ server }) => {
    const { workspaceId } = await createWorkspaceWithCode(server);

    expect(await readMember(server.context, FOUNDER.id)).toMatchObject({
      workspaceId,
      role: "admin",
      ...PROFILE,
    });
  });

  test("stores the admin's answers", async ({ server }) => {
    const { workspaceId } = await createWorkspaceWithCode(server);

    expect(await readWorkspace(server.context, workspaceId)).toMatchObject({
      name: "Fernhill",
      importHistory: false,
    });
    expect(await readCaptureRule(server.context, workspaceId)).toEqual({
      ...DEFAULT_CAPTURE_RULE,
      logEmails: false,
      internalDomains: ["fernhill.example"],
    });
  });

  test("does not treat a free-mail domain as internal", async ({ server }) => {
    const founder = { ...FOUNDER, email: "dana@gmail.com" };

    const { workspaceId } = await server.call(createWorkspaceOperation, founder, NEW_WORKSPACE);

    expect((await readCaptureRule(server.context, workspaceId)).internalDomains).toEqual([]);
  });

  test("needs a verified email address", async ({ server }) => {
    const creation = server.call(
      createWorkspaceOperation,
      { ...FOUNDER, isEmailVerified: false },
      NEW_WORKSPACE,
    );

    await expect(creation).rejects.toMatchObject({ reason: "email_unverified" });
  });

  test("refuses an unknown time zone", async ({ server }) => {
    const creation = server.call(createWorkspaceOperation, FOUNDER, {
      ...NEW_WORKSPACE,
      timezone: "Mars/Olympus",
    });

    await expect(creation).rejects.toMatchObject({
      reason: "invalid_input",
      values: { field: "timezone" },
    });
  });

  test("refuses a second workspace for one user", async ({ server }) => {
    await createWorkspaceWithCode(server);

    await expect(createWorkspaceWithCode(server)).rejects.toMatchObject({
      reason: "already_member",
    });
  });
});

describe("joining a workspace", () => {
  test("accepts a code in lower case with a dash and spaces, and adds a rep", async ({
    server,
  }) => {
    const { workspaceId, code } = await createWorkspaceWithCode(server);

    await join(server, ` ${formatInviteCode(code).toLowerCase()} `);

    expect(await readMember(server.context, JOINER.id)).toMatchObject({ workspaceId, role: "rep" });
  });

  test("needs a verified email address", async ({ server }) => {
    const { code } = await createWorkspaceWithCode(server);

    const joining = server.call(
      joinWorkspaceOperation,
      { ...JOINER, isEmailVerified: false },
      { ...PROFILE, code },
    );

    await expect(joining).rejects.toMatchObject({ reason: "email_unverified" });
  });

  test("refuses a code that was replaced", async ({ server }) => {
    const { code } = await createWorkspaceWithCode(server);

    await server.call(regenerateInviteCodeOperation, FOUNDER, {});

    await expect(join(server, code)).rejects.toMatchObject({ reason: "invite_code_unknown" });
  });

  test("refuses even the right code after five wrong guesses", async ({ server }) => {
    const { code } = await createWorkspaceWithCode(server);

    await guessFiveTimes(server);

    await expect(join(server, code)).rejects.toMatchObject({
      reason: "rate_limited",
      values: { minutes: 15 },
    });
  });

  test("accepts the right code 15 minutes after the wrong guesses", async ({ server }) => {
    const { workspaceId, code } = await createWorkspaceWithCode(server);
    await guessFiveTimes(server);

    server.advanceTime(15 * MINUTE_MS);

    expect(await join(server, code)).toEqual({ workspaceId });
  });
});

test("an admin changes the capture rule", async ({ server }) => {
  const { workspaceId } = await createWorkspaceWithCode(server);
  const captureRule = {
    ...DEFAULT_CAPTURE_RULE,
    minCallSeconds: 30,
    hoursStart: "22:00",
    hoursEnd: "06:00",
  };

  await server.call(updateCaptureRuleOperation, FOUNDER, captureRule);

  expect(await readCaptureRule(server.context, workspaceId)).toEqual(captureRule);
});
