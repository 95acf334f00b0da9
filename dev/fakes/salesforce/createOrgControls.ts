import { addUser, type NewUser } from "./createOrgState";
import type { SalesforceFault } from "./faults";
import type { FieldDefinition } from "./fieldDefinitions";
import { approveRequest, parseAuthorizationRequest } from "./oauth/authorization";
import {
  getStoredRecord,
  listLiveRecords,
  type DuplicateRule,
  type OrgOptions,
  type SalesforceRecord,
  type ValidationRule,
} from "./orgState";
import { convertLead, mergeRecords } from "./recordLifecycle";
import type { ObjectType } from "./standardObjects";
import { getIdentityUrl, type Tenant } from "./tenant";
import { createSystemWriter, deleteRecord, insertRecord, updateRecord } from "./writeRecords";

type Tokens = {
  accessToken: string;
  refreshToken: string;
  instanceUrl: string;
  identityUrl: string;
};

/** What a Salesforce admin or user could do in one org. None of it counts as an API call. */
export type FakeSalesforceOrg = {
  id: string;
  adminUserId: string;
  options: OrgOptions;

  addUser: (user: NewUser) => string;
  /** May set read-only fields, such as `CreatedDate`. Returns the id. */
  insertRecord: (type: ObjectType, fields: Record<string, unknown>) => string;
  updateRecord: (id: string, fields: Record<string, unknown>) => void;
  deleteRecord: (id: string) => void;
  /** Also returns a deleted record. */
  getRecord: (id: string) => SalesforceRecord;
  /** Oldest first, without deleted records. */
  listRecords: (type: ObjectType) => SalesforceRecord[];
  convertLead: (leadId: string) => { contactId: string; accountId: string };
  mergeRecords: (masterId: string, duplicateId: string) => void;

  setAccess: (userId: string, recordId: string, canRead: boolean) => void;
  addValidationRule: (rule: ValidationRule) => void;
  addDuplicateRule: (rule: DuplicateRule) => void;
  /** Adds a text field, unless `field` names another type. */
  addCustomField: (type: ObjectType, name: string, field?: Partial<FieldDefinition>) => void;

  /** Creates an approval without the consent page. `userId` defaults to the admin. */
  issueTokens: (userId?: string) => Tokens;
  /** Presses Allow on the consent page at `authorizeUrl`, and returns the callback URL. */
  approveAuthorization: (authorizeUrl: string, userId?: string) => string;
  expireAccessTokens: () => void;
  revokeTokens: () => void;
  getGrantCount: () => number;
  getRefreshCount: () => number;

  injectFault: (fault: SalesforceFault) => void;
  clearFaults: () => void;
  getApiCallCount: () => number;
  /** The method and decoded URL of each data API call. */
  listApiCalls: () => string[];
};

export const createOrgControls = (
  origin: string,
  { org, grants, faults, apiCalls }: Tenant,
): FakeSalesforceOrg => ({
  id: org.id,
  adminUserId: org.adminUserId,
  options: org.options,

  addUser: (user) => addUser(org, user),
  insertRecord: (type, fields) => insertRecord(createSystemWriter(org), type, fields),
  updateRecord: (id, fields) =>
    updateRecord(createSystemWriter(org), getStoredRecord(org, id), fields),
  deleteRecord: (id) => deleteRecord(createSystemWriter(org), getStoredRecord(org, id)),
  getRecord: (id) => ({ ...getStoredRecord(org, id).fields }),
  listRecords: (type) => listLiveRecords(org, type).map(({ fields }) => ({ ...fields })),
  convertLead: (leadId) => convertLead(org, leadId),
  mergeRecords: (masterId, duplicateId) => mergeRecords(org, masterId, duplicateId),

  setAccess: (userId, recordId, canRead) =>
    void org.accessOverrides.set(`${userId}:${recordId}`, canRead),
  addValidationRule: (rule) => void org.validationRules.push(rule),
  addDuplicateRule: (rule) => void org.duplicateRules.push(rule),
  addCustomField: (type, name, field) =>
    void org.customFields.set(type, {
      ...org.customFields.get(type),
      [name]: { type: "string", length: 255, ...field },
    }),

  issueTokens: (userId = org.adminUserId) => {
    const { accessToken, refreshToken } = grants.createGrant(userId, [
      "api",
      "refresh_token",
      "id",
    ]);
    const identityUrl = getIdentityUrl(origin, org.id, userId);
    return { accessToken, refreshToken: refreshToken ?? "", instanceUrl: origin, identityUrl };
  },
  approveAuthorization: (authorizeUrl, userId = org.adminUserId) =>
    approveRequest(parseAuthorizationRequest(new URL(authorizeUrl).searchParams), grants, userId),
  expireAccessTokens: grants.expireAccessTokens,
  revokeTokens: grants.revokeAll,
  getGrantCount: grants.getGrantCount,
  getRefreshCount: grants.getRefreshCount,

  injectFault: (fault) => void faults.push({ ...fault }),
  clearFaults: () => void faults.splice(0),
  getApiCallCount: () => apiCalls.length,
  listApiCalls: () => [...apiCalls],
});
