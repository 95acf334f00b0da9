import { signRequest } from "@ringnote/dev/fakes/slack/signedRequest";
import {
  deleteMyDataOperation,
  removeMemberOperation,
} from "@ringnote/domains/accounts/operations";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { describe, expect } from "vitest";
import { test, type ChatDriver } from "./chatFixtures";

const buildRequest = ({ slack }: ChatDriver) =>
  slack.buildCommandRequest(slack.userIds.rep, "competitors");

describe("signature", () => {
  test("a body that differs from the signed one is refused", async ({ chat }) => {
    const { headers, body } = buildRequest(chat);
    const { rep, admin } = chat.slack.userIds;

    const response = await chat.slack.deliver({ headers, body: body.replace(rep, admin) });

    expect(response.status).toBe(401);
    expect(await chat.listRequests()).toEqual([]);
  });

  test("a missing or malformed signature is refused", async ({ chat }) => {
    const { headers, body } = buildRequest(chat);

    for (const signature of ["", "v0=", "v0=é".padEnd(67, "0")]) {
      const request = { body, headers: { ...headers, "X-Slack-Signature": signature } };
      expect((await chat.slack.deliver(request)).status).toBe(401);
    }
  });

  test("a replay after five minutes is refused", async ({ server, chat }) => {
    const request = buildRequest(chat);

    server.advanceTime(5 * MINUTE_MS + 1000);

    expect((await chat.slack.deliver(request)).status).toBe(401);
  });

  test("the URL verification challenge is echoed", async ({ server, chat }) => {
    const body = { type: "url_verification", challenge: "3eZbrw1a" };

    const response = await chat.slack.deliver(signRequest(body, server.context.getTime()));

    expect(await response.json()).toEqual({ challenge: "3eZbrw1a" });
  });
});

describe("stored requests", () => {
  test("a command is acknowledged before it runs", async ({ chat }) => {
    const response = await chat.slack.deliver(buildRequest(chat));

    expect([response.status, await response.text()]).toEqual([200, ""]);
    expect(chat.listMessages()).toEqual([]);
    expect(await chat.listRequests()).toMatchObject([{ task: { type: "command" } }]);
  });

  test("a retry gets no second reply", async ({ server, chat }) => {
    const request = buildRequest(chat);
    await chat.slack.deliver(request);
    await server.runTriggers();

    server.advanceTime(4 * MINUTE_MS);
    await server.runJobs("deleteExpiredDocuments");
    const retry = await chat.slack.deliver(request);
    await server.runTriggers();

    expect(retry.status).toBe(200);
    expect(chat.listMessages()).toHaveLength(1);
  });

  test("a trigger that is delivered twice replies once", async ({ server, chat }) => {
    await chat.slack.deliver(buildRequest(chat));

    const changes = await server.takeChanges();
    await Promise.all([...changes, ...changes].map(server.deliverChange));

    expect(chat.listMessages()).toHaveLength(1);
  });

  test("a member who was removed after the acknowledgement gets no reply", async ({
    server,
    team,
    chat,
  }) => {
    await chat.slack.deliver(buildRequest(chat));
    const changes = await server.takeChanges();

    await server.call(removeMemberOperation, team.admin, { memberId: team.rep.id });
    await Promise.all(changes.map(server.deliverChange));

    expect(chat.listMessages()).toEqual([]);
  });

  test("the text is erased when the command runs", async ({ chat }) => {
    await chat.run("brief Priya");

    expect(await chat.listRequests()).toMatchObject([{ task: null }]);
  });

  test("a request is deleted after ten minutes", async ({ server, chat }) => {
    await chat.run("competitors");

    server.advanceTime(10 * MINUTE_MS);
    await server.runJobs("deleteExpiredDocuments");

    expect(await chat.listRequests()).toEqual([]);
  });

  test("Delete my data deletes only the member's requests", async ({ server, team, chat }) => {
    await chat.run("competitors");
    await chat.run("competitors", "manager");

    await server.call(deleteMyDataOperation, team.rep, {});

    expect(await chat.listRequests()).toMatchObject([{ memberId: team.manager.id }]);
  });
});
