import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getStartOfDate } from "@ringnote/domains/shared/localTime";
import {
  getCaptureRuleReference,
  getConnectionCollection,
  getMemberCollection,
  readRequiredDocument,
} from "@ringnote/functions/core/documents";
import { getCursorCollection } from "@ringnote/functions/features/connections/connectionDocuments";
import { omit } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { describe, expect } from "vitest";
import { test } from "./calendarFixtures";

describe("an unchanged calendar", () => {
  test("moves an all-day meeting to the member's new time zone", async ({
    calendar,
    server,
    team,
  }) => {
    const [date, timezone] = ["2027-02-10", "Pacific/Auckland"];
    calendar.createMeeting({ time: { isAllDay: true, firstDate: date, lastDate: date } });
    await calendar.connect();

    await getMemberCollection(server.context).doc(team.rep.id).update({ timezone });
    await calendar.poll(15 * MINUTE_MS);

    expect(await calendar.listMeetings()).toMatchObject([
      { startedAt: getStartOfDate(date, timezone) },
    ]);
  });

  test("that 1.0.0 stored applies an internal domain that was added before the upgrade", async ({
    calendar,
    server: { context },
    team: { workspaceId },
  }) => {
    calendar.createMeeting();
    await calendar.connect();
    const { id } = await calendar.readConnection();
    const cursorReference = getCursorCollection(context, workspaceId).doc(id);
    const cursor = JSON.parse((await readRequiredDocument(cursorReference)).cursorJson);
    await cursorReference.update({ cursorJson: JSON.stringify(omit(cursor, ["settingsVersion"])) });
    await getConnectionCollection(context, workspaceId)
      .doc(id)
      .update({ settingsChangedAt: FieldValue.delete() });

    await getCaptureRuleReference(context, workspaceId).update({
      internalDomains: ["norvale.example"],
    });
    await calendar.poll(15 * MINUTE_MS);

    expect(calendar.listCrmEvents()).toEqual([]);
  });
});
