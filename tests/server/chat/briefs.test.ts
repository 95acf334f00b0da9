import { connectSlack } from "@ringnote/dev/seed/connectSlack";
import { registerDevice } from "@ringnote/dev/seed/registerDevice";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getMemberCollection } from "@ringnote/functions/core/documents";
import { sendDueReminders } from "@ringnote/functions/features/reminders/sendReminders";
import { describe, expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { storeMessage } from "../../support/storeMessage";
import { test as calendarTest, TOMORROW } from "../calendar/calendarFixtures";
import { createChatDriver, type ChatDriver } from "./chatFixtures";

const test = calendarTest.extend<{ chat: ChatDriver }>({
  chat: async ({ server, team, crm: _crm }, use) =>
    use(createChatDriver(server, team, await connectSlack(server, team))),
});

/** Runs two overlapping schedules. */
const runReminders = (server: TestServer, minutesBeforeStart: number) => {
  server.setTime(TOMORROW - minutesBeforeStart * MINUTE_MS);
  return Promise.all([sendDueReminders(server.context), sendDueReminders(server.context)]);
};

describe("brief with a name", () => {
  test("shows the person, their opportunities and the last interactions", async ({
    server,
    team,
    crm,
    chat,
  }) => {
    const recordId = crm.recordIds.priya;
    await storeMessage(server.context, team.rep, "Wants a quote", {
      kind: "call",
      matchedRecordId: recordId,
      recordIds: [recordId],
    });

    const reply = await chat.run("brief me on priya");

    for (const text of [
      "Priya Raman",
      "Director of Operations",
      "Larkfield expansion",
      "$48,000",
      "Wants a quote",
    ]) {
      expect(reply).toContain(text);
    }
  });

  test("offers a choice among several people, which the brief replaces", async ({ crm, chat }) => {
    expect(await chat.run("brief Larkfield")).toContain("Several people match");

    expect(await chat.pressButton(`record ${crm.recordIds.owen}`)).toContain("General Counsel");
    expect(chat.listMessages()).toHaveLength(1);
  });

  test("does not reveal a record that Salesforce hides from the member", async ({ crm, chat }) => {
    crm.org.setAccess(crm.userIds.rep, crm.recordIds.henrik, false);

    expect(await chat.run("brief Henrik")).toContain("No contact or lead that you can see");
    expect(await chat.run(`record ${crm.recordIds.henrik}`)).toContain("isn’t shared with you");
  });

  test("shows a contact whose name holds Slack's markup as text", async ({ server, crm, chat }) => {
    const name = "<!channel> *a* _b_ ~c~ `d`";
    crm.org.insertRecord("Contact", {
      FirstName: "Mallory",
      LastName: name,
      OwnerId: crm.userIds.rep,
    });
    server.advanceTime(MINUTE_MS);

    expect(await chat.run("brief Mallory")).toContain(`Mallory ${name}`);
    const [message] = chat.listMessages();
    expect(JSON.stringify(message!.blocks)).not.toContain("mrkdwn");
    expect(message!.text).toContain("Mallory &lt;!channel&gt;");
  });
});

describe("brief without a name", () => {
  test("shows the next meeting in the member's time zone", async ({ calendar, chat }) => {
    calendar.createMeeting();
    await calendar.connect();

    expect(await chat.run("brief")).toMatch(
      /Contract walkthrough\nTomorrow, 10:00\sAM[^]*Tomas Berg/,
    );
  });

  test("says when there is no meeting", async ({ chat }) => {
    expect(await chat.run("brief")).toContain("no customer meetings in the next 24 hours");
  });
});

describe("before a meeting", () => {
  test("the brief arrives once, as a direct message", async ({ server, calendar, chat }) => {
    calendar.createMeeting({ title: "<!here> Contract" });
    await calendar.connect();

    await runReminders(server, 15);
    await runReminders(server, 14);

    expect(chat.slack.state.messages).toMatchObject([
      { userId: chat.slack.userIds.rep, visibility: "direct" },
    ]);
    expect(chat.getLastText()).toMatch(/<!here> Contract[^]*Tomas Berg/);
  });

  test("a member who muted meeting briefs gets no message", async ({
    server,
    team,
    calendar,
    chat,
  }) => {
    calendar.createMeeting();
    await calendar.connect();
    await getMemberCollection(server.context)
      .doc(team.rep.id)
      .update({ mutedNotifications: ["meeting_brief"] });

    await runReminders(server, 15);

    expect(chat.listMessages()).toEqual([]);
  });

  test("the push arrives although Slack fails", async ({ server, team, calendar, chat }) => {
    calendar.createMeeting();
    await calendar.connect();
    const token = await registerDevice(server, team.rep);
    chat.slack.state.faults.push({ method: "chat.postMessage", status: 503 });

    await runReminders(server, 15);

    expect(chat.listMessages()).toEqual([]);
    expect(server.fakes.fcm.listDeliveries(token)).toHaveLength(1);
  });
});
