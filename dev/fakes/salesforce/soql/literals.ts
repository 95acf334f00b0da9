import { escapeRegExp } from "es-toolkit";
import type { FieldValue } from "../fieldDefinitions";
import { formatDateTime } from "../formatDateTime";
import type { NamedField } from "../objectSchema";
import { SalesforceApiError } from "../SalesforceApiError";
import { isSalesforceId, toLongId } from "../salesforceId";

const MAX_STRING_LITERAL_LENGTH = 4000;
const ESCAPED_CHARACTERS: Record<string, string> = {
  n: "\n",
  r: "\r",
  t: "\t",
  b: "\b",
  f: "\f",
  '"': '"',
  "'": "'",
  "\\": "\\",
};

export const createMalformedQueryError = (message: string): SalesforceApiError =>
  new SalesforceApiError("MALFORMED_QUERY", message);

const unescapeCharacter = (character: string): string => {
  const replacement = ESCAPED_CHARACTERS[character.toLowerCase()];
  if (replacement) return replacement;
  throw createMalformedQueryError(`Invalid string literal: illegal sequence '\\${character}'`);
};

const isIdField = ({ type }: NamedField): boolean => type === "id" || type === "reference";

/** Returns `value` in the form that comparisons use: text ignores case, and ids do not. */
export const toComparable = (field: NamedField, value: FieldValue): FieldValue =>
  typeof value === "string" && !isIdField(field) ? value.toLowerCase() : value;

const parseString = (field: NamedField, literal: string): string | null => {
  const text = literal.slice(1, -1).replace(/\\(.)/g, (_, next: string) => unescapeCharacter(next));
  if (text.length > MAX_STRING_LITERAL_LENGTH) {
    throw createMalformedQueryError("String literals can't be longer than 4000 characters");
  }
  if (text === "") return null;
  if (!isIdField(field)) return text;
  if (isSalesforceId(text)) return toLongId(text);
  throw new SalesforceApiError("INVALID_QUERY_FILTER_OPERATOR", `invalid ID field: ${text}`);
};

/** Refuses a literal whose form does not fit `field`, such as a quoted date. */
export const parseLiteral = (field: NamedField, literal: string): FieldValue => {
  if (/^null$/i.test(literal)) return null;
  switch (field.type) {
    case "boolean":
      if (/^(true|false)$/i.test(literal)) return /^true$/i.test(literal);
      break;
    case "int":
    case "double":
    case "currency":
      if (Number.isFinite(Number(literal))) return Number(literal);
      break;
    case "date":
      if (/^\d{4}-\d\d-\d\d$/.test(literal)) return literal;
      break;
    case "datetime":
      if (/^\d{4}-\d\d-\d\dT/.test(literal)) return formatDateTime(Date.parse(literal));
      break;
    default:
      if (literal.startsWith("'")) return parseString(field, literal);
  }
  throw new SalesforceApiError(
    "INVALID_FIELD",
    `value of filter criterion for field '${field.name}' must be of type ${field.type}`,
  );
};

export const parseLikePattern = (literal: string): RegExp => {
  const source = literal.slice(1, -1).replace(/\\?[^]/g, (token) => {
    if (token === "%") return ".*";
    if (token === "_") return ".";
    const last = token.slice(-1);
    const character = token.length === 1 || "%_".includes(last) ? last : unescapeCharacter(last);
    return escapeRegExp(character);
  });
  return new RegExp(`^${source}$`, "is");
};
