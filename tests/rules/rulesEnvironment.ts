import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import type { Role } from "@ringnote/domains/accounts/member";
import { buildMember } from "@ringnote/functions/features/workspaces/newMember";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import {
  type FirestoreError,
  setLogLevel,
  type DocumentData,
  type Firestore,
} from "firebase/firestore";

/** `owner` is the rep whom the document belongs to; `rep` is a teammate of theirs. */
export const ACTORS = [
  "anonymous",
  "otherWorkspace",
  "removed",
  "rep",
  "owner",
  "manager",
  "admin",
] as const;
export type Actor = (typeof ACTORS)[number];

export const RULES = readFileSync(new URL("../../firestore.rules", import.meta.url), "utf8");
export const WORKSPACE_ID = "fernhill";
export const WORKSPACE_PATH = `workspaces/${WORKSPACE_ID}`;
export const CAPTURE_AFTER = 1_000_000;

export const buildMemberDocument = (id: string, role: Role, workspaceId = WORKSPACE_ID) => ({
  ...buildMember(
    {
      id,
      workspaceId,
      role,
      email: `${id}@fernhill.example`,
      displayName: id,
      timezone: "UTC",
      region: "US",
    },
    0,
  ),
  crmUserId: `crm-${id}`,
  captureAfter: CAPTURE_AFTER,
});

/** Resolves to false when the rules deny `request`. Any other failure rejects. */
export const isAllowed = (request: Promise<unknown>) =>
  request.then(
    () => true,
    (error: FirestoreError) => {
      if (error.code === "permission-denied") return false;
      throw error;
    },
  );

/** Loads firestore.rules into a project of its own, with one member for each role. */
export const createRulesEnvironment = async () => {
  // The SDK logs every denied write.
  setLogLevel("silent");
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: RULES },
  });

  const createClient = (actor: Actor) =>
    (actor === "anonymous"
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor)
    ).firestore() as unknown as Firestore;
  const clients = Object.fromEntries(ACTORS.map((actor) => [actor, createClient(actor)]));

  const serverApp = initializeApp({ projectId }, projectId);

  /** Writes `data` as the server does, or deletes the document when `data` is null. */
  const writeAsServer = (path: string, data: DocumentData | null) => {
    const reference = getFirestore(serverApp).doc(path);
    return data ? reference.set(data) : reference.delete();
  };

  for (const member of [
    buildMemberDocument("owner", "rep"),
    buildMemberDocument("rep", "rep"),
    buildMemberDocument("manager", "manager"),
    buildMemberDocument("admin", "admin"),
    buildMemberDocument("otherWorkspace", "admin", "tessel"),
  ]) {
    await writeAsServer(`members/${member.id}`, member);
  }

  return {
    clients: clients as Record<Actor, Firestore>,
    writeAsServer,
    stop: () => Promise.all([environment.cleanup(), deleteApp(serverApp)]),
  };
};

export type RulesEnvironment = Awaited<ReturnType<typeof createRulesEnvironment>>;
