import { expect, test } from "vitest";
import { parseChatCommand } from "../../chat/command";

test.each([
  ["", { name: "help", problem: null }],
  [" HELP ", { name: "help", problem: null }],
  ["dance", { name: "help", problem: "unknown_command" }],
  ["add", { name: "add", recordType: "lead", personText: "" }],
  ["Add a new Contact: Jo Doe", { name: "add", recordType: "contact", personText: "Jo Doe" }],
  ["add Leadbetter", { name: "add", recordType: "lead", personText: "Leadbetter" }],
  ["brief", { name: "brief", searchText: "" }],
  ["brief me", { name: "brief", searchText: "" }],
  ["brief me on “Mei Chen”", { name: "brief", searchText: "Mei Chen" }],
  ["brief Mei", { name: "brief", searchText: "Mei" }],
  ["record ../members", { name: "help", problem: "unknown_command" }],
  ["report", { name: "report", periodDays: 30, audience: "default" }],
  ["report last 7d", { name: "report", periodDays: 7, audience: "default" }],
  ["Reports team quarter", { name: "report", periodDays: 90, audience: "team" }],
  ["report 14", { name: "help", problem: "invalid_period" }],
  ["competitors me [90]", { name: "competitors", periodDays: 90, audience: "self" }],
])("parses %j", (text, expected) => {
  expect(parseChatCommand(text)).toEqual(expected);
});

test.each([`add ${"x".repeat(500)}`, `brief ${"x".repeat(101)}`])(
  "refuses text past a limit (%#)",
  (text) => {
    expect(parseChatCommand(text)).toEqual({ name: "help", problem: "too_long" });
  },
);
