import { spawn } from "node:child_process";
import { once } from "node:events";
import { openSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { SetupError } from "./prerequisites";

export type BackgroundProcess = {
  /** Resolves when a GET of `url` gets any response. Rejects when the process exits first. */
  waitForUrl: (url: string) => Promise<void>;
  stop: () => Promise<void>;
};

type Options = { cwd: string; env: NodeJS.ProcessEnv; logPath: string };

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 15_000;

const isResponding = (url: string): Promise<boolean> =>
  fetch(url).then(
    () => true,
    () => false,
  );

/** Starts `command` in its own process group, with its output in `logPath`. */
export const startBackgroundProcess = (
  command: string,
  commandArguments: string[],
  { cwd, env, logPath }: Options,
): BackgroundProcess => {
  const log = openSync(logPath, "w");
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["ignore", log, log],
    detached: true,
  });
  const exit = once(child, "exit");
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;
  const signalGroup = (signal: NodeJS.Signals): void => {
    if (child.pid && isRunning()) process.kill(-child.pid, signal);
  };
  const interrupt = (): void => signalGroup("SIGINT");
  process.once("exit", interrupt);

  return {
    waitForUrl: async (url) => {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isResponding(url))) {
        if (!isRunning() || Date.now() > deadline) {
          throw new SetupError(`\`${command}\` did not start. See ${logPath}.`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    stop: async () => {
      process.off("exit", interrupt);
      interrupt();
      const timer = setTimeout(() => signalGroup("SIGKILL"), STOP_TIMEOUT_MS);
      await exit;
      clearTimeout(timer);
    },
  };
};
