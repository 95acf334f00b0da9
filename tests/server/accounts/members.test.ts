import {
  deleteAccountOperation,
  deleteMyDataOperation,
  getInviteCodeOperation,
  removeMemberOperation,
  setMemberRoleOperation,
} from "@ringnote/domains/accounts/operations";
import { readMember, readMembers } from "@ringnote/functions/core/documents";
import { describe, expect } from "vitest";
import { test } from "../../support/serverFixtures";

test("a new role applies to the member's next operation", async ({ server, team }) => {
  await server.call(setMemberRoleOperation, team.admin, { memberId: team.rep.id, role: "admin" });

  expect(await server.call(getInviteCodeOperation, team.rep, {})).toHaveProperty("code");
});

describe("the last admin", () => {
  const LAST_ADMIN = { reason: "last_admin" };

  test("cannot be demoted", async ({ server, team: { admin } }) => {
    const demotion = server.call(setMemberRoleOperation, admin, {
      memberId: admin.id,
      role: "manager",
    });

    await expect(demotion).rejects.toMatchObject(LAST_ADMIN);
  });

  test("cannot be removed", async ({ server, team: { admin } }) => {
    await expect(
      server.call(removeMemberOperation, admin, { memberId: admin.id }),
    ).rejects.toMatchObject(LAST_ADMIN);
  });

  test("cannot delete their account while other members remain", async ({ server, team }) => {
    await expect(server.call(deleteAccountOperation, team.admin, {})).rejects.toMatchObject(
      LAST_ADMIN,
    );
  });

  test("can step down after promoting another member", async ({
    server,
    team: { admin, manager },
  }) => {
    await server.call(setMemberRoleOperation, admin, { memberId: manager.id, role: "admin" });

    await server.call(setMemberRoleOperation, admin, { memberId: admin.id, role: "rep" });

    expect(await readMember(server.context, admin.id)).toMatchObject({ role: "rep" });
  });

  test("remains when two admins demote each other at once", async ({ server, team }) => {
    const { admin, manager, workspaceId } = team;
    await server.call(setMemberRoleOperation, admin, { memberId: manager.id, role: "admin" });

    await Promise.allSettled([
      server.call(setMemberRoleOperation, admin, { memberId: manager.id, role: "rep" }),
      server.call(setMemberRoleOperation, manager, { memberId: admin.id, role: "rep" }),
    ]);

    const members = await readMembers(server.context, workspaceId);
    expect(members.filter(({ role }) => role === "admin")).toHaveLength(1);
  });
});

describe("removing a member", () => {
  test("ends their access at once", async ({ server, team }) => {
    await server.call(removeMemberOperation, team.admin, { memberId: team.rep.id });

    await expect(server.call(deleteMyDataOperation, team.rep, {})).rejects.toMatchObject({
      reason: "forbidden",
    });
  });

  test("replaces the invite code that they know", async ({ server, team }) => {
    const oldInvite = await server.call(getInviteCodeOperation, team.admin, {});

    await server.call(removeMemberOperation, team.admin, { memberId: team.rep.id });

    expect(await server.call(getInviteCodeOperation, team.admin, {})).not.toEqual(oldInvite);
  });
});
