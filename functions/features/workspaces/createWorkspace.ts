import type { NewWorkspaceForm } from "@ringnote/domains/accounts/forms";
import type { Member } from "@ringnote/domains/accounts/member";
import type { Workspace } from "@ringnote/domains/accounts/workspace";
import { DEFAULT_CAPTURE_RULE } from "@ringnote/domains/capture/captureRule";
import { getEmailDomain } from "@ringnote/domains/email/address";
import { isFreeMailAddress } from "@ringnote/domains/email/freeMail";
import type { ServerContext } from "../../core/context";
import {
  getCaptureRuleReference,
  getMemberCollection,
  getWorkspaceCollection,
} from "../../core/documents";
import { addInviteCode } from "./inviteCodes";
import { assertNoMembership, buildMember, type Applicant } from "./newMember";

type CreatedWorkspace = { workspace: Workspace; admin: Member; inviteCode: string };

/** Creates a workspace with its capture rule and invite code. `applicant` becomes its admin. */
export const createWorkspace = (
  context: ServerContext,
  applicant: Applicant,
  form: NewWorkspaceForm,
): Promise<CreatedWorkspace> =>
  context.firestore.runTransaction(async (transaction) => {
    await assertNoMembership(context, transaction, applicant.id);

    const now = context.getTime();
    const reference = getWorkspaceCollection(context).doc();
    const workspace: Workspace = {
      id: reference.id,
      name: form.name,
      region: applicant.region,
      crmInstanceUrl: null,
      crmConnected: false,
      crmProblem: null,
      crmUnreadableName: null,
      crmIndexChangedAt: null,
      chatConnected: false,
      reviewBeforeCreate: form.reviewBeforeCreate,
      importHistory: form.importHistory,
      createdAt: now,
    };
    const admin = buildMember({ ...applicant, workspaceId: workspace.id, role: "admin" }, now);

    transaction.create(reference, workspace);
    transaction.create(getMemberCollection(context).doc(admin.id), admin);
    transaction.create(getCaptureRuleReference(context, workspace.id), {
      ...DEFAULT_CAPTURE_RULE,
      logCalls: form.logCalls,
      logTexts: form.logTexts,
      logEmails: form.logEmails,
      logMeetings: form.logMeetings,
      internalDomains: isFreeMailAddress(admin.email) ? [] : [getEmailDomain(admin.email)],
    });
    return { workspace, admin, inviteCode: addInviteCode(context, transaction, workspace.id) };
  });
