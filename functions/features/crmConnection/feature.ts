import {
  checkCrmSetupOperation,
  disconnectCrmOperation,
  getCrmStatusOperation,
  getRequiredCrmFieldsOperation,
  linkCrmUserOperation,
  listCrmUsersOperation,
  saveCrmDefaultsOperation,
} from "@ringnote/domains/crmConnection/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { readCrmDefaults, readRequiredFields, saveCrmDefaults } from "../crmOrg/crmDefaults";
import { throwCrmOperationError } from "../crmOrg/throwCrmOperationError";
import { checkCrmSetup, checkDueOrgs } from "./checkCrmSetup";
import { readCrmStatus } from "./crmStatus";
import { disconnectCrm } from "./disconnectCrm";
import { listCrmUsers, setCrmUserLink } from "./linkCrmUsers";

export const crmConnectionFeature: Feature = {
  jobs: [{ name: "checkCrmSetups", run: checkDueOrgs }],
  operations: [
    implementOperation(getCrmStatusOperation, (context, { workspaceId }) =>
      readCrmStatus(context, workspaceId),
    ),

    implementOperation(checkCrmSetupOperation, async (context, { workspaceId }) => {
      await checkCrmSetup(context, workspaceId).catch(throwCrmOperationError);
      return readCrmStatus(context, workspaceId);
    }),

    implementOperation(disconnectCrmOperation, async (context, { workspaceId }) => {
      await disconnectCrm(context, workspaceId);
      return null;
    }),

    implementOperation(listCrmUsersOperation, (context, { workspaceId }) =>
      listCrmUsers(context, workspaceId),
    ),

    implementOperation(linkCrmUserOperation, async (context, { workspaceId }, link) => {
      await setCrmUserLink(context, workspaceId, link);
      return null;
    }),

    implementOperation(getRequiredCrmFieldsOperation, async (context, { workspaceId }) => ({
      ...(await readRequiredFields(context, workspaceId)),
      defaults: await readCrmDefaults(context, workspaceId),
    })),

    implementOperation(saveCrmDefaultsOperation, async (context, { workspaceId }, defaults) => {
      await saveCrmDefaults(context, workspaceId, defaults);
      return null;
    }),
  ],
};
