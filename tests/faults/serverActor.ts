import type { SimpleFaker } from "@faker-js/faker";
import { describeError } from "@ringnote/functions/core/describeError";
import { runJobs } from "@ringnote/functions/core/runJobs";
import { crmSyncFeature } from "@ringnote/functions/features/crmSync/feature";
import { FEATURES } from "@ringnote/functions/features/features";
import { mailFeature } from "@ringnote/functions/features/mail/feature";
import { pollingFeature } from "@ringnote/functions/features/polling/feature";
import { limitAsync } from "es-toolkit";
import type { CollectionChange } from "@ringnote/dev/stack/createTriggerRunner";
import { createFunctionKiller } from "./functionKiller";
import type { Scenario } from "./scenario";

const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);
const SYNC_TRIGGERS = [crmSyncFeature, pollingFeature, mailFeature].flatMap(
  (feature) => feature.triggers ?? [],
);
/** The other features' triggers write no activity, so they receive only every tenth change. */
const FULL_DELIVERY_INTERVAL = 10;
const TRIGGER_CONCURRENCY = 8;
const DUPLICATION_PROBABILITY = 0.15;
const DELAY_PROBABILITY = 0.15;
const KILL_PROBABILITY = 0.15;
const MAX_WRITE_COUNT_BEFORE_KILL = 2;

type Delivery = { change: CollectionChange; sequenceNumber: number };

/** Simulates Cloud Functions: runs the schedule, and delivers each trigger at least once. */
export const createServerActor = ({ server, faultCounts }: Scenario, random: SimpleFaker) => {
  const queue: Delivery[] = [];
  const latestSequenceNumbers = new Map<string, number>();
  let changeCount = 0;
  let hasFaults = false;

  const isSelected = (probability: number) => hasFaults && random.datatype.boolean(probability);

  const killer = createFunctionKiller(() =>
    isSelected(KILL_PROBABILITY) ? random.number.int(MAX_WRITE_COUNT_BEFORE_KILL) : Infinity,
  );

  /** Resolves to false when `handler` was killed or failed. */
  const invoke = async (handler: () => Promise<unknown>) => {
    try {
      const heldLeases = await killer.invoke(handler);
      if (heldLeases === null) return true;
      faultCounts.functionKill += 1;
      // Other functions wait in real time for a token refresh, so the run expires that lease early.
      await heldLeases.find(({ id }) => id.startsWith("refresh_"))?.update({ expiresAt: 0 });
    } catch (error) {
      server.context.logger.error("Trigger failed", describeError(error));
    }
    return false;
  };

  const runTriggers = ({ change, sequenceNumber }: Delivery) => {
    if (sequenceNumber % FULL_DELIVERY_INTERVAL === 0) return server.deliverChange(change);
    const triggers = SYNC_TRIGGERS.filter(({ collection }) => collection === change.collection);
    return Promise.all(triggers.map((trigger) => trigger.handle(server.context, change)));
  };

  const deliver = async (delivery: Delivery) => {
    const { change, sequenceNumber } = delivery;
    const path = `${change.collection}/${change.documentId}`;
    const latestSequenceNumber = latestSequenceNumbers.get(path) ?? 0;
    if (sequenceNumber < latestSequenceNumber) faultCounts.reorderedTrigger += 1;
    else latestSequenceNumbers.set(path, sequenceNumber);
    if (!(await invoke(() => runTriggers(delivery)))) queue.push(delivery);
  };

  return {
    setFaultsEnabled: (isEnabled: boolean) => void (hasFaults = isEnabled),

    runSchedule: () => Promise.all(JOBS.map((job) => invoke(() => runJobs(server.context, [job])))),

    /** Delivers the new changes and those that were held back. Resolves to their number. */
    deliverTriggers: async () => {
      for (const change of await server.takeChanges()) {
        changeCount += 1;
        queue.push({ change, sequenceNumber: changeCount });
      }
      const deliveries: Delivery[] = [];
      for (const delivery of queue.splice(0)) {
        if (isSelected(DELAY_PROBABILITY)) queue.push(delivery);
        else if (isSelected(DUPLICATION_PROBABILITY)) {
          deliveries.push(delivery, delivery);
          faultCounts.duplicateTrigger += 1;
        } else deliveries.push(delivery);
      }
      const limitedDeliver = limitAsync(deliver, TRIGGER_CONCURRENCY);
      await Promise.all(random.helpers.shuffle(deliveries).map(limitedDeliver));
      return deliveries.length;
    },

    stop: killer.restore,
  };
};
