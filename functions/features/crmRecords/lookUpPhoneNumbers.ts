import type { Member } from "@ringnote/domains/accounts/member";
import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import type { PhoneLookupResult } from "@ringnote/domains/crm/operations";
import { uniq } from "es-toolkit";
import type { ServerContext } from "../../core/context";
import { lookUpRecords } from "./matchCounterparts";
import { checkRecordAccess } from "./recordAccess";

/** `phonesE164` can be personal numbers: nothing here may store or log them. */
export const lookUpPhoneNumbers = async (
  context: ServerContext,
  member: Member,
  phonesE164: string[],
): Promise<PhoneLookupResult> => {
  const { workspaceId } = member;
  const requests = phonesE164.map((phoneE164) => ({ phoneE164 }));
  const { recordsByKey, areMissesFinal } = await lookUpRecords(context, workspaceId, requests);
  const records = [...recordsByKey.values()].flat();
  const canRead = await checkRecordAccess(context, workspaceId, [{ member, records }]);

  const resultsById = new Map<string, CrmRecord>();
  const unresolvedPhonesE164: string[] = [];
  for (const phoneE164 of phonesE164) {
    const found = recordsByKey.get(phoneE164);
    if (found ? found.some((record) => canRead(member, record) === null) : !areMissesFinal) {
      unresolvedPhonesE164.push(phoneE164);
      continue;
    }
    for (const record of found?.filter((candidate) => canRead(member, candidate)) ?? []) {
      // The survivor of a merge or a conversion can lack the number that led to it.
      const knownPhones = (resultsById.get(record.id) ?? record).phonesE164;
      resultsById.set(record.id, { ...record, phonesE164: uniq([...knownPhones, phoneE164]) });
    }
  }
  return { records: [...resultsById.values()], unresolvedPhonesE164 };
};
