import { getReparentingChanges } from "./activities";
import { getStoredRecord, listLiveRecords, type OrgState } from "./orgState";
import { createSystemWriter, deleteRecord, insertRecord, updateRecord } from "./writeRecords";

const moveRelatedRecords = (org: OrgState, fromId: string, toId: string): void => {
  const writer = createSystemWriter(org);
  for (const activity of [...(org.activitiesByRelatedId.get(fromId) ?? [])]) {
    updateRecord(writer, activity, getReparentingChanges(activity, fromId, toId));
  }
  for (const role of listLiveRecords(org, "OpportunityContactRole")) {
    if (role.fields.ContactId === fromId) updateRecord(writer, role, { ContactId: toId });
  }
};

/** Creates an account and a contact from the lead, and moves its activities to the contact. */
export const convertLead = (
  org: OrgState,
  leadId: string,
): { contactId: string; accountId: string } => {
  const writer = createSystemWriter(org);
  const lead = getStoredRecord(org, leadId);
  const { FirstName, LastName, Title, Email, Phone, MobilePhone, OwnerId } = lead.fields;
  const accountId = insertRecord(writer, "Account", { Name: lead.fields.Company, OwnerId });
  const contactId = insertRecord(writer, "Contact", {
    FirstName,
    LastName,
    Title,
    Email,
    Phone,
    MobilePhone,
    OwnerId,
    MailingCountry: lead.fields.Country,
    AccountId: accountId,
  });
  moveRelatedRecords(org, leadId, contactId);
  updateRecord(writer, lead, {
    IsConverted: true,
    Status: "Closed - Converted",
    ConvertedAccountId: accountId,
    ConvertedContactId: contactId,
  });
  return { contactId, accountId };
};

/** Deletes the contact or lead `duplicateId` and moves its activities and roles to `masterId`. */
export const mergeRecords = (org: OrgState, masterId: string, duplicateId: string): void => {
  const writer = createSystemWriter(org);
  const duplicate = getStoredRecord(org, duplicateId);
  moveRelatedRecords(org, duplicateId, masterId);
  updateRecord(writer, duplicate, { MasterRecordId: masterId });
  deleteRecord(writer, duplicate);
  updateRecord(writer, getStoredRecord(org, masterId), {});
};
