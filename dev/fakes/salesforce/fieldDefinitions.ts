export type FieldValue = string | number | boolean | string[] | null;

export type FieldDefinition = {
  type:
    | "boolean"
    | "currency"
    | "date"
    | "datetime"
    | "double"
    | "email"
    | "id"
    | "int"
    | "junctionIdList"
    | "picklist"
    | "reference"
    | "string"
    | "textarea";
  length?: number;
  /** Default: `readWrite`. */
  access?: "readWrite" | "createOnly" | "readOnly";
  isRequired?: boolean;
  isUniqueExternalId?: boolean;
  defaultValue?: FieldValue;
  /** The values of a restricted picklist. */
  restrictedValues?: string[];
  referenceTo?: string[];
};

export type FieldDefinitions = Record<string, FieldDefinition>;

export const defineText = (length: number): FieldDefinition => ({ type: "string", length });

export const defineReference = (...referenceTo: string[]): FieldDefinition => ({
  type: "reference",
  referenceTo,
});

export const markRequired = (field: FieldDefinition): FieldDefinition => ({
  ...field,
  isRequired: true,
});

export const markReadOnly = (field: FieldDefinition): FieldDefinition => ({
  ...field,
  access: "readOnly",
});

export const markCreateOnly = (field: FieldDefinition): FieldDefinition => ({
  ...field,
  access: "createOnly",
});
