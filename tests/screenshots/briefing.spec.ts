import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, seedMeetings, toFakePerson } from "@ringnote/dev/seed/meetings";
import { seedMailboxes } from "@ringnote/dev/seed/seedMailboxes";
import { getConnectionId } from "@ringnote/domains/connections/connection";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getLocalDate } from "@ringnote/domains/shared/localTime";
import {
  getCaptureRuleReference,
  getConnectionCollection,
} from "@ringnote/functions/core/documents";
import { expect, test } from "../support/browserFixtures";

const API_URL_PATTERN = /\/api$/;

test("a day with meetings", async ({ server, team, crm: _crm, phone }) => {
  const { page } = phone;
  seedMeetings(server, team);
  await seedMailboxes(server, team);
  await phone.signIn(team.rep);
  await page.getByRole("tab", { name: "Briefing" }).click();
  await expect(page.getByTestId("featured-meeting")).toContainText("Ready to sign");

  await phone.launch({ path: "briefing" });
  await expect(page.getByTestId("featured-meeting")).toContainText("emailed");
  await expect(page.getByRole("button", { name: /Termination risk/ })).toBeVisible();
  await phone.capture("briefing/next-meetings");

  await page.getByRole("button", { name: "Open brief" }).click();
  await expect(page.getByText("Last interactions")).toBeVisible();
  await phone.capture("briefing/brief");
  await page.getByRole("button", { name: /Platform demo/ }).scrollIntoViewIfNeeded();
  await phone.capture("briefing/brief-history");
  await page.getByText("Attendees").scrollIntoViewIfNeeded();
  await phone.setOnline(false);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -1000);
  await phone.capture("briefing/brief-offline");
  await page.getByRole("button", { name: "Back" }).click();
  await phone.capture("briefing/offline");
  await page.getByRole("button", { name: /Renewal check-in/ }).click();
  await phone.capture("briefing/brief-not-loaded");
  await page.getByRole("button", { name: "Back" }).click();
  await phone.setOnline(true);

  const selectDay = (dayOffset: number) => {
    const date = new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString("en-US", {
      month: "long",
      day: "numeric",
      timeZone: team.rep.timezone,
    });
    return page.getByRole("button", { name: `${date},` }).click();
  };
  await selectDay(3);
  await phone.capture("briefing/day");
  await selectDay(6);
  await phone.capture("briefing/day-empty");

  await page.getByRole("button", { name: "Back to today" }).click();
  server.fakes.google.identity.revokeGrants(team.rep.email);
  await server.runSchedule();
  await expect(page.getByText("Reconnect your calendar")).toBeVisible();
  await phone.capture("briefing/revoked");
});

test("no meetings", async ({ server, team, phone }) => {
  const { page } = phone;
  await phone.signIn(team.rep);
  await page.getByRole("tab", { name: "Briefing" }).click();
  await expect(page.getByText("Connect your calendar")).toBeVisible();
  await phone.capture("briefing/not-connected");

  await connectAccount(server, team.rep, "google", "allow_calendar");
  await expect(page.getByText("No meetings to prepare for")).toBeVisible();
  await phone.capture("briefing/empty");

  await getConnectionCollection(server.context, team.workspaceId)
    .doc(getConnectionId(team.rep.id, "calendar"))
    .update({ importedCount: 100 });
  await expect(page.getByText("Importing your calendar")).toBeVisible();
  await phone.capture("briefing/importing");

  await getCaptureRuleReference(server.context, team.workspaceId).update({ logMeetings: false });
  await expect(page.getByText("Meetings are turned off")).toBeVisible();
  await phone.capture("briefing/logging-off");

  await phone.launch({ path: "briefs/removed" });
  await expect(page.getByText("This meeting is gone")).toBeVisible();
  await phone.capture("briefing/brief-gone");

  await page.route(API_URL_PATTERN, () => undefined);
  await phone.launch({ path: "briefs/slow" });
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await phone.capture("briefing/brief-loading");
});

test("a free day before a trade fair, without Salesforce", async ({ server, team, phone }) => {
  const { page } = phone;
  // Two days ahead, so that the week strip is also seen to start on another weekday.
  const phoneTime = Date.now() + 2 * DAY_MS;
  const getDate = (dayOffset: number) =>
    getLocalDate(phoneTime + dayOffset * DAY_MS, team.rep.timezone);
  server.fakes.google.calendar.createMeeting({
    title: "Logistics Expo",
    organizer: CUSTOMERS.priya,
    attendees: [toFakePerson(team.rep)],
    location: "Moscone Center",
    time: { isAllDay: true, firstDate: getDate(3), lastDate: getDate(5) },
  });
  await connectAccount(server, team.rep, "google", "allow_calendar");
  await page.clock.setSystemTime(phoneTime);
  await phone.signIn(team.rep, { path: "briefing" });
  await expect(page.getByText("Coming up")).toBeVisible();
  await phone.capture("briefing/coming-up");

  await page.getByRole("button", { name: /Logistics Expo/ }).click();
  await expect(page.getByText("Waiting for Salesforce")).toBeVisible();
  await phone.capture("briefing/brief-unresolved");
});

test("long names on a narrow phone", async ({ server, team, crm: _crm, phone }) => {
  const { page } = phone;
  const { calendar } = server.fakes.google;
  const organizer = toFakePerson(team.rep);
  const guest = {
    email: "maximiliana.featherstonehaugh@gmail.com",
    name: "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh Jones",
  };
  const title = "Quarterly business review and multi-year renewal planning with procurement";
  calendar.createMeeting({
    organizer,
    title,
    attendees: [guest, CUSTOMERS.siobhan, CUSTOMERS.arjun],
    time: createTimedRange(Date.now() - 5 * MINUTE_MS, 60),
    location: "Floor 14, 1200 Harbor Boulevard, Oakland, California",
    conferenceUrl: "https://meet.google.com/abc-defg-hij",
  });
  calendar.createMeeting({
    organizer,
    title,
    attendees: [guest],
    time: createTimedRange(Date.now() + 20 * HOUR_MS, 30),
  });
  await connectAccount(server, team.rep, "microsoft", "allow_calendar");
  await page.setViewportSize({ width: 360, height: 740 });
  await phone.signIn(team.rep);
  await page.getByRole("tab", { name: "Briefing" }).click();
  await expect(page.getByText("Quillon claims desk")).toBeVisible();
  await phone.capture("briefing/narrow");

  await page.getByRole("button", { name: "Open brief" }).click();
  await phone.capture("briefing/brief-narrow");
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /Unmatched/ }).click();
  await expect(page.getByText("Not matched yet")).toBeVisible();
  await phone.capture("briefing/brief-unmatched");
});
