import { expect, test } from "vitest";
import { CALL_DURATION_OFFSET_SEC, findViolations, type Expectation } from "./oracle";
import { findLogLeaks } from "./privacyChecks";

const CALL: Expectation = {
  serial: 7,
  kind: "call",
  state: "logged",
  recordId: "contact",
  summariesByMemberId: new Map([["sam", [{ tag: "[sam/2]", followUpDate: null }]]]),
  meeting: null,
};

const TASK = {
  Id: "task",
  WhoId: "contact",
  IsClosed: true,
  CallDurationInSeconds: CALL_DURATION_OFFSET_SEC + CALL.serial,
  Description: "[sam/2]",
};

test.for([
  { name: "a missing Task", tasks: [], violation: "lost" },
  { name: "a Task on another record", tasks: [{ ...TASK, WhoId: "other" }], violation: "lost" },
  { name: "a second Task", tasks: [TASK, TASK], violation: "duplicated" },
  { name: "an older summary", tasks: [{ ...TASK, Description: "[sam/1]" }], violation: "stale" },
  {
    name: "an older summary beside the current one",
    tasks: [{ ...TASK, Description: "[sam/2] [sam/1]" }],
    violation: "stale",
  },
])("the oracle reports $name as $violation", ({ tasks, violation }) => {
  expect(findViolations([CALL], tasks)).toEqual({
    lost: [],
    duplicated: [],
    stale: [],
    [violation]: ["logged call 7"],
  });
});

test.for([
  "token-1",
  "confidential-7",
  "buyer1@customer.example",
  "+12125551001",
  "(212) 555-1001",
])("the log check finds %s", (secret) => {
  expect(findLogLeaks([`Sync failed ${secret}`], ["token-1"])).toHaveLength(1);
});
