import {
  crmCreateRecordOperation,
  crmSearchOperation,
  getRecordDetailOperation,
  listOwnRecordsOperation,
  lookUpPhoneNumbersOperation,
  searchAccountsOperation,
} from "@ringnote/domains/crm/operations";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { enforceRateLimit, type RateLimit } from "../../core/rateLimit";
import { createCrmRecord } from "./createCrmRecord";
import { listOwnRecords } from "./listOwnRecords";
import { lookUpPhoneNumbers } from "./lookUpPhoneNumbers";
import { readRecordDetail } from "./readRecordDetail";
import { searchAccounts, searchCrmRecords } from "./searchCrmRecords";

const CREATE_RATE_LIMIT: RateLimit = {
  name: "createRecord",
  maxRequestCount: 60,
  windowMs: 5 * MINUTE_MS,
};

export const crmRecordsFeature: Feature = {
  operations: [
    implementOperation(crmSearchOperation, async (context, member, { text }) => ({
      records: await searchCrmRecords(context, member, text),
    })),
    implementOperation(searchAccountsOperation, async (context, member, { text }) => ({
      accounts: await searchAccounts(context, member, text),
    })),
    implementOperation(lookUpPhoneNumbersOperation, (context, member, { phonesE164 }) =>
      lookUpPhoneNumbers(context, member, phonesE164),
    ),
    implementOperation(listOwnRecordsOperation, (context, member, { cursor }) =>
      listOwnRecords(context, member, cursor),
    ),
    implementOperation(getRecordDetailOperation, (context, member, { recordId }) =>
      readRecordDetail(context, member, recordId),
    ),
    implementOperation(crmCreateRecordOperation, async (context, member, input) => {
      await enforceRateLimit(context, CREATE_RATE_LIMIT, member.id);
      return createCrmRecord(context, member, input);
    }),
  ],
};
