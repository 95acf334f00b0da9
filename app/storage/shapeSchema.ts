import { mixed, type Schema } from "yup";

/** The expected `typeof` of each required field, or the shape of a nested object. */
export type Shape = { [field: string]: "string" | "number" | "boolean" | "array" | Shape };

const hasShape = (value: unknown, shape: Shape): boolean =>
  typeof value === "object" &&
  value !== null &&
  Object.entries(shape).every(([field, expectedType]) => {
    const fieldValue = (value as Record<string, unknown>)[field];
    if (typeof expectedType === "object") return hasShape(fieldValue, expectedType);
    return expectedType === "array"
      ? Array.isArray(fieldValue)
      : typeof fieldValue === expectedType;
  });

/**
 * Returns a schema that checks only the types of the required fields. Thousands of values are read
 * at each start, and a field-by-field yup schema would take seconds for them without a JIT.
 */
export const createShapeSchema = <Value extends object>(shape: Shape): Schema<Value> =>
  mixed((value): value is Value => hasShape(value, shape)).required() as Schema<Value>;

export const createShapeListSchema = <Value extends object>(shape: Shape): Schema<Value[]> =>
  mixed(
    (values): values is Value[] =>
      Array.isArray(values) && values.every((value) => hasShape(value, shape)),
  ).required();
