import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import { setMemberRoleOperation } from "@ringnote/domains/accounts/operations";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { describe, expect } from "vitest";
import { storeMessage } from "../../support/storeMessage";
import { test as chatTest } from "./chatFixtures";

/** `calls`: one call of the rep and two of the second rep, each about a competitor. */
const test = chatTest.extend<{ calls: null }>({
  calls: async ({ server, team }, use) => {
    await seedCompetitors(server, team);
    const fields = {
      kind: "call",
      direction: "outbound",
      startedAt: server.context.getTime() - HOUR_MS,
    } as const;
    await storeMessage(server.context, team.rep, "They are comparing us with Corvane.", fields);
    await storeMessage(
      server.context,
      team.secondRep,
      "They are comparing us with Brightpath.",
      fields,
    );
    await storeMessage(
      server.context,
      team.secondRep,
      "They are also evaluating Brightpath.",
      fields,
    );
    await server.runTriggers();
    await server.runJobs("updateLedgers");
    await use(null);
  },
});

describe("report", () => {
  test("gives a manager the team's figures", async ({ chat, calls: _calls }) => {
    expect(await chat.run("report 7", "manager")).toMatch(
      /Team report, last 7 days[^]*\*Activities\*\n3\n[^]*Ingrid Sollis/,
    );
  });

  test("gives a rep who asks for the team's report only their own", async ({
    chat,
    calls: _calls,
  }) => {
    const reply = await chat.run("report team 30");

    expect(reply).toMatch(/Your report[^]*for managers and admins[^]*\*Activities\*\n1\n/);
    expect(reply).not.toContain("Ingrid");
  });

  test("follows a change of role", async ({ server, team, chat }) => {
    await server.call(setMemberRoleOperation, team.admin, {
      memberId: team.manager.id,
      role: "rep",
    });

    expect(await chat.run("report", "manager")).toContain("Your report");
  });

  test("changes its period with a button", async ({ chat }) => {
    await chat.run("report");

    expect(await chat.pressButton("90 days")).toContain("last 90 days");
  });

  test("names the periods that exist", async ({ chat }) => {
    expect(await chat.run("report 14")).toContain("Reports cover 7, 30 or 90 days.");
  });
});

describe("competitors", () => {
  test("ranks the team's mentions for a manager", async ({ chat, calls: _calls }) => {
    expect(await chat.run("competitors", "manager")).toMatch(
      /Brightpath.*2 from customers\n.*Corvane.*1 from customers/,
    );
  });

  test("counts only a rep's own mentions", async ({ chat, calls: _calls }) => {
    const reply = await chat.run("competitors team");

    expect(reply).toContain("Corvane");
    expect(reply).not.toContain("Brightpath");
  });
});

test("help lists every command", async ({ chat }) => {
  expect(await chat.run("help")).toMatch(/add lead[^]*brief[^]*report[^]*competitors/);
});

test("every reply is private to the caller", async ({ chat }) => {
  for (const text of ["help", "brief", "report", "competitors", "nonsense"]) await chat.run(text);

  expect(chat.listMessages().map(({ visibility }) => visibility)).toEqual(
    Array(5).fill("ephemeral"),
  );
});
