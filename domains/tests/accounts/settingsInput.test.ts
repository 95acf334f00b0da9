import { describe, expect, it } from "vitest";
import { captureRuleFormSchema, toCaptureRule } from "../../accounts/captureRuleForm";
import { parseExcludedParty } from "../../accounts/exclusionForm";
import { DEFAULT_CAPTURE_RULE } from "../../capture/captureRule";

describe("parseExcludedParty", () => {
  it.each([
    ["(415) 555-0142", "phone", "+14155550142"],
    ["415.555.0142", "phone", "+14155550142"],
    [" Mum@Home.example ", "email", "mum@home.example"],
    ["@Clinic.example", "domain", "clinic.example"],
    ["https://www.clinic.example/contact", "domain", "clinic.example"],
  ])("reads %j as the %s %s", (text, type, value) => {
    expect(parseExcludedParty(text, "US")).toEqual({ type, value });
  });

  it.each(["", "Mum", "555", "mum@"])("returns null for %j", (text) => {
    expect(parseExcludedParty(text, "US")).toBeNull();
  });
});

describe("the capture rule form", () => {
  const form = {
    ...DEFAULT_CAPTURE_RULE,
    minCallSeconds: "10",
    internalDomains: "",
    reviewBeforeCreate: true,
    importHistory: true,
  };

  it("converts typed domains to a distinct lower-case list", () => {
    const rule = toCaptureRule({ ...form, internalDomains: "Acme.com,  @acme.io\nacme.com;" });

    expect(rule).toEqual({ ...DEFAULT_CAPTURE_RULE, internalDomains: ["acme.com", "acme.io"] });
  });

  it.each([
    { minCallSeconds: "" },
    { minCallSeconds: "601" },
    { minCallSeconds: "1.5" },
    { minCallSeconds: "ten" },
    { internalDomains: "acme.com, acme" },
  ])("refuses %j", (fields) => {
    expect(captureRuleFormSchema.isValidSync({ ...form, ...fields })).toBe(false);
  });
});
