import { CRM_RECORD_TYPES, type CrmRecordType } from "../crm/crmRecord";
import { MAX_SEARCH_TEXT_LENGTH } from "../crm/operations";
import { DEFAULT_PERIOD_DAYS, PERIOD_LENGTHS, type PeriodDays } from "../reports/period";
import { CRM_ID_PATTERN } from "../shared/fields";

export const MAX_COMMAND_LENGTH = 500;

/** `default` selects all that the caller may see. */
type Audience = "default" | "self" | "team";

export type ReportCommand = {
  name: "report" | "competitors";
  periodDays: PeriodDays;
  audience: Audience;
};

/** The commands that read data. They run after the request is acknowledged. */
export type QueryCommand =
  | { name: "brief"; searchText: string }
  /** Sent by the button beside a search result. */
  | { name: "record"; recordId: string }
  | ReportCommand;

export type UsageProblem = "unknown_command" | "invalid_period" | "too_long";

export type ChatCommand =
  | QueryCommand
  | { name: "add"; recordType: CrmRecordType; personText: string }
  | { name: "help"; problem: UsageProblem | null };

const PERIOD_WORDS = new Map([
  ["week", "7"],
  ["month", "30"],
  ["quarter", "90"],
]);

const RECORD_TYPE_PATTERN = /^(?:an?\s+)?(?:new\s+)?(lead|contact)s?\b[\s:,-]*/i;
const BRIEF_PREFIX_PATTERN = /^(?:me(?:\s+|$))?(?:(?:on|about|for)\s+)?/i;

/** Without a record type, the form adds a lead. */
const parseAddCommand = (text: string): ChatCommand => {
  const typeWord = RECORD_TYPE_PATTERN.exec(text)?.[1]?.toLowerCase();
  const recordType = CRM_RECORD_TYPES.find((type) => type === typeWord) ?? "lead";
  return { name: "add", recordType, personText: text.replace(RECORD_TYPE_PATTERN, "") };
};

const parseBriefCommand = (text: string): ChatCommand => {
  const searchText = text.replace(BRIEF_PREFIX_PATTERN, "").replace(/^["“[@]|["”\]?]+$/g, "");
  return searchText.length > MAX_SEARCH_TEXT_LENGTH
    ? { name: "help", problem: "too_long" }
    : { name: "brief", searchText };
};

const parseAudience = (words: string[]): Audience => {
  if (words.includes("team")) return "team";
  return words.includes("me") || words.includes("mine") ? "self" : "default";
};

const parseReportCommand = (name: ReportCommand["name"], text: string): ChatCommand => {
  const words = (text.toLowerCase().match(/\d+|[a-z]+/g) ?? []).map(
    (word) => PERIOD_WORDS.get(word) ?? word,
  );
  const dayCount = Number(words.find((word) => /^\d/.test(word)) ?? DEFAULT_PERIOD_DAYS);
  const periodDays = PERIOD_LENGTHS.find((length) => length === dayCount);
  return periodDays
    ? { name, periodDays, audience: parseAudience(words) }
    : { name: "help", problem: "invalid_period" };
};

/** Parses the text after `/ringnote`. Invalid text gives `help` with the `problem`. */
export const parseChatCommand = (text: string): ChatCommand => {
  if (text.length > MAX_COMMAND_LENGTH) return { name: "help", problem: "too_long" };
  const [, verb = "", argumentText = ""] = /^([^\s:]*)[\s:]*(.*)$/s.exec(text.trim()) ?? [];
  switch (verb.toLowerCase()) {
    case "":
    case "help":
      return { name: "help", problem: null };
    case "add":
    case "create":
    case "new":
      return parseAddCommand(argumentText);
    case "brief":
    case "briefing":
      return parseBriefCommand(argumentText);
    case "record":
      return CRM_ID_PATTERN.test(argumentText)
        ? { name: "record", recordId: argumentText }
        : { name: "help", problem: "unknown_command" };
    case "report":
    case "reports":
      return parseReportCommand("report", argumentText);
    case "competitor":
    case "competitors":
      return parseReportCommand("competitors", argumentText);
    default:
      return { name: "help", problem: "unknown_command" };
  }
};
