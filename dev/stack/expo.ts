import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { getOrigin, getPort, type StackAddress } from "../network";
import { startBackgroundProcess, type BackgroundProcess } from "./childProcess";
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from "./directories";

const EXPO_PATH = path.join(ROOT_DIRECTORY, "node_modules/.bin/expo");
const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none" };

/** Runs an Expo CLI command in `projectDirectory`, relative to the repository, and returns its output. */
export const runExpo = async (
  projectDirectory: string,
  commandArguments: string[],
  env: Record<string, string> = {},
): Promise<string> => {
  const { stdout } = await promisify(execFile)(EXPO_PATH, commandArguments, {
    cwd: path.join(ROOT_DIRECTORY, projectDirectory),
    env: { ...process.env, ...EXPO_ENV, ...env },
  });
  return stdout;
};

/** Starts Metro for the browser preview (`preview`) or for a phone (`metro`). */
export const startMetro = async (
  address: StackAddress,
  service: "preview" | "metro",
): Promise<BackgroundProcess> => {
  const metro = startBackgroundProcess(
    EXPO_PATH,
    ["start", "--port", String(getPort(address, service))],
    {
      cwd: path.join(ROOT_DIRECTORY, service === "preview" ? "dev/preview" : "dev/phone"),
      logPath: path.join(BUILD_DIRECTORY, `${service}.log`),
      env: { ...EXPO_ENV, REACT_NATIVE_PACKAGER_HOSTNAME: address.host },
    },
  );
  await metro.waitForUrl(`${getOrigin(address, service)}/status`);
  return metro;
};
