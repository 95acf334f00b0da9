import {
  createWorkspaceOperation,
  getInviteCodeOperation,
  joinWorkspaceOperation,
  regenerateInviteCodeOperation,
  setMemberRoleOperation,
  updateCaptureRuleOperation,
  updateWorkspaceOperation,
} from "@ringnote/domains/accounts/operations";
import { getCaptureRuleReference, getWorkspaceCollection } from "../../core/documents";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { linkMemberToChatUser } from "../chat/linkChatUsers";
import { markSettingsChanged } from "../connections/markSettingsChanged";
import { linkMemberToCrmUser } from "../crmConnection/linkCrmUsers";
import { createWorkspace } from "./createWorkspace";
import { readInviteCode, replaceInviteCode } from "./inviteCodes";
import { joinWorkspace } from "./joinWorkspace";
import { setMemberRole } from "./members";
import { toApplicant } from "./newMember";

export const workspacesFeature: Feature = {
  operations: [
    implementOperation(createWorkspaceOperation, async (context, user, input) => {
      const { workspace } = await createWorkspace(context, toApplicant(user, input), input);
      return { workspaceId: workspace.id };
    }),

    implementOperation(joinWorkspaceOperation, async (context, user, input) => {
      const member = await joinWorkspace(context, toApplicant(user, input), input.code);
      await linkMemberToCrmUser(context, member);
      await linkMemberToChatUser(context, member);
      return { workspaceId: member.workspaceId };
    }),

    implementOperation(getInviteCodeOperation, async (context, { workspaceId }) => ({
      code: await readInviteCode(context, workspaceId),
    })),

    implementOperation(regenerateInviteCodeOperation, async (context, { workspaceId }) => ({
      code: await context.firestore.runTransaction((transaction) =>
        replaceInviteCode(context, transaction, workspaceId),
      ),
    })),

    implementOperation(setMemberRoleOperation, async (context, admin, { memberId, role }) => {
      await setMemberRole(context, admin.workspaceId, memberId, role);
      return null;
    }),

    implementOperation(updateCaptureRuleOperation, async (context, admin, captureRule) => {
      await getCaptureRuleReference(context, admin.workspaceId).set(captureRule);
      await markSettingsChanged(context, admin.workspaceId);
      return null;
    }),

    implementOperation(updateWorkspaceOperation, async (context, admin, settings) => {
      await getWorkspaceCollection(context).doc(admin.workspaceId).set(settings, { merge: true });
      await markSettingsChanged(context, admin.workspaceId);
      return null;
    }),
  ],
};
