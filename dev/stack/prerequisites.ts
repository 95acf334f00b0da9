import { accessSync, constants } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { getPort, type ServiceName, type StackAddress } from "../network";

/** A problem that the developer must fix. Its message is printed alone, without a stack. */
export class SetupError extends Error {}

const isExecutable = (filePath: string): boolean => {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
};

/** Returns the path of the first of `commands` that is on PATH. */
export const findCommand = (commands: string[], installHint: string): string => {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const commandPath = commands
    .flatMap((command) => directories.map((directory) => path.join(directory, command)))
    .find(isExecutable);
  if (!commandPath) throw new SetupError(`\`${commands[0]}\` is not on PATH. ${installHint}`);
  return commandPath;
};

export const findChromium = (): string =>
  process.env.CHROMIUM_PATH ??
  findCommand(
    ["chromium", "chromium-browser", "google-chrome"],
    "Install Chromium or set CHROMIUM_PATH.",
  );

const isPortFree = (address: StackAddress, service: ServiceName): Promise<boolean> =>
  new Promise((resolve) => {
    const server = createServer();
    server.once("error", () => resolve(false));
    server.listen(getPort(address, service), address.host, () => server.close(() => resolve(true)));
  });

export const assertPortsFree = async (
  address: StackAddress,
  services: readonly ServiceName[],
): Promise<void> => {
  for (const service of services) {
    if (await isPortFree(address, service)) continue;
    throw new SetupError(
      `Port ${getPort(address, service)} (${service}) is in use. Stop that process or set RINGNOTE_PORT_BASE.`,
    );
  }
};
