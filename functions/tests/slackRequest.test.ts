import { expect, test } from "vitest";
import { parseSlackRequest } from "../providers/slack/parseRequest";

const COMMAND = {
  command: "/ringnote",
  team_id: "T1",
  user_id: "U1",
  trigger_id: "1.2",
  response_url: "",
};

test("a command's links and entities are decoded", () => {
  const text = "A &amp; B <mailto:jo@acme.com|jo@acme.com> <tel:4155550150|(415) 555-0150>";

  expect(parseSlackRequest({ ...COMMAND, text })).toMatchObject({
    text: "A & B jo@acme.com (415) 555-0150",
  });
});

test("an event that the app did not subscribe to is ignored", () => {
  const body = { type: "event_callback", challenge: "", team_id: "T1", event: { type: "message" } };

  expect(parseSlackRequest(body)).toEqual({ type: "ignored" });
});
