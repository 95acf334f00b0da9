import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { expect, test } from "vitest";
import { formatResponseTime } from "../features/chat/messages/format";

test("a response time below ten hours keeps its minutes", () => {
  expect(formatResponseTime(100 * MINUTE_MS)).toBe("1 h 40 min");
});
