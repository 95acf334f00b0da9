import type { Member } from "@ringnote/domains/accounts/member";
import type { Workspace } from "@ringnote/domains/accounts/workspace";
import type { Alert } from "@ringnote/domains/alerts/alert";
import type { CaptureRule } from "@ringnote/domains/capture/captureRule";
import type { Exclusion } from "@ringnote/domains/capture/exclusion";
import type { Connection } from "@ringnote/domains/connections/connection";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import {
  getCaptureRulePath,
  getMemberCollectionPath,
  getWorkspaceCollectionPath,
  type MemberCollection,
  type WorkspaceCollection,
} from "@ringnote/domains/shared/paths";
import type { CollectionReference, DocumentReference, Query } from "firebase-admin/firestore";
import type { ServerContext } from "./context";
import { MEMBER_CONVERTER } from "./memberConverter";

type CollectionGetter<Document> = (
  context: ServerContext,
  parentId: string,
) => CollectionReference<Document>;

/** Returns a function that gives the typed `collection` of a workspace. */
export const defineWorkspaceCollection =
  <Document>(collection: WorkspaceCollection): CollectionGetter<Document> =>
  (context, workspaceId) =>
    context.firestore.collection(
      getWorkspaceCollectionPath(workspaceId, collection),
    ) as CollectionReference<Document>;

/** Returns a function that gives the typed `collection` of a member. */
export const defineMemberCollection =
  <Document>(collection: MemberCollection): CollectionGetter<Document> =>
  (context, memberId) =>
    context.firestore.collection(
      getMemberCollectionPath(memberId, collection),
    ) as CollectionReference<Document>;

/** Returns a function that gives the typed top-level collection `name`. */
export const defineRootCollection =
  <Document>(name: string): ((context: ServerContext) => CollectionReference<Document>) =>
  (context) =>
    context.firestore.collection(name) as CollectionReference<Document>;

/** Returns a query of `collection` across all workspaces. */
export const getCollectionGroup = <Document>(
  context: ServerContext,
  collection: WorkspaceCollection,
): Query<Document> => context.firestore.collectionGroup(collection) as Query as Query<Document>;

export const getInteractionCollection = defineWorkspaceCollection<Interaction>("interactions");
export const getAlertCollection = defineWorkspaceCollection<Alert>("alerts");
export const getConnectionCollection = defineWorkspaceCollection<Connection>("connections");
export const getOpportunityCollection =
  defineWorkspaceCollection<OpportunitySnapshot>("opportunities");

export const getWorkspaceCollection = defineRootCollection<Workspace>("workspaces");

export const getMemberCollection = (context: ServerContext): CollectionReference<Member> =>
  context.firestore.collection("members").withConverter(MEMBER_CONVERTER);

export const getCaptureRuleReference = (
  context: ServerContext,
  workspaceId: string,
): DocumentReference<CaptureRule> =>
  context.firestore.doc(getCaptureRulePath(workspaceId)) as DocumentReference<CaptureRule>;

export const readDocument = async <Document>(
  reference: DocumentReference<Document>,
): Promise<Document | null> => (await reference.get()).data() ?? null;

export const readRequiredDocument = async <Document>(
  reference: DocumentReference<Document>,
): Promise<Document> => {
  const document = await readDocument(reference);
  if (!document) throw new Error(`Document "${reference.path}" does not exist`);
  return document;
};

export const readDocuments = async <Document>(query: Query<Document>): Promise<Document[]> =>
  (await query.get()).docs.map((snapshot) => snapshot.data());

/** Returns the existing documents among `ids`, in the order of `ids`. */
export const readDocumentsById = async <Document>(
  collection: CollectionReference<Document>,
  ids: string[],
): Promise<Document[]> => {
  if (ids.length === 0) return [];
  const references = [...new Set(ids)].map((id) => collection.doc(id) as DocumentReference);
  const snapshots = await collection.firestore.getAll(...references);
  return snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.data() as Document);
};

export const readWorkspace = (context: ServerContext, workspaceId: string): Promise<Workspace> =>
  readRequiredDocument(getWorkspaceCollection(context).doc(workspaceId));

export const readCaptureRule = (
  context: ServerContext,
  workspaceId: string,
): Promise<CaptureRule> => readRequiredDocument(getCaptureRuleReference(context, workspaceId));

export const readMember = (context: ServerContext, memberId: string): Promise<Member | null> =>
  readDocument(getMemberCollection(context).doc(memberId));

export const getMemberQuery = (context: ServerContext, workspaceId: string): Query<Member> =>
  getMemberCollection(context).where("workspaceId", "==", workspaceId);

export const readMembers = (context: ServerContext, workspaceId: string): Promise<Member[]> =>
  readDocuments(getMemberQuery(context, workspaceId));

const getExclusionCollection = defineMemberCollection<Exclusion>("exclusions");

export const readExclusions = (context: ServerContext, memberId: string): Promise<Exclusion[]> =>
  readDocuments(getExclusionCollection(context, memberId));
