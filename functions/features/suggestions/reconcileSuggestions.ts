import type { Member } from "@ringnote/domains/accounts/member";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import type { Suggestion } from "@ringnote/domains/suggestions/suggestion";
import {
  buildSuggestedRecord,
  findEvidence,
  listEvidenceAddresses,
  type Evidence,
} from "@ringnote/domains/suggestions/suggestionRule";
import { xor } from "es-toolkit";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import {
  getInteractionCollection,
  readCaptureRule,
  readDocuments,
  readExclusions,
  readMember,
  readWorkspace,
} from "../../core/documents";
import type { DocumentChange } from "../../core/feature";
import { hasRecordWithEmail } from "../crmRecords/findRecords";
import { createAutomatically, RETRY_DELAY_MS } from "./createSuggestedRecord";
import { findDomainAccounts } from "./findDomainAccounts";
import { getSuggestionCollection } from "./suggestionDocuments";

const MAX_EVIDENCE_COUNT = 50;

const getSuggestionId = (workspaceId: string, address: string): string =>
  deriveId(workspaceId, "suggestion", address);

const readEvidence = async (
  context: ServerContext,
  { id, workspaceId }: Member,
  address: string,
): Promise<Evidence | null> => {
  const [interactions, { internalDomains }, exclusions] = await Promise.all([
    readDocuments(
      getInteractionCollection(context, workspaceId)
        .where("unmatchedEmails", "array-contains", address)
        .where("memberId", "==", id)
        .orderBy("startedAt", "desc")
        .limit(MAX_EVIDENCE_COUNT),
    ),
    readCaptureRule(context, workspaceId),
    readExclusions(context, id),
  ]);
  return findEvidence(address, interactions, { internalDomains, exclusions });
};

const buildSuggestion = async (
  context: ServerContext,
  member: Member,
  address: string,
  { reason, sourceInteractionId, displayName }: Evidence,
): Promise<Suggestion> => {
  const { workspaceId } = member;
  const [{ reviewBeforeCreate }, accounts] = await Promise.all([
    readWorkspace(context, workspaceId),
    findDomainAccounts(context, member, address),
  ]);
  const fields = buildSuggestedRecord(address, displayName, accounts[0] ?? null);
  // A missing last name, or several `accounts`, needs the member's review.
  const isAutomatic = !reviewBeforeCreate && fields.lastName !== "" && accounts.length <= 1;
  const now = context.getTime();
  return {
    id: getSuggestionId(workspaceId, address),
    workspaceId,
    memberId: member.id,
    sourceInteractionId,
    reason,
    fields,
    state: isAutomatic ? "approved" : "proposed",
    isAutomatic,
    recordId: null,
    refusalMessage: null,
    nextAttemptAt: isAutomatic ? now + RETRY_DELAY_MS : null,
    createdAt: now,
    updatedAt: now,
  };
};

/** Works from the stored interactions and not from the event, so order and repetition are harmless. */
const reconcileAddress = async (
  context: ServerContext,
  member: Member,
  address: string,
): Promise<void> => {
  const { workspaceId } = member;
  const collection = getSuggestionCollection(context, workspaceId);
  const reference = collection.doc(getSuggestionId(workspaceId, address));
  const snapshot = await reference.get();
  const stored = snapshot.data();
  const isSettled = stored?.state === "dismissed" || stored?.state === "created";
  if (stored && (isSettled || stored.memberId !== member.id)) return;

  const hasRecord = await hasRecordWithEmail(context, workspaceId, address);
  // The record can be this suggestion's own, from a creation that its retry has yet to confirm.
  if (hasRecord && stored?.state === "approved") return;

  const evidence = hasRecord ? null : await readEvidence(context, member, address);
  if (stored) {
    const precondition = { lastUpdateTime: snapshot.updateTime };
    if (!evidence) await tryConditionalWrite(reference.delete(precondition));
    else {
      const { reason, sourceInteractionId } = evidence;
      await tryConditionalWrite(reference.update({ reason, sourceInteractionId }, precondition));
    }
  } else if (evidence) {
    const suggestion = await buildSuggestion(context, member, address, evidence);
    const isNew = (await tryConditionalWrite(reference.create(suggestion))) !== null;
    if (isNew && suggestion.isAutomatic) await createAutomatically(context, member, suggestion);
  }
};

/** Proposes the addresses that a write made qualify, and withdraws those that no longer do. */
export const reconcileSuggestions = async (
  context: ServerContext,
  { before, after }: DocumentChange<Interaction>,
): Promise<void> => {
  const addresses = xor(listEvidenceAddresses(before), listEvidenceAddresses(after));
  const memberId = (after ?? before)?.memberId;
  const member = memberId && addresses.length > 0 ? await readMember(context, memberId) : null;
  if (!member) return;
  for (const address of addresses) await reconcileAddress(context, member, address);
};
