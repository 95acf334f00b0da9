import { expect, test } from "vitest";
import { getValidationReason } from "../../shared/reason";

test("a schema's own message is the reason", () => {
  expect(getValidationReason("company_required")).toBe("company_required");
});

test("a default message of yup, which can quote the input, is not passed on", () => {
  expect(getValidationReason("role must be one of the following values")).toBe("invalid_input");
});
