import { isValidTimezone } from "@ringnote/domains/shared/localTime";
import type { Member } from "@ringnote/domains/accounts/member";
import { memoize } from "es-toolkit";
import type { FirestoreDataConverter } from "firebase-admin/firestore";

const isKnownTimezone = memoize(isValidTimezone);

/**
 * Reads a time zone that this runtime does not know as UTC. The member writes the field, the rules
 * can check only its form, and every local date computed from an unknown zone is invalid.
 */
export const MEMBER_CONVERTER: FirestoreDataConverter<Member> = {
  toFirestore: (member) => member,
  fromFirestore: (snapshot) => {
    const member = snapshot.data() as Member;
    return isKnownTimezone(member.timezone) ? member : { ...member, timezone: "UTC" };
  },
};
