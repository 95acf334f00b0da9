import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { createControlApp } from "./control/createControlApp";
import { getOrigin, getPort, PORT_OFFSETS, type ServiceName } from "./network";
import { TEST_PASSWORD, type Team } from "./seed/createTeam";
import { seedDemo } from "./seed/seedDemo";
import { startDevServer } from "./stack/devServer";
import { startMetro } from "./stack/expo";
import { listen } from "./stack/listen";
import { assertPortsFree, SetupError } from "./stack/prerequisites";
import { runSchedule } from "./stack/runSchedule";
import { runWithLocalTriggers } from "./stack/runWithLocalTriggers";
import { DEV_ADDRESS } from "./stack/stackAddress";
import { DEV_FUNCTIONS_ENTRY_PATH, startEmulators } from "./stack/startEmulators";

const services: { stop: () => Promise<void> }[] = [];

const stopAndExit = async (exitCode: number): Promise<never> => {
  await Promise.allSettled(services.splice(0).map(({ stop }) => stop()));
  process.exit(exitCode);
};

const printInstructions = (team: Team): void => {
  const logins = team.members.map(({ email, role }) => `  ${email.padEnd(26)} ${role}`);
  console.log(`
Ringnote is running. Ctrl-C stops it. Logs are in build/.

  Browser preview  ${getOrigin(DEV_ADDRESS, "preview")}  (add ?device=ios for the iOS flow)
  Phone            exp://${DEV_ADDRESS.host}:${getPort(DEV_ADDRESS, "metro")}
  Control page     ${getOrigin(DEV_ADDRESS, "control")}

Test logins, each with the password ${TEST_PASSWORD}:
${logins.join("\n")}
`);
};

const startStack = async (): Promise<void> => {
  await assertPortsFree(DEV_ADDRESS, Object.keys(PORT_OFFSETS) as ServiceName[]);

  console.log("Starting the Firebase emulators…");
  services.push(await startEmulators(DEV_ADDRESS, DEV_FUNCTIONS_ENTRY_PATH));
  const server = await startDevServer(DEV_ADDRESS);
  services.push(server);

  console.log("Seeding the Fernhill workspace and starting Metro…");
  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  const [team, ...metroServers] = await Promise.all([
    runWithLocalTriggers(DEV_ADDRESS, server.context, () => seedDemo(server, { timezone })),
    startMetro(DEV_ADDRESS, "preview"),
    startMetro(DEV_ADDRESS, "metro"),
  ]);
  services.push(...metroServers);

  const runScheduleNow = (): Promise<void> => runSchedule(DEV_ADDRESS);
  const control = await listen(DEV_ADDRESS.host, getPort(DEV_ADDRESS, "control"));
  control.setHandler(createControlApp({ ...server, team, runSchedule: runScheduleNow }));
  setInterval(() => runScheduleNow().catch(console.error), MINUTE_MS);

  printInstructions(team);
};

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
  process.once(signal, () => void stopAndExit(0));

try {
  await startStack();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  await stopAndExit(1);
}
