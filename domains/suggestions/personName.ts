import { parseFullName } from "parse-full-name";
import { NEW_RECORD_MAX_LENGTHS } from "../crm/newRecord";
import { truncateText } from "../shared/truncateText";

export type PersonName = { firstName: string; lastName: string };

/** A company or a note after the name, as in `Jo Doe | Acme`, `Jo Doe (Acme)` or `Jo via Acme`. */
const NAME_SUFFIX_PATTERN = /\s*[|([<].*$|\s(?:[-–—@/]|via|from|at)\s.*$/;

const parseName = (text: string): PersonName => {
  const words = text.trim();
  if (!/[\s,]/.test(words)) return { firstName: words, lastName: "" };
  const { first = "", middle = "", last = "" } = parseFullName(words);
  return { firstName: `${first} ${middle}`.trim(), lastName: last };
};

/** `john.doe2` gives John Doe. A single word, such as `jdoe`, gives no name. */
const parseLocalPart = (address: string): PersonName | null => {
  const words = address.replace(/[+@].*/, "").match(/\p{L}+/gu) ?? [];
  const hasLastName = words.length > 1 && (words.at(-1)?.length ?? 0) > 1;
  return hasLastName ? parseName(words.join(" ")) : null;
};

/** Takes the name from `displayName`, or else from `address`. `lastName` can be blank. */
export const derivePersonName = (displayName: string | null, address: string): PersonName => {
  const text = (displayName ?? "").replace(/^['"]|['"]$/g, "").replace(NAME_SUFFIX_PATTERN, "");
  const displayed = parseName(text.includes("@") ? "" : text);
  const { firstName, lastName } = displayed.lastName
    ? displayed
    : (parseLocalPart(address) ?? displayed);
  return {
    firstName: truncateText(firstName, NEW_RECORD_MAX_LENGTHS.firstName),
    lastName: truncateText(lastName, NEW_RECORD_MAX_LENGTHS.lastName),
  };
};
