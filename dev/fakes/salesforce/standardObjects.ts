import {
  defineReference,
  defineText,
  markCreateOnly,
  markReadOnly,
  markRequired,
  type FieldDefinition,
  type FieldDefinitions,
} from "./fieldDefinitions";

const FLAG: FieldDefinition = { type: "boolean", defaultValue: false };
const DATE: FieldDefinition = { type: "date" };
const DATE_TIME: FieldDefinition = { type: "datetime" };
const INTEGER: FieldDefinition = { type: "int" };
const PICKLIST: FieldDefinition = { type: "picklist", length: 255 };
const LONG_TEXT: FieldDefinition = { type: "textarea", length: 32_000 };
const OWNER = markRequired(defineReference("User"));

export const SYSTEM_FIELDS: FieldDefinitions = {
  Id: markReadOnly({ type: "id" }),
  IsDeleted: markReadOnly(FLAG),
  CreatedDate: markReadOnly(DATE_TIME),
  CreatedById: markReadOnly(defineReference("User")),
  LastModifiedDate: markReadOnly(DATE_TIME),
  SystemModstamp: markReadOnly(DATE_TIME),
};

const PERSON_FIELDS: FieldDefinitions = {
  FirstName: defineText(40),
  LastName: markRequired(defineText(80)),
  Name: markReadOnly(defineText(121)),
  Title: defineText(128),
  Email: { type: "email", length: 80 },
  Phone: defineText(40),
  MobilePhone: defineText(40),
  LeadSource: PICKLIST,
  Description: LONG_TEXT,
  OwnerId: OWNER,
  LastActivityDate: markReadOnly(DATE),
};

const ACTIVITY_FIELDS: FieldDefinitions = {
  Subject: defineText(255),
  Description: LONG_TEXT,
  ActivityDate: DATE,
  WhoId: defineReference("Contact", "Lead"),
  WhatId: defineReference("Account", "Opportunity"),
  AccountId: markReadOnly(defineReference("Account")),
  OwnerId: OWNER,
  IsArchived: markReadOnly(FLAG),
  IsRecurrence: markCreateOnly(FLAG),
};

const defineSubtype = (...restrictedValues: [string, ...string[]]): FieldDefinition =>
  markCreateOnly({ ...PICKLIST, restrictedValues, defaultValue: restrictedValues[0] });

export type StandardObject = { keyPrefix: string; isWritable: boolean; fields: FieldDefinitions };

export const STANDARD_OBJECTS = {
  Account: {
    keyPrefix: "001",
    isWritable: true,
    fields: {
      Name: markRequired(defineText(255)),
      Website: defineText(255),
      Phone: defineText(40),
      BillingCountry: defineText(80),
      OwnerId: OWNER,
      MasterRecordId: markReadOnly(defineReference("Account")),
      LastActivityDate: markReadOnly(DATE),
    },
  },
  Contact: {
    keyPrefix: "003",
    isWritable: true,
    fields: {
      ...PERSON_FIELDS,
      HomePhone: defineText(40),
      OtherPhone: defineText(40),
      MailingCountry: defineText(80),
      AccountId: defineReference("Account"),
      MasterRecordId: markReadOnly(defineReference("Contact")),
    },
  },
  Lead: {
    keyPrefix: "00Q",
    isWritable: true,
    fields: {
      ...PERSON_FIELDS,
      Company: markRequired(defineText(255)),
      Country: defineText(80),
      Website: defineText(255),
      Status: markRequired({ ...PICKLIST, defaultValue: "Open - Not Contacted" }),
      IsConverted: markReadOnly(FLAG),
      ConvertedContactId: markReadOnly(defineReference("Contact")),
      ConvertedAccountId: markReadOnly(defineReference("Account")),
      ConvertedOpportunityId: markReadOnly(defineReference("Opportunity")),
      MasterRecordId: markReadOnly(defineReference("Lead")),
    },
  },
  Opportunity: {
    keyPrefix: "006",
    isWritable: true,
    fields: {
      Name: markRequired(defineText(120)),
      StageName: markRequired(PICKLIST),
      CloseDate: markRequired(DATE),
      Amount: { type: "currency" },
      AccountId: defineReference("Account"),
      OwnerId: OWNER,
      IsClosed: markReadOnly(FLAG),
      IsWon: markReadOnly(FLAG),
      LastActivityDate: markReadOnly(DATE),
    },
  },
  OpportunityContactRole: {
    keyPrefix: "00K",
    isWritable: true,
    fields: {
      OpportunityId: markCreateOnly(markRequired(defineReference("Opportunity"))),
      ContactId: markRequired(defineReference("Contact")),
      Role: PICKLIST,
      IsPrimary: FLAG,
    },
  },
  Task: {
    keyPrefix: "00T",
    isWritable: true,
    fields: {
      ...ACTIVITY_FIELDS,
      TaskSubtype: defineSubtype("Task", "Call", "Email", "ListEmail", "LinkedIn", "Cadence"),
      CallType: { ...PICKLIST, restrictedValues: ["Inbound", "Outbound", "Internal"] },
      CallDurationInSeconds: INTEGER,
      CallDisposition: defineText(255),
      CallObject: defineText(255),
      Status: markRequired({ ...PICKLIST, defaultValue: "Not Started" }),
      Priority: markRequired({ ...PICKLIST, defaultValue: "Normal" }),
      IsClosed: markReadOnly(FLAG),
      CompletedDateTime: markReadOnly(DATE_TIME),
      IsReminderSet: FLAG,
      ReminderDateTime: DATE_TIME,
    },
  },
  Event: {
    keyPrefix: "00U",
    isWritable: true,
    fields: {
      ...ACTIVITY_FIELDS,
      EventSubtype: defineSubtype("Event"),
      Location: defineText(255),
      StartDateTime: DATE_TIME,
      EndDateTime: DATE_TIME,
      ActivityDateTime: DATE_TIME,
      DurationInMinutes: INTEGER,
      IsAllDayEvent: FLAG,
      IsPrivate: FLAG,
      IsReminderSet: FLAG,
    },
  },
  TaskRelation: {
    keyPrefix: "0RT",
    isWritable: false,
    fields: { TaskId: defineReference("Task"), RelationId: defineReference("Contact", "Lead") },
  },
  EventRelation: {
    keyPrefix: "0RE",
    isWritable: false,
    fields: {
      EventId: defineReference("Event"),
      RelationId: defineReference("Contact", "Lead"),
      IsParent: FLAG,
    },
  },
  User: {
    keyPrefix: "005",
    isWritable: false,
    fields: {
      Name: defineText(121),
      Username: defineText(80),
      Email: { type: "email", length: 128 },
      IsActive: { ...FLAG, defaultValue: true },
      UserType: { ...PICKLIST, defaultValue: "Standard" },
      TimeZoneSidKey: { ...PICKLIST, defaultValue: "America/Los_Angeles" },
    },
  },
  OpportunityStage: {
    keyPrefix: "01J",
    isWritable: false,
    fields: {
      ApiName: defineText(255),
      MasterLabel: defineText(255),
      SortOrder: INTEGER,
      IsActive: { ...FLAG, defaultValue: true },
      IsClosed: FLAG,
      IsWon: FLAG,
    },
  },
  TaskStatus: {
    keyPrefix: "01J",
    isWritable: false,
    fields: {
      ApiName: defineText(255),
      MasterLabel: defineText(255),
      SortOrder: INTEGER,
      IsClosed: FLAG,
      IsDefault: FLAG,
    },
  },
  CurrencyType: {
    keyPrefix: "01L",
    isWritable: false,
    fields: {
      IsoCode: defineText(3),
      ConversionRate: { type: "double" },
      IsCorporate: FLAG,
      IsActive: { ...FLAG, defaultValue: true },
    },
  },
} satisfies Record<string, StandardObject>;

export type ObjectType = keyof typeof STANDARD_OBJECTS;
