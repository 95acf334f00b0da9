import type { Query, ValueCondition, WhereClause } from "@jetstreamapp/soql-parser-js";
import type { FieldValue } from "../fieldDefinitions";
import { isFilterable } from "../objectSchema";
import type { OrgState, StoredRecord } from "../orgState";
import { SalesforceApiError } from "../SalesforceApiError";
import type { ObjectType } from "../standardObjects";
import { readFieldPath, resolveFieldPath } from "./fieldPath";
import {
  createMalformedQueryError,
  parseLikePattern,
  parseLiteral,
  toComparable,
} from "./literals";

type Predicate = (record: StoredRecord) => boolean;
type Condition = ValueCondition & { valueQuery?: Query };
type Token = "(" | ")" | "AND" | "OR" | "NOT" | Condition;

export type WhereScope = {
  org: OrgState;
  type: ObjectType;
  /** Returns the values of a semi-join, as in `Id IN (SELECT ...)`. */
  selectValues: (query: Query) => FieldValue[];
};

/** The parser returns a linked list with parenthesis counts, and no tree. */
export const flattenWhere = (clause: WhereClause): Token[] => {
  const left = (clause.left ?? {}) as Partial<Condition>;
  return [
    ...Array<Token>(left.openParen ?? 0).fill("("),
    ...(left.operator ? [left as Condition] : []),
    ...Array<Token>(left.closeParen ?? 0).fill(")"),
    ...("right" in clause ? [clause.operator, ...flattenWhere(clause.right)] : []),
  ];
};

const compileCondition = (scope: WhereScope, condition: Condition): Predicate => {
  const path = resolveFieldPath(scope.org, scope.type, condition.field);
  const { field } = path;
  if (!isFilterable(field)) {
    const message = `field '${field.name}' can not be filtered in a query call`;
    throw new SalesforceApiError("INVALID_FIELD", message);
  }
  const readValue = (record: StoredRecord): FieldValue =>
    toComparable(field, readFieldPath(scope.org, record, path));

  const operator = condition.operator.toUpperCase();
  if (operator === "LIKE") {
    const pattern = parseLikePattern(String(condition.value));
    return (record) => readValue(record) !== null && pattern.test(String(readValue(record)));
  }
  const operands = condition.valueQuery
    ? scope.selectValues(condition.valueQuery)
    : [condition.value].flat().map((literal) => toComparable(field, parseLiteral(field, literal)));
  const operandSet = new Set(operands);
  if (["=", "IN"].includes(operator)) return (record) => operandSet.has(readValue(record));
  if (["!=", "<>", "NOT IN"].includes(operator)) {
    return (record) => !operandSet.has(readValue(record));
  }
  const [operand = null] = operands;
  return (record) => {
    const value = readValue(record);
    if (value === null || operand === null) return false;
    if (value === operand) return operator.endsWith("=");
    return operator.startsWith("<") ? value < operand : value > operand;
  };
};

const compileOperand = (scope: WhereScope, tokens: Token[]): Predicate => {
  const token = tokens.shift();
  if (token === "NOT") {
    const predicate = compileOperand(scope, tokens);
    return (record) => !predicate(record);
  }
  if (token === "(") {
    const predicate = compileExpression(scope, tokens);
    if (tokens.shift() !== ")") throw createMalformedQueryError("expecting a right parenthesis");
    return predicate;
  }
  if (typeof token !== "object") throw createMalformedQueryError(`unexpected token: ${token}`);
  return compileCondition(scope, token);
};

/** SOQL has no operator precedence: mixing AND with OR needs parentheses. */
const compileExpression = (scope: WhereScope, tokens: Token[]): Predicate => {
  const operands = [compileOperand(scope, tokens)];
  const operator = tokens[0];
  while (tokens[0] === "AND" || tokens[0] === "OR") {
    const token = tokens.shift();
    if (token !== operator) throw createMalformedQueryError(`unexpected token: ${String(token)}`);
    operands.push(compileOperand(scope, tokens));
  }
  return operator === "OR"
    ? (record) => operands.some((operand) => operand(record))
    : (record) => operands.every((operand) => operand(record));
};

export const compileWhere = (scope: WhereScope, clause: WhereClause | undefined): Predicate =>
  clause ? compileExpression(scope, flattenWhere(clause)) : () => true;
