import {
  type CrmDefaults,
  isValidFieldValue,
  type RequiredCrmField,
} from "@ringnote/domains/crmConnection/crmDefaults";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { defineWorkspaceCollection, readDocument } from "../../core/documents";
import { describeRequiredFields } from "../../providers/salesforce/orgSchema";
import { getSalesforceClient } from "./salesforceClient";
import { throwCrmOperationError } from "./throwCrmOperationError";

const DOCUMENT_ID = "crmDefaults";

const getSettingsCollection = defineWorkspaceCollection<CrmDefaults>("settings");

export const readCrmDefaults = async (
  context: ServerContext,
  workspaceId: string,
): Promise<CrmDefaults> =>
  (await readDocument(getSettingsCollection(context, workspaceId).doc(DOCUMENT_ID))) ?? {
    lead: {},
    contact: {},
  };

export const readRequiredFields = async (
  context: ServerContext,
  workspaceId: string,
): Promise<Record<keyof CrmDefaults, RequiredCrmField[]>> => {
  const client = getSalesforceClient(context, workspaceId);
  const [lead, contact] = await Promise.all([
    describeRequiredFields(client, "Lead"),
    describeRequiredFields(client, "Contact"),
  ]).catch(throwCrmOperationError);
  return { lead, contact };
};

/** Drops blank values and fields that the org does not require. */
const selectValues = (
  fields: RequiredCrmField[],
  values: Record<string, string>,
): Record<string, string> =>
  Object.fromEntries(
    fields.flatMap((field) => {
      const value = values[field.name]?.trim();
      if (!value) return [];
      if (isValidFieldValue(field, value)) return [[field.name, value]];
      throw new OperationError("crm_default_invalid", { label: field.label });
    }),
  );

export const saveCrmDefaults = async (
  context: ServerContext,
  workspaceId: string,
  defaults: CrmDefaults,
): Promise<void> => {
  const { lead, contact } = await readRequiredFields(context, workspaceId);
  await getSettingsCollection(context, workspaceId)
    .doc(DOCUMENT_ID)
    .set({
      lead: selectValues(lead, defaults.lead),
      contact: selectValues(contact, defaults.contact),
    });
};
