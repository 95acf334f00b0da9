import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { beforeAll, describe, expect, test } from "vitest";
import { createAppConfig } from "../../app/app.config";
import { ROOT_DIRECTORY } from "../stack/directories";
import { runExpo } from "../stack/expo";

type ManifestElement = { $: Record<string, string> };

const ENVIRONMENT = { FIREBASE_API_KEY: "key", FIREBASE_PROJECT_ID: "project" };
const EXPO_TIMEOUT_MS = 120_000;

const readAppFile = (relativePath: string) =>
  readFileSync(path.join(ROOT_DIRECTORY, "app", relativePath), "utf8");

describe("the generated native configuration", () => {
  let manifest: { "uses-permission": ManifestElement[]; application: ManifestElement[] };
  let infoPlist: Record<string, unknown>;

  const listPermissions = (isRemoved: boolean) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"]!.replace("android.permission.", ""))
      .sort();

  beforeAll(async () => {
    const output = await runExpo("app", ["config", "--type", "introspect", "--json"], ENVIRONMENT);
    const { android, ios } = JSON.parse(output)._internal.modResults;
    manifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  }, EXPO_TIMEOUT_MS);

  test("requests only the permissions that the app uses", () => {
    expect(listPermissions(false)).toEqual([
      "INTERNET",
      "READ_CALL_LOG",
      "READ_PHONE_STATE",
      "READ_SMS",
      "VIBRATE",
    ]);
  });

  test("removes the extra permissions of the call-log library", () => {
    expect(listPermissions(true)).toEqual(
      expect.arrayContaining(["READ_PHONE_NUMBERS", "WRITE_CALL_LOG"]),
    );
  });

  test("turns Android backup off", () => {
    expect(manifest.application[0]!.$["android:allowBackup"]).toBe("false");
  });

  test("registers the link scheme on Android", () => {
    expect(JSON.stringify(manifest.application)).toContain('"android:scheme":"ringnote"');
  });

  test("registers the link scheme on iOS", () => {
    expect(JSON.stringify(infoPlist.CFBundleURLTypes)).toContain('"ringnote"');
  });
});

describe("build settings", () => {
  test("a missing Firebase setting is named", () => {
    expect(() => createAppConfig({ FIREBASE_API_KEY: "key" }, ".")).toThrow(
      /^Set FIREBASE_PROJECT_ID in/,
    );
  });

  test("a build without SMS capture does not request READ_SMS", () => {
    const { android } = createAppConfig({ ...ENVIRONMENT, RINGNOTE_SMS_CAPTURE: "off" }, ".");
    expect(android?.permissions).not.toContain("android.permission.READ_SMS");
  });

  test("an unknown SMS capture value is refused", () => {
    expect(() => createAppConfig({ ...ENVIRONMENT, RINGNOTE_SMS_CAPTURE: "false" }, ".")).toThrow(
      "RINGNOTE_SMS_CAPTURE",
    );
  });
});

test("iOS does not link the call-log library, which has only empty methods there", async () => {
  const { stdout } = await promisify(execFile)(
    path.join(ROOT_DIRECTORY, "node_modules/.bin/expo-modules-autolinking"),
    ["react-native-config", "--platform", "ios", "--json"],
    { cwd: path.join(ROOT_DIRECTORY, "app") },
  );
  expect(JSON.parse(stdout).dependencies).not.toHaveProperty("react-native-call-log");
});

describe("the call-end module", () => {
  test("declares the receiver of PHONE_STATE", () => {
    expect(readAppFile("modules/call-end/android/src/main/AndroidManifest.xml")).toMatch(
      /CallEndReceiver[^]*android\.intent\.action\.PHONE_STATE/,
    );
  });

  test("starts the task that the app registers", () => {
    const worker = readAppFile(
      "modules/call-end/android/src/main/java/app/ringnote/callend/ScanWorker.kt",
    );
    const [, taskName] = worker.match(/SCAN_TASK_NAME = (".*")/)!;
    expect(readAppFile("adapters/native/phoneHistory.ts")).toContain(
      `CALL_END_TASK_NAME = ${taskName}`,
    );
  });
});
