import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { ROOT_DIRECTORY } from "@ringnote/dev/stack/directories";
import { expect, test } from "vitest";

/** The message argument of a yup rule, or the `message` option of `matches`. */
const SCHEMA_MESSAGE_PATTERN =
  /(?:\.(?:required|min|max|email)\([^()"]*|\.test\(\s*"\w+",\s*|\bmessage: )"([^"]+)"/g;

const readSchemaSources = async () => {
  const directory = path.join(ROOT_DIRECTORY, "domains");
  const fileNames = (await readdir(directory, { recursive: true })).filter((name) =>
    /^(?!tests|node_modules).*\.ts$/.test(name),
  );
  const sources = await Promise.all(
    fileNames.map((name) => readFile(path.join(directory, name), "utf8")),
  );
  return sources.filter((source) => source.includes('from "yup"'));
};

test("each message of a schema is a reason that the app has a string for", async () => {
  const stringsPath = path.join(ROOT_DIRECTORY, "app/i18n/en/errors.json");
  const reasons = Object.keys(JSON.parse(await readFile(stringsPath, "utf8")));

  const messages = (await readSchemaSources()).flatMap((source) =>
    [...source.matchAll(SCHEMA_MESSAGE_PATTERN)].map(([, message]) => message!),
  );

  expect(messages).toContain("company_required");
  expect(messages.filter((message) => !reasons.includes(message))).toEqual([]);
});
