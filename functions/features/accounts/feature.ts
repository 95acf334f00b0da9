import {
  deleteAccountOperation,
  deleteMyDataOperation,
} from "@ringnote/domains/accounts/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { deleteExpiredDocuments } from "./deleteExpiredDocuments";
import { requestAccountDeletion, requestDataDeletion } from "./requestDeletion";
import { resumeDeletions, runDeletion } from "./runDeletion";

export const accountsFeature: Feature = {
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
  ],
  jobs: [
    { name: "resumeDeletions", run: resumeDeletions },
    { name: "deleteExpiredDocuments", run: deleteExpiredDocuments },
  ],
};
