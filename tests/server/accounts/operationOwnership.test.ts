import { createTeam, type Team } from "@ringnote/dev/seed/createTeam";
import type { Member } from "@ringnote/domains/accounts/member";
import {
  removeMemberOperation,
  setMemberRoleOperation,
} from "@ringnote/domains/accounts/operations";
import {
  markAlertWrongOperation,
  restoreAlertOperation,
} from "@ringnote/domains/alerts/operations";
import { markMentionOperation } from "@ringnote/domains/competitors/operations";
import {
  linkCrmUserOperation,
  removeFromCrmOperation,
} from "@ringnote/domains/crmConnection/operations";
import { OperationError } from "@ringnote/domains/shared/operation";
import {
  getWorkspaceCollectionPath,
  type WorkspaceCollection,
} from "@ringnote/domains/shared/paths";
import {
  approveSuggestionOperation,
  dismissSuggestionOperation,
} from "@ringnote/domains/suggestions/operations";
import { expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { test } from "./activityFixtures";

const OWNER_AND_MANAGERS = ["manager", "admin", "owner"];

const readRepDocument = async (
  { context }: TestServer,
  team: Team,
  collection: WorkspaceCollection,
) => {
  const { docs } = await context.firestore
    .collection(getWorkspaceCollectionPath(team.workspaceId, collection))
    .where("memberId", "==", team.rep.id)
    .get();
  return docs[0]!;
};

/** The owner calls last, because their call can consume the document. */
const findAllowedCallers = async (
  server: TestServer,
  team: Team,
  sendRequest: (caller: Member) => Promise<unknown>,
) => {
  const otherTeam = await createTeam(server, { domain: `${crypto.randomUUID()}.example` });
  const callers = {
    otherWorkspaceAdmin: otherTeam.admin,
    rep: team.secondRep,
    manager: team.manager,
    admin: team.admin,
    owner: team.rep,
  };
  const allowedCallers = [];
  for (const [name, caller] of Object.entries(callers)) {
    try {
      await sendRequest(caller);
      allowedCallers.push(name);
    } catch (error) {
      if (!(error instanceof OperationError)) throw error;
    }
  }
  return allowedCallers;
};

test("an alert or a mention is marked by its owner or a manager", async ({
  server,
  team,
  activity: _activity,
}) => {
  const { id: alertId } = await readRepDocument(server, team, "alerts");
  const { id: mentionId } = await readRepDocument(server, team, "mentions");

  for (const sendRequest of [
    (caller: Member) => server.call(markAlertWrongOperation, caller, { alertId }),
    (caller: Member) => server.call(restoreAlertOperation, caller, { alertId, state: "new" }),
    (caller: Member) => server.call(markMentionOperation, caller, { mentionId, isWrong: true }),
  ]) {
    expect(await findAllowedCallers(server, team, sendRequest)).toEqual(OWNER_AND_MANAGERS);
  }
});

test("a suggestion is answered only by its owner", async ({
  server,
  team,
  activity: _activity,
}) => {
  const suggestion = await readRepDocument(server, team, "suggestions");
  const input = {
    suggestionId: suggestion.id,
    record: suggestion.get("fields"),
    allowDuplicate: true,
  };

  for (const sendRequest of [
    (caller: Member) =>
      server.call(dismissSuggestionOperation, caller, {
        suggestionId: suggestion.id,
        isDismissed: false,
      }),
    (caller: Member) => server.call(approveSuggestionOperation, caller, input),
  ]) {
    expect(await findAllowedCallers(server, team, sendRequest)).toEqual(["owner"]);
  }
});

test("an activity is removed from Salesforce only by its owner", async ({ server, team, sync }) => {
  const interactionId = await sync.log();

  const allowedCallers = await findAllowedCallers(server, team, (caller) =>
    server.call(removeFromCrmOperation, caller, { interactionId }),
  );

  expect(allowedCallers).toEqual(["owner"]);
});

test("a member is changed only by an admin of their workspace", async ({
  server,
  team,
  crm: _crm,
}) => {
  const memberId = team.rep.id;

  for (const sendRequest of [
    (caller: Member) => server.call(linkCrmUserOperation, caller, { memberId, crmUserId: null }),
    (caller: Member) => server.call(setMemberRoleOperation, caller, { memberId, role: "rep" }),
    (caller: Member) => server.call(removeMemberOperation, caller, { memberId }),
  ]) {
    expect(await findAllowedCallers(server, team, sendRequest)).toEqual(["admin"]);
  }
});
