type JsonSchema = {
  type?: string | string[];
  additionalProperties?: boolean;
  required?: string[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
};

export type CompletionRequest = {
  model?: string;
  messages?: { role: string; content: string }[];
  max_tokens?: number;
  response_format?: {
    type: string;
    json_schema?: { name?: string; strict?: boolean; schema?: JsonSchema };
  };
};

const isStrictSchema = (schema: JsonSchema): boolean => {
  if (schema.items) return isStrictSchema(schema.items);
  if (schema.type !== "object") return true;
  return (
    schema.additionalProperties === false &&
    Object.entries(schema.properties ?? {}).every(
      ([name, property]) => schema.required?.includes(name) && isStrictSchema(property),
    )
  );
};

/** Returns the message of the 400 response that `request` gets, or null for a valid one. */
export const findRequestError = (request: CompletionRequest): string | null => {
  const { name, strict, schema } = request.response_format?.json_schema ?? {};
  if (!request.messages?.length) return "'messages' must not be empty";
  if (request.max_tokens !== undefined) return "Use 'max_completion_tokens', not 'max_tokens'";
  if (request.response_format?.type !== "json_schema" || !name || !schema) {
    return "'response_format' must be a named 'json_schema'";
  }
  return strict && !isStrictSchema(schema)
    ? "A strict schema requires every property and sets 'additionalProperties' to false"
    : null;
};
