import { string, type InferType } from "yup";
import { captureRuleSchema, type CaptureRule } from "../capture/captureRule";
import { parseDomainList } from "./domainName";
import { workspaceSettingsSchema } from "./forms";
import type { Workspace } from "./workspace";

const isValidRuleField = (field: keyof CaptureRule, value: unknown): boolean =>
  captureRuleSchema.pick([field]).isValidSync({ [field]: value });

/** The capture rule with its number and its list as typed text, and two workspace settings. */
export const captureRuleFormSchema = captureRuleSchema
  .omit(["minCallSeconds", "internalDomains"])
  .concat(workspaceSettingsSchema.omit(["name"]))
  .shape({
    minCallSeconds: string()
      .trim()
      .required("min_call_seconds_invalid")
      .test("range", "min_call_seconds_invalid", (text) =>
        isValidRuleField("minCallSeconds", text),
      ),
    internalDomains: string()
      .defined()
      .test("domains", "domain_invalid", (text) =>
        isValidRuleField("internalDomains", parseDomainList(text)),
      ),
  });
export type CaptureRuleForm = InferType<typeof captureRuleFormSchema>;

export const toCaptureRuleForm = (rule: CaptureRule, workspace: Workspace): CaptureRuleForm => ({
  ...rule,
  minCallSeconds: String(rule.minCallSeconds),
  internalDomains: rule.internalDomains.join(", "),
  reviewBeforeCreate: workspace.reviewBeforeCreate,
  importHistory: workspace.importHistory,
});

export const toCaptureRule = (form: CaptureRuleForm): CaptureRule =>
  captureRuleSchema.validateSync(
    { ...form, internalDomains: parseDomainList(form.internalDomains) },
    { stripUnknown: true },
  );
