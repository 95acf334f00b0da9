import { execFileSync } from "node:child_process";
import { mkdir, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { ROOT_DIRECTORY } from "@ringnote/dev/stack/directories";
import { bundleFunctions } from "@ringnote/functions/scripts/bundleFunctions";
import { beforeAll, expect, test } from "vitest";
import { findDevMarkers } from "./devMarkers";

const PRINT_ENDPOINTS = `console.log(JSON.stringify(
  Object.entries(require("./index.js")).map(([name, { __endpoint }]) => ({ name, ...__endpoint }))))`;

let directory: string;

type Endpoint = { name: string; secretEnvironmentVariables: unknown; eventTrigger?: unknown };

const loadEndpoints = (): Endpoint[] =>
  JSON.parse(
    execFileSync(process.execPath, ["--eval", PRINT_ENDPOINTS], {
      cwd: directory,
      env: { GCLOUD_PROJECT: "demo-release-check" },
      encoding: "utf8",
    }),
  );

// Outside the repository, only the dependencies that the built package.json declares resolve.
beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "ringnote-functions-"));
  await bundleFunctions(path.join(ROOT_DIRECTORY, "functions/index.ts"), directory);
  const { dependencies } = JSON.parse(await readFile(path.join(directory, "package.json"), "utf8"));
  await mkdir(path.join(directory, "node_modules"));
  for (const name of Object.keys(dependencies)) {
    await symlink(
      path.join(ROOT_DIRECTORY, "node_modules", name),
      path.join(directory, "node_modules", name),
    );
  }
  return () => rm(directory, { recursive: true });
}, 120_000);

test("the built functions load outside the repository", () => {
  expect(loadEndpoints().map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      "api",
      "crmSearch",
      "crmCreateRecord",
      "crmLogActivity",
      "processExclusion",
      "runScheduledJobs",
      "runTimeCriticalJobs",
    ]),
  );
}, 60_000);

test("processExclusion runs on each member's exclusions, with retries", () => {
  const endpoint = loadEndpoints().find(({ name }) => name === "processExclusion");

  expect(endpoint?.eventTrigger).toMatchObject({
    eventFilterPathPatterns: { document: "members/{memberId}/exclusions/{documentId}" },
    retry: true,
  });
}, 60_000);

test("every function declares its secret", () => {
  const secrets = loadEndpoints().map(({ secretEnvironmentVariables }) =>
    JSON.stringify(secretEnvironmentVariables),
  );

  expect(new Set(secrets)).toEqual(new Set(['[{"key":"RINGNOTE_SECRETS"}]']));
}, 60_000);

test("the functions bundle has nothing from dev and no test login", async () => {
  const bundleText = await readFile(path.join(directory, "index.js"), "utf8");

  expect(bundleText).not.toMatch(/^\/\/ (dev|tests)\//m);
  expect(findDevMarkers(bundleText)).toEqual([]);
});
