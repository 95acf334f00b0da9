import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { countBy, sumBy } from "es-toolkit";
import type { TestServer } from "../support/createTestServer";
import { createAccountWorkload } from "./accountWorkload";
import { findViolations } from "./oracle";
import { createPhoneActor, NO_PHONE_FAULTS, STORAGE_FAULTS, type PhoneItem } from "./phoneActor";
import {
  captureConsole,
  findLogLeaks,
  formatServerLogs,
  watchPersonalUploads,
} from "./privacyChecks";
import { createProviderFaults } from "./providerFaults";
import { createRandom, createScenario, type Scenario } from "./scenario";
import { createServerActor } from "./serverActor";

export type RunOptions = {
  seed: number;
  memberCount: number;
  /** In each round, each member has 10 interactions and 2 personal calls or texts. */
  roundCount: number;
  /** Adds one CRM commit that is never answered, which takes 25 seconds. */
  includesClientTimeout: boolean;
  /** False makes the org accept an external id twice, which must produce duplicates. */
  enforcesUniqueExternalId: boolean;
};

type RoundListener = (roundNumber: number) => void;

const PHONE_ITEMS: PhoneItem[] = [
  ...(["call", "call", "call", "manual", "text", "text"] as const),
  ...(["personal", "personal"] as const),
];
const EMAIL_COUNT_PER_MEMBER = 2;
const MEETING_COUNT_PER_MEMBER = 2;

const ROUND_DURATION_MS = 7 * MINUTE_MS;
const TRIGGER_PASS_COUNT = 3;
const MAX_EXTRA_ROUND_COUNT = 10;
const MAX_RECOVERY_ROUND_COUNT = 4;

const findCrmViolations = ({ org, expectations }: Scenario) =>
  findViolations(expectations, [...org.listRecords("Task"), ...org.listRecords("Event")]);

const createActors = async (scenario: Scenario, seed: number) => ({
  providers: createProviderFaults(scenario, createRandom(seed, 1)),
  accounts: createAccountWorkload(scenario, createRandom(seed, 2)),
  phones: await Promise.all(
    scenario.accounts.map(({ member }, index) =>
      createPhoneActor(scenario, member, createRandom(seed, 10 + index)),
    ),
  ),
  functions: createServerActor(scenario, createRandom(seed, 3)),
});
type Actors = Awaited<ReturnType<typeof createActors>>;

/** The phones and the server work at the same time, so edits meet syncs that are in flight. */
const runFaultRounds = async (
  scenario: Scenario,
  actors: Actors,
  options: RunOptions,
  onRoundEnd?: RoundListener,
) => {
  const { providers, accounts, phones, functions } = actors;
  const { helpers } = createRandom(options.seed, 0);
  functions.setFaultsEnabled(true);

  // Whether a fault fires depends on timing, so a short run can need more rounds.
  const needsRound = (roundIndex: number) =>
    roundIndex < options.roundCount ||
    (roundIndex < options.roundCount + MAX_EXTRA_ROUND_COUNT &&
      Object.values(scenario.faultCounts).includes(0));

  for (let roundIndex = 0; needsRound(roundIndex); roundIndex += 1) {
    scenario.server.advanceTime(ROUND_DURATION_MS);
    await providers.reconnectRevokedGrants();
    if (options.includesClientTimeout && roundIndex === 2) providers.injectClientTimeout();
    providers.injectFaults(roundIndex);
    accounts.applyPlannedChanges();
    for (let count = 0; count < phones.length * EMAIL_COUNT_PER_MEMBER; count += 1) {
      accounts.addEmail();
    }
    for (let count = 0; count < phones.length * MEETING_COUNT_PER_MEMBER; count += 1) {
      accounts.addMeeting();
    }

    // Independent permutations give each fault to a share of the phones, in changing combinations.
    const [storageRanks, networkRanks, clockRanks] = [0, 1, 2].map(() =>
      helpers.shuffle(phones.map((_, index) => index + roundIndex)),
    );
    const phoneRounds = phones.map((phone, index) =>
      phone.runRound(helpers.shuffle(PHONE_ITEMS), {
        storage: STORAGE_FAULTS[storageRanks![index]! % STORAGE_FAULTS.length]!,
        isOffline: networkRanks![index]! % 3 === 0,
        hasWrongClock: clockRanks![index]! % 3 === 0,
      }),
    );
    const runServerRound = async () => {
      await functions.runSchedule();
      for (let count = 0; count < TRIGGER_PASS_COUNT; count += 1) await functions.deliverTriggers();
    };
    await Promise.all([...phoneRounds, runServerRound()]);
    onRoundEnd?.(roundIndex + 1);
  }
};

/** Ends the faults and lets time pass. Nobody presses Retry: only Reconnect. */
const runRecovery = async (scenario: Scenario, actors: Actors) => {
  const { providers, accounts, phones, functions } = actors;
  functions.setFaultsEnabled(false);
  providers.clearFaults();
  accounts.applyPlannedChanges();

  // The round after the first complete one shows a duplicate or an overwrite that comes late.
  let wasComplete = false;
  for (let count = 0; count < MAX_RECOVERY_ROUND_COUNT; count += 1) {
    scenario.server.advanceTime(HOUR_MS);
    await providers.reconnectRevokedGrants();
    await Promise.all(phones.map((phone) => phone.runRound([], NO_PHONE_FAULTS)));
    await functions.runSchedule();
    while ((await functions.deliverTriggers()) > 0);
    if (wasComplete) return;
    const { lost, stale } = findCrmViolations(scenario);
    wasComplete = lost.length + stale.length === 0;
  }
};

/** Runs the workload of `options.seed` under faults. */
export const runFaults = async (
  server: TestServer,
  options: RunOptions,
  onRoundEnd?: RoundListener,
) => {
  const scenario = await createScenario(server, options.memberCount);
  scenario.org.options.enforcesUniqueExternalId = options.enforcesUniqueExternalId;
  const personalUploads = watchPersonalUploads(scenario);
  const appLog = captureConsole();
  const actors = await createActors(scenario, options.seed);
  try {
    await runFaultRounds(scenario, actors, options, onRoundEnd);
    await runRecovery(scenario, actors);
  } finally {
    actors.functions.stop();
    await Promise.all(actors.phones.map((phone) => phone.stop()));
    personalUploads.stop();
    appLog.restore();
  }

  const logLines = [...formatServerLogs(scenario), ...appLog.lines];
  return {
    itemCounts: countBy(scenario.expectations, ({ kind, state }) =>
      state === "personal" ? state : kind,
    ),
    editCount: sumBy(actors.phones, (phone) => phone.getEditCount()),
    faultCounts: scenario.faultCounts,
    logLineCounts: { server: server.logs.length, app: appLog.lines.length },
    violations: {
      ...findCrmViolations(scenario),
      personal: [...personalUploads.serials],
      logLeaks: findLogLeaks(logLines, [...actors.providers.seenTokens]),
    },
  };
};

export type RunResult = Awaited<ReturnType<typeof runFaults>>;
