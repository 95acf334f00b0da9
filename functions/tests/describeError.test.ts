import { expect, test } from "vitest";
import { describeError } from "../core/describeError";

test("no line of the message is logged, even one that looks like a stack frame", () => {
  const error = new Error("Invalid value: call me\n    at +14155550101");

  expect(JSON.stringify(describeError(error))).not.toMatch(/call me|4155550101/);
});
