import type { NewFakeMeeting } from "@ringnote/dev/fakes/calendar/createFakeCalendar";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import type { Team } from "@ringnote/dev/seed/createTeam";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import { ACCOUNT_PROVIDERS } from "@ringnote/domains/connections/connection";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { expect, test, type BrowserServer } from "../support/browserFixtures";

const JOIN_URL = "https://meet.google.com/abc-defg-hij";

/** Creates a meeting of the rep with Tomas Berg in 30 minutes. */
const createMeeting = (server: BrowserServer, team: Team, fields: Partial<NewFakeMeeting> = {}) =>
  server.fakes.google.calendar.createMeeting({
    title: "Contract walkthrough",
    organizer: toFakePerson(team.rep),
    attendees: [CUSTOMERS.tomas],
    time: createTimedRange(Date.now() + 30 * MINUTE_MS, 45),
    conferenceUrl: JOIN_URL,
    ...fields,
  });

for (const provider of ACCOUNT_PROVIDERS) {
  test(`acceptance check 12: Briefing lists a ${provider} meeting in 30 minutes with its last interactions`, async ({
    server,
    team,
    crm,
    phone,
  }) => {
    const { page } = phone;
    const time = createTimedRange(Date.now() - 2 * DAY_MS, 60);
    createMeeting(server, team, { title: "Platform demo", time });
    createMeeting(server, team);
    crm.org.insertRecord("Task", {
      Subject: "Sent the order form",
      WhoId: crm.recordIds.tomas,
      Status: "Completed",
      ActivityDate: new Date(Date.now() - 5 * DAY_MS).toISOString().slice(0, 10),
    });
    await connectAccount(server, team.rep, provider, "allow_calendar");

    await phone.signIn(team.rep);
    await page.getByRole("tab", { name: "Briefing" }).click();
    const card = page.getByTestId("featured-meeting");
    await expect(card).toContainText(/In (2\d|30) min/);
    await expect(card).toContainText("Contract walkthrough");
    await expect(card).toContainText("VP Operations · met 2 days ago");
    await page.getByRole("button", { name: "Open brief" }).click();

    await expect(page.getByRole("button", { name: /Platform demo/ })).toBeVisible();
    await expect(page.getByText("Sent the order form")).toBeVisible();
  });
}

test("the list follows the calendar, and a day of the week strip shows its meetings", async ({
  server,
  team,
  crm: _crm,
  phone,
}) => {
  const { page } = phone;
  const meeting = createMeeting(server, team);
  await connectAccount(server, team.rep, "google", "allow_calendar");
  await phone.signIn(team.rep);
  await page.getByRole("tab", { name: "Briefing" }).click();
  await expect(page.getByText("1 meeting in the next 24 hours")).toBeVisible();

  const time = createTimedRange(Date.now() + 3 * DAY_MS, 0);
  server.fakes.google.calendar.updateMeeting(meeting, { time });
  await server.runSchedule();
  await expect(page.getByText("No meetings to prepare for")).toBeVisible();
  await page.getByRole("button", { name: /, 1 meeting$/ }).click();

  await expect(page.getByText("No meetings to prepare for")).toBeHidden();
  await expect(page.getByRole("button", { name: /Contract walkthrough/ })).toBeVisible();
});

test("after an offline restart the next meeting's brief opens and its call can be joined", async ({
  server,
  team,
  crm: _crm,
  phone,
}) => {
  const { page } = phone;
  createMeeting(server, team);
  await connectAccount(server, team.rep, "google", "allow_calendar");
  await phone.signIn(team.rep);
  await page.getByRole("tab", { name: "Briefing" }).click();
  await expect(page.getByText("Norvale platform · Negotiation")).toBeVisible();

  await phone.launch({ path: "briefing", isOnline: false });
  await page.getByRole("button", { name: "Open brief" }).click();
  await expect(page.getByText(/^Last loaded/)).toBeVisible();
  await page.getByRole("button", { name: "Join" }).click();

  expect((await phone.device.getOutput()).openedUrls).toEqual([JOIN_URL]);
});

test("notes added from a brief show in it and reach the meeting's Event", async ({
  server,
  team,
  crm,
  phone,
}) => {
  const { page } = phone;
  createMeeting(server, team);
  await connectAccount(server, team.rep, "google", "allow_calendar");
  await phone.signIn(team.rep, { path: "briefing" });

  await page.getByRole("button", { name: "Open brief" }).click();
  await page.getByRole("button", { name: "Add notes" }).click();
  await page.getByRole("textbox", { name: "Summary" }).fill("Ask about the rollout date.");
  await page.getByRole("button", { name: /^Save/ }).click();

  await expect(page.getByRole("button", { name: "Edit notes" })).toBeVisible();
  await expect
    .poll(() => crm.org.listRecords("Event").map(({ Description }) => Description))
    .toEqual([expect.stringContaining("Ask about the rollout date.")]);
});
