import { createMember, createTeam } from "@ringnote/dev/seed/createTeam";
import { removeMemberOperation } from "@ringnote/domains/accounts/operations";
import type { OperationError } from "@ringnote/domains/shared/operation";
import type { OperationHandler, User } from "@ringnote/functions/core/operations";
import { FEATURES } from "@ringnote/functions/features/features";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createTestServer, type TestServer } from "../../support/createTestServer";

const CALLERS = ["anonymous", "removed", "rep", "manager", "admin", "otherWorkspaceRep"] as const;
type Caller = (typeof CALLERS)[number];

/**
 * No operation takes a workspace id: a member of another workspace is admitted, and acts on their
 * own. operationOwnership.test.ts covers the operations that take the id of a document.
 */
const EXPECTED_ACCESS: { callers: readonly Caller[]; operations: string }[] = [
  {
    callers: CALLERS,
    operations: "listProviders startSingleSignOn completeSingleSignOn releaseDevice",
  },
  {
    callers: ["removed", "rep", "manager", "admin", "otherWorkspaceRep"],
    operations: "createWorkspace joinWorkspace deleteAccount",
  },
  {
    callers: ["rep", "manager", "admin", "otherWorkspaceRep"],
    operations: `deleteMyData
      startAuthorization completeAuthorization disconnectAccount syncNow
      crmSearch searchAccounts lookUpPhoneNumbers listOwnRecords getRecordDetail crmCreateRecord
      removeFromCrm approveSuggestion dismissSuggestion
      getAnalyzer markAlertWrong restoreAlert
      getCompetitorReport getCompetitorDetail listQuotes markMention
      getBrief getReport listReportRows`,
  },
  {
    callers: ["admin"],
    operations: `getInviteCode regenerateInviteCode setMemberRole removeMember
      updateCaptureRule updateWorkspace
      getCrmStatus checkCrmSetup disconnectCrm listCrmUsers linkCrmUser
      getRequiredCrmFields saveCrmDefaults getSyncHealth retryAllFailed
      getChatStatus disconnectChat listChatUsers linkChatUser
      listUntrackedNames saveCompetitor mergeCompetitors removeCompetitor`,
  },
];

const ROWS = EXPECTED_ACCESS.flatMap(({ callers, operations }) =>
  operations.split(/\s+/).map((name) => ({ name, callers })),
);
const HANDLERS = FEATURES.flatMap((feature) => feature.operations ?? []);

let server: TestServer;
let users: Record<Caller, User | null>;

beforeAll(async () => {
  server = await createTestServer();
  const { admin, manager, rep, secondRep } = await createTeam(server);
  const stranger = await createMember(server, {
    workspaceId: "tessel",
    role: "rep",
    displayName: "Jonas",
    email: "jonas@tessel.example",
  });
  await server.call(removeMemberOperation, admin, { memberId: secondRep.id });

  const toUser = ({ id, email }: typeof rep) => ({ id, email, isEmailVerified: true });
  users = {
    anonymous: null,
    removed: toUser(secondRep),
    rep: toUser(rep),
    manager: toUser(manager),
    admin: toUser(admin),
    otherWorkspaceRep: toUser(stranger),
  };
});
afterAll(() => server.stop());

/** Authorization precedes validation, so an admitted caller gets `invalid_input` and no effect. */
const getRefusalReason = (handler: OperationHandler, caller: Caller) =>
  handler
    .execute(server.context, users[caller], "not an object")
    .catch((error: OperationError) => error.reason);

test("the table lists every operation once", () => {
  expect(ROWS.map(({ name }) => name).sort()).toEqual(HANDLERS.map(({ name }) => name).sort());
});

test.each(ROWS)("$name admits $callers", async ({ name, callers }) => {
  const handler = HANDLERS.find((candidate) => candidate.name === name)!;

  const reasons = await Promise.all(CALLERS.map((caller) => getRefusalReason(handler, caller)));

  const getExpectedReason = (caller: Caller) => {
    if (callers.includes(caller)) return "invalid_input";
    return caller === "anonymous" ? "unauthenticated" : "forbidden";
  };
  expect(reasons).toEqual(CALLERS.map(getExpectedReason));
});
