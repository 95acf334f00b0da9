import { authorizeSlack, createSlackTeam } from "@ringnote/dev/seed/connectSlack";
import { createApplicant, createTeam } from "@ringnote/dev/seed/createTeam";
import {
  deleteAccountOperation,
  joinWorkspaceOperation,
  removeMemberOperation,
} from "@ringnote/domains/accounts/operations";
import {
  disconnectChatOperation,
  getChatStatusOperation,
  linkChatUserOperation,
  listChatUsersOperation,
} from "@ringnote/domains/chat/operations";
import { readMember } from "@ringnote/functions/core/documents";
import { readChatTeam } from "@ringnote/functions/features/chat/chatDocuments";
import { BOT_SCOPES } from "@ringnote/functions/providers/slack/slackOAuthProvider";
import { describe, expect } from "vitest";
import manifest from "../../../slack-manifest.json" with { type: "json" };
import { createChatDriver, test } from "./chatFixtures";

const UNLINKED_TEXT = "isn’t linked to Ringnote";

describe("installation", () => {
  test("connects the workspace", async ({ server, team, chat }) => {
    expect(await chat.isConnected()).toBe(true);
    expect(await server.call(getChatStatusOperation, team.admin, {})).toEqual({
      isConfigured: true,
      teamName: "Fernhill",
    });
  });

  test("requests the scopes of the app manifest", () => {
    expect(manifest.oauth_config.scopes.bot).toEqual(BOT_SCOPES);
  });

  test("is refused to a manager", async ({ server, team }) => {
    const installation = authorizeSlack(server, team.manager, createSlackTeam(server, team));

    await expect(installation).rejects.toMatchObject({ reason: "forbidden" });
  });

  test("of another workspace's Slack team is refused, and leaves its token valid", async ({
    server,
    chat,
  }) => {
    const otherTeam = await createTeam(server, { domain: "tessel.example" });

    await expect(authorizeSlack(server, otherTeam.admin, chat.slack)).rejects.toMatchObject({
      reason: "chat_team_taken",
    });
    expect(chat.slack.state.installation).not.toBeNull();
  });

  test("of a second Slack team is refused", async ({ server, team, chat: _chat }) => {
    const installation = authorizeSlack(server, team.admin, createSlackTeam(server, team, "Other"));

    await expect(installation).rejects.toMatchObject({ reason: "chat_different_team" });
  });
});

describe("disconnection", () => {
  test("revokes the token and removes the links", async ({ server, team, chat }) => {
    await server.call(disconnectChatOperation, team.admin, {});

    expect(await chat.isConnected()).toBe(false);
    expect(chat.slack.state.installation).toBeNull();
    expect(await chat.readChatUserId(team.rep)).toBeNull();
    expect(await chat.run("report")).toContain("isn’t connected to this Slack workspace");
  });

  test.for(["app_uninstalled", "tokens_revoked"])(
    "follows the event %s",
    async (type, { chat }) => {
      chat.slack.revokeToken();

      expect((await chat.slack.sendEvent({ type })).status).toBe(200);
      expect(await chat.isConnected()).toBe(false);
    },
  );

  test("does not follow a retried event about an earlier installation", async ({
    server,
    team,
    chat,
  }) => {
    chat.slack.revokeToken();
    await chat.slack.sendEvent({ type: "app_uninstalled" });
    await authorizeSlack(server, team.admin, chat.slack);

    await chat.slack.sendEvent({ type: "app_uninstalled" }, 1);

    expect(await chat.isConnected()).toBe(true);
  });

  test("asks Slack to retry an event that could not be checked", async ({ chat }) => {
    chat.slack.state.faults.push({ method: "auth.test", status: 503 });

    expect((await chat.slack.sendEvent({ type: "tokens_revoked" })).status).toBe(500);
  });

  test("follows the deletion of the workspace", async ({ server, team, chat }) => {
    for (const member of [...team.members].reverse())
      await server.call(deleteAccountOperation, member, {});

    expect(chat.slack.state.installation).toBeNull();
    expect((await server.context.firestore.collection("chatTeams").get()).size).toBe(0);
  });
});

describe("links", () => {
  test("installation links each member by email", async ({ team, chat }) => {
    for (const key of ["admin", "manager", "rep", "secondRep", "thirdRep"] as const) {
      expect(await chat.readChatUserId(team[key])).toBe(chat.slack.userIds[key]);
    }
  });

  test("an unconfirmed address links nobody", async ({ server, team }) => {
    const chat = createChatDriver(server, team, createSlackTeam(server, team));
    chat.slack.state.users.forEach((user) => (user.isEmailConfirmed = false));
    await authorizeSlack(server, team.admin, chat.slack);

    expect(await chat.run("report")).toContain(UNLINKED_TEXT);
  });

  test("a member who joins later is linked", async ({ server, team, chat }) => {
    const applicant = await createApplicant(server, {
      email: `noor@${team.domain}`,
      displayName: "Noor",
    });

    await server.call(joinWorkspaceOperation, applicant, { ...applicant, code: team.inviteCode });

    expect(await readMember(server.context, applicant.id)).toMatchObject({
      chatUserId: chat.slack.userIds.outsider,
    });
  });

  test("the first command links a member whom the installation missed", async ({
    server,
    team,
  }) => {
    const chat = createChatDriver(server, team, createSlackTeam(server, team));
    chat.slack.state.faults.push({ method: "users.list", status: 429 });
    await authorizeSlack(server, team.admin, chat.slack);
    expect(await chat.readChatUserId(team.rep)).toBeNull();

    expect(await chat.run("competitors")).toContain("Your competitor mentions");
  });

  test("an unlinked user is told how to link, and nothing is stored", async ({ chat }) => {
    const reply = await chat.run("report", "outsider");

    expect(reply).toContain(UNLINKED_TEXT);
    expect(reply).toContain("an admin can link you");
    expect(await chat.listRequests()).toEqual([]);
  });

  test("an admin links a user with another address", async ({ server, team, chat }) => {
    const link = { memberId: team.manager.id, chatUserId: chat.slack.userIds.outsider };

    await server.call(linkChatUserOperation, team.admin, link);

    expect(await chat.run("report", "outsider")).toContain("Team report");
    expect(await chat.run("report", "manager")).toContain(UNLINKED_TEXT);
  });

  test("a link that an admin removed is not restored by email", async ({ server, team, chat }) => {
    await server.call(linkChatUserOperation, team.admin, {
      memberId: team.rep.id,
      chatUserId: null,
    });

    expect(await chat.run("report")).toContain(UNLINKED_TEXT);
  });

  test("removing an unlinked member leaves no record of the unlink", async ({
    server,
    team,
    chat: _chat,
  }) => {
    const memberId = team.rep.id;
    await server.call(linkChatUserOperation, team.admin, { memberId, chatUserId: null });

    await server.call(removeMemberOperation, team.admin, { memberId });

    expect(await readChatTeam(server.context, team.workspaceId)).toMatchObject({
      unlinkedMemberIds: [],
    });
  });

  test("one Slack user cannot act as two members", async ({ server, team, chat }) => {
    const link = { memberId: team.manager.id, chatUserId: chat.slack.userIds.rep };

    await expect(server.call(linkChatUserOperation, team.admin, link)).rejects.toMatchObject({
      reason: "chat_user_taken",
    });
  });

  test("an admin cannot link a member of another workspace", async ({
    server,
    team,
    chat: _chat,
  }) => {
    const otherTeam = await createTeam(server, { domain: "tessel.example" });
    const link = { memberId: otherTeam.rep.id, chatUserId: null };

    await expect(server.call(linkChatUserOperation, team.admin, link)).rejects.toMatchObject({
      reason: "member_not_found",
    });
  });

  test("the user list has every page, without bots and deactivated users", async ({
    server,
    team,
    chat,
  }) => {
    chat.slack.addUser({ name: "Former", email: "former@fernhill.example", isDeactivated: true });

    const users = await server.call(listChatUsersOperation, team.admin, {});

    expect(users.map(({ id }) => id).sort()).toEqual(Object.values(chat.slack.userIds).sort());
  });
});
