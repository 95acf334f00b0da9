import { format, inspect } from "node:util";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import { vi } from "vitest";
import { CONTENT_MARKER, getInteractionSerial } from "./oracle";
import { UNKNOWN_NUMBER } from "./phoneWorkload";
import type { Scenario } from "./scenario";

const CONSOLE_METHODS = ["debug", "log", "info", "warn", "error"] as const;

/** Every address of the run ends in `.example`, and every number is +1 212 555 xxxx. */
const PRIVATE_PATTERNS = [/(@|%40)[\w.-]+\.example/, /212\D{0,2}555\D?\d{4}/, /Bearer /i];

/** Collects what the app and the libraries write to the console. */
export const captureConsole = () => {
  const lines: string[] = [];
  const spies = CONSOLE_METHODS.map((method) =>
    vi.spyOn(console, method).mockImplementation((...values) => lines.push(format(...values))),
  );
  return { lines, restore: () => spies.forEach((spy) => spy.mockRestore()) };
};

export const formatServerLogs = ({ server }: Scenario) =>
  server.logs.map((entry) => inspect(entry, { depth: null }));

/** Returns the `lines` that contain one of `tokens`, message text, an address or a number. */
export const findLogLeaks = (lines: string[], tokens: string[]) =>
  lines.filter(
    (line) =>
      [CONTENT_MARKER, ...tokens].some((secret) => line.includes(secret)) ||
      PRIVATE_PATTERNS.some((pattern) => pattern.test(line)),
  );

/** Listens throughout the run, so that a personal upload counts even if it is deleted later. */
export const watchPersonalUploads = ({ server, team, excludedCustomer }: Scenario) => {
  const personalNumbers = [UNKNOWN_NUMBER, excludedCustomer.phoneE164];
  const serials = new Set<number>();
  const stop = getInteractionCollection(server.context, team.workspaceId)
    .where("counterpartE164", "in", personalNumbers)
    .onSnapshot(({ docs }) => docs.forEach((doc) => serials.add(getInteractionSerial(doc.data()))));
  return { serials, stop };
};
