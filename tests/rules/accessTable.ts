import { createInteraction } from "@ringnote/domains/interactions/interaction";
import { where, type DocumentData, type QueryConstraint } from "firebase/firestore";
import {
  buildMemberDocument,
  CAPTURE_AFTER,
  WORKSPACE_ID,
  WORKSPACE_PATH,
  type Actor,
} from "./rulesEnvironment";

export const ACTIONS = ["read", "list", "create", "update", "delete"] as const;
export type Action = (typeof ACTIONS)[number];

/** A stored document, with the query and the update that the app would send for it. */
export type Fixture = {
  path: string;
  data: DocumentData;
  filters?: QueryConstraint[];
  update?: DocumentData;
};

export type AccessRow = {
  name: string;
  buildFixture: (ownerId: string) => Fixture;
  /** The actors that the rules allow. An absent action is denied to all of them. */
  allowed: Partial<Record<Action, Actor[]>>;
};

const OWNER: Actor[] = ["owner"];
const OWNER_AND_MANAGERS: Actor[] = ["owner", "manager", "admin"];
const MEMBERS: Actor[] = ["rep", "owner", "manager", "admin"];
const OWNER_ONLY = { read: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER };

export const INTERACTION_ID = "0b0e4f0c-5a52-5d0b-8a51-3f6f1c2d7e90";

export const buildCall = (memberId: string) =>
  createInteraction(
    {
      id: INTERACTION_ID,
      memberId,
      kind: "call",
      source: "device",
      direction: "outbound",
      counterpartE164: "+14155550101",
      startedAt: CAPTURE_AFTER,
    },
    CAPTURE_AFTER,
  );

const buildOwnedFixture = (collection: string, memberId: string, data: DocumentData): Fixture => ({
  path: `${WORKSPACE_PATH}/${collection}/${data.id ?? "document"}`,
  data: { memberId, ...data },
  filters: [where("memberId", "==", memberId)],
});

export const ACCESS_TABLE: AccessRow[] = [
  {
    name: "workspace",
    buildFixture: () => ({ path: WORKSPACE_PATH, data: { name: "Fernhill" } }),
    allowed: { read: MEMBERS },
  },
  {
    name: "capture rule",
    buildFixture: () => ({
      path: `${WORKSPACE_PATH}/settings/captureRule`,
      data: { logTexts: false },
    }),
    allowed: { read: MEMBERS },
  },
  {
    name: "tracked competitors",
    buildFixture: () => ({
      path: `${WORKSPACE_PATH}/settings/competitors`,
      data: { competitors: [] },
    }),
    allowed: { read: MEMBERS },
  },
  {
    name: "member",
    buildFixture: () => ({
      path: "members/owner",
      data: buildMemberDocument("owner", "rep"),
      filters: [where("workspaceId", "==", WORKSPACE_ID)],
      update: { displayName: "Sam Rivera" },
    }),
    allowed: { read: MEMBERS, list: MEMBERS, update: OWNER },
  },
  {
    name: "device",
    buildFixture: (ownerId) => ({
      path: `members/${ownerId}/devices/phone`,
      data: { platform: "android", token: "token", environment: "production", updatedAt: 1 },
    }),
    allowed: OWNER_ONLY,
  },
  {
    name: "exclusion",
    buildFixture: (ownerId) => ({
      path: `members/${ownerId}/exclusions/home.example`,
      data: { type: "domain", value: "home.example", label: null },
    }),
    allowed: OWNER_ONLY,
  },
  {
    name: "alert view",
    buildFixture: (ownerId) => ({
      path: `members/${ownerId}/alertViews/alert`,
      data: { alertId: "alert", state: "acknowledged", snoozeUntil: null, updatedAt: 1 },
    }),
    allowed: OWNER_ONLY,
  },
  {
    name: "private interaction",
    buildFixture: (ownerId) => ({
      ...buildOwnedFixture("interactions", ownerId, buildCall(ownerId)),
      update: { summary: "Wants a quote", revision: 2 },
    }),
    allowed: OWNER_ONLY,
  },
  {
    name: "team-visible interaction",
    buildFixture: (ownerId) => ({
      ...buildOwnedFixture("interactions", ownerId, { ...buildCall(ownerId), teamVisible: true }),
      filters: [where("memberId", "==", ownerId), where("teamVisible", "==", true)],
      update: { summary: "Wants a quote", revision: 2 },
    }),
    allowed: { read: OWNER_AND_MANAGERS, list: OWNER_AND_MANAGERS, update: OWNER, delete: OWNER },
  },
  {
    name: "alert",
    buildFixture: (ownerId) => ({
      ...buildOwnedFixture("alerts", ownerId, { state: "new", snoozeUntil: null }),
      update: { state: "acknowledged" },
    }),
    allowed: { read: OWNER_AND_MANAGERS, list: OWNER_AND_MANAGERS, update: OWNER },
  },
  {
    name: "opportunity",
    buildFixture: (ownerId) => ({
      path: `${WORKSPACE_PATH}/opportunities/opportunity`,
      data: { ownerCrmUserId: `crm-${ownerId}` },
      filters: [where("ownerCrmUserId", "==", `crm-${ownerId}`)],
    }),
    allowed: { read: OWNER_AND_MANAGERS, list: OWNER_AND_MANAGERS },
  },
  {
    name: "connection",
    buildFixture: (ownerId) => buildOwnedFixture("connections", ownerId, { status: "active" }),
    allowed: { read: OWNER, list: OWNER },
  },
  {
    name: "suggestion",
    buildFixture: (ownerId) => buildOwnedFixture("suggestions", ownerId, { state: "proposed" }),
    allowed: { read: OWNER, list: OWNER },
  },
  {
    name: "feedback",
    buildFixture: (ownerId) =>
      buildOwnedFixture("feedback", ownerId, { id: "feedback", text: "Add HubSpot", createdAt: 1 }),
    allowed: { read: OWNER, list: OWNER, create: OWNER },
  },
];

const listPaths = (prefix: string, collections: string): string[] =>
  collections.split(/\s+/).map((collection) => `${prefix}${collection}/owner`);

const SERVER_ONLY_PATHS = [
  ...listPaths(
    "",
    "chatTeams crmIndexes crmOrgs deletionRequests inviteCodes oauthStates rateLimits",
  ),
  ...listPaths("members/owner/", "crmAccess crmCreateRequests"),
  ...listPaths(
    `${WORKSPACE_PATH}/`,
    `alertSuppressions analyses connectionCursors credentials crmAccounts crmRecordAliases crmRecords
    crmRecordKeys opportunityHashes
    leadLists leases ledgerChanges ledgers meetingReminders mentions mentionWeeks pipelineDays pushes
    reportState chatRequests`,
  ),
  `${WORKSPACE_PATH}/settings/crmDefaults`,
];

/** Each document names its owner and workspace, so that a rule which trusts those is detected. */
export const SERVER_ONLY_FIXTURES: Fixture[] = SERVER_ONLY_PATHS.map((path) => ({
  path,
  data: { memberId: "owner", workspaceId: WORKSPACE_ID },
  filters: [where("memberId", "==", "owner"), where("workspaceId", "==", WORKSPACE_ID)],
}));
