import {
  deleteAccountOperation,
  deleteMyDataOperation,
  removeMemberOperation,
} from "@ringnote/domains/accounts/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { deleteExpiredDocuments } from "./deleteExpiredDocuments";
import {
  requestAccountDeletion,
  requestDataDeletion,
  requestMemberRemoval,
} from "./requestDeletion";
import { resumeDeletions, runDeletion } from "./runDeletion";

export const deletionFeature: Feature = {
  operations: [
    implementOperation(deleteMyDataOperation, async (context, member) => {
      await requestDataDeletion(context, member);
      await runDeletion(context, member.id);
      return null;
    }),

    implementOperation(deleteAccountOperation, async (context, user) => {
      await requestAccountDeletion(context, user.id);
      await runDeletion(context, user.id);
      return null;
    }),

    implementOperation(removeMemberOperation, async (context, admin, { memberId }) => {
      await requestMemberRemoval(context, admin.workspaceId, memberId);
      await runDeletion(context, memberId);
      return null;
    }),
  ],
  jobs: [
    { name: "resumeDeletions", run: resumeDeletions },
    { name: "deleteExpiredDocuments", run: deleteExpiredDocuments },
  ],
};
