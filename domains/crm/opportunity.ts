/** `workspaces/{workspaceId}/opportunities/{id}`: an open Salesforce Opportunity. */
export type OpportunitySnapshot = {
  id: string;
  workspaceId: string;
  ownerCrmUserId: string;
  name: string;
  accountId: string | null;
  accountName: string | null;
  /** Contacts that have a role on the opportunity. */
  contactIds: string[];
  stage: string;
  stageSortOrder: number;
  /** True in the org's last two active open stages. */
  isLateStage: boolean;
  /** A decimal string in `currencyCode`. */
  amount: string | null;
  currencyCode: string;
  /** `amount` as a decimal string in `corporateCurrencyCode`, the only form that may be summed. */
  corporateAmount: string | null;
  corporateCurrencyCode: string;
  /** `yyyy-MM-dd`. */
  closeDate: string;
  /** The latest activity in Salesforce that is not in the future. */
  lastActivityAt: number | null;
  createdAt: number;
  fetchedAt: number;
};
