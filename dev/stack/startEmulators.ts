import { copyFile, mkdir, mkdtemp, readFile, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { bundleFunctions } from "@ringnote/functions/scripts/bundleFunctions";
import {
  DEV_PROJECT_ID,
  getOrigin,
  getPort,
  type ServiceName,
  type StackAddress,
} from "../network";
import { startBackgroundProcess, type BackgroundProcess } from "./childProcess";
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from "./directories";
import { assertPortsFree, findCommand, SetupError } from "./prerequisites";

const EMULATOR_SERVICES = [
  "auth",
  "firestore",
  "functions",
  "hub",
  "logging",
  "eventarc",
  "tasks",
] as const;
const LOAD_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

export const DEV_FUNCTIONS_ENTRY_PATH = path.join(ROOT_DIRECTORY, "dev/functions/index.ts");

const createEmulatorConfig = (address: StackAddress): object => {
  const getListener = (service: ServiceName): object => ({
    host: address.host,
    port: getPort(address, service),
  });
  return {
    firestore: { rules: "firestore.rules" },
    functions: { source: "functions" },
    emulators: {
      ...Object.fromEntries(EMULATOR_SERVICES.map((service) => [service, getListener(service)])),
      firestore: {
        ...getListener("firestore"),
        websocketPort: getPort(address, "firestoreWebsocket"),
      },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
};

/** Only the log shows that every trigger is registered. The emulator keeps running after a failed load. */
const waitForFunctions = async (logPath: string): Promise<void> => {
  const deadline = Date.now() + LOAD_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const log = await readFile(logPath, "utf8");
    if (log.includes("Failed to load function")) break;
    if (log.includes("All emulators ready")) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new SetupError(`The functions did not load. See ${logPath}.`);
};

/** Holds the configuration, the log, and in `functions` the bundle, which the emulator watches. */
export const getEmulatorDirectory = ({ portBase }: StackAddress): string =>
  path.join(BUILD_DIRECTORY, `emulators-${portBase}`);

/** Starts the Auth and Firestore emulators, and the Functions emulator if given an entry point. */
export const startEmulators = async (
  address: StackAddress,
  functionsEntryPath: string | null,
  env: NodeJS.ProcessEnv = {},
): Promise<Pick<BackgroundProcess, "stop">> => {
  findCommand(["java"], "Install Java 17 or later for the Firestore emulator.");
  const firebasePath = findCommand(["firebase"], "Run `npm install --global firebase-tools@14`.");
  await assertPortsFree(address, EMULATOR_SERVICES);

  const directory = getEmulatorDirectory(address);
  const logPath = path.join(directory, "emulators.log");
  await mkdir(directory, { recursive: true });
  await copyFile(
    path.join(ROOT_DIRECTORY, "firestore.rules"),
    path.join(directory, "firestore.rules"),
  );
  await writeFile(
    path.join(directory, "firebase.json"),
    JSON.stringify(createEmulatorConfig(address)),
  );
  if (functionsEntryPath)
    await bundleFunctions(functionsEntryPath, path.join(directory, "functions"));

  const emulatorNames = functionsEntryPath ? "auth,firestore,functions" : "auth,firestore";
  const emulators = startBackgroundProcess(
    firebasePath,
    ["emulators:start", "--only", emulatorNames, "--project", DEV_PROJECT_ID],
    {
      cwd: directory,
      logPath,
      env: {
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
        // On two cores, the JVM's optimizing compiler takes more time than it saves.
        JAVA_TOOL_OPTIONS: "-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1",
        METADATA_SERVER_DETECTION: "none",
        npm_config_offline: "true",
        RINGNOTE_HOST: address.host,
        RINGNOTE_PORT_BASE: String(address.portBase),
        // The CLI finds other emulators of a project through a file in the temporary directory.
        TMPDIR: await mkdtemp(path.join(tmpdir(), "ringnote-")),
        ...env,
      },
    },
  );

  try {
    await emulators.waitForUrl(getOrigin(address, "firestore"));
    await emulators.waitForUrl(getOrigin(address, "auth"));
    if (functionsEntryPath) {
      await emulators.waitForUrl(getOrigin(address, "functions"));
      await waitForFunctions(logPath);
    }
  } catch (error) {
    await emulators.stop();
    throw error;
  }
  return emulators;
};
