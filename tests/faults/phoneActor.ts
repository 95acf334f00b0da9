import type { SimpleFaker } from "@faker-js/faker";
import type { Member } from "@ringnote/domains/accounts/member";
import { DAY_MS, HOUR_MS } from "@ringnote/domains/shared/durations";
import { createTestPhone } from "../support/createTestPhone";
import { createPhoneWorkload, type ActionRunner } from "./phoneWorkload";
import type { Scenario } from "./scenario";

export const STORAGE_FAULTS = ["appKill", "storageFull", "storageCorruption", null] as const;

export type PhoneFaults = {
  storage: (typeof STORAGE_FAULTS)[number];
  isOffline: boolean;
  hasWrongClock: boolean;
};

export const NO_PHONE_FAULTS: PhoneFaults = {
  storage: null,
  isOffline: false,
  hasWrongClock: false,
};

export type PhoneItem = "call" | "text" | "manual" | "personal";

const CLOCK_OFFSETS_MS = [-23, -1, 1, 23].map((hourCount) => hourCount * HOUR_MS);
const CORRUPTION_PROBABILITY = 0.3;
const EDIT_PROBABILITY = 0.5;

/** An edit that the server has not received exists nowhere else, so nothing could recover it. */
const holdsOnlyCopy = (text: string) =>
  text.includes('"isEdited":true') &&
  (text.includes('"pendingWrite"') || !text.includes('"isOnServer":true'));

/** One member's Android phone, running the production runtime under injected faults. */
export const createPhoneActor = async (scenario: Scenario, member: Member, random: SimpleFaker) => {
  const { faultCounts } = scenario;
  const phone = await createTestPhone(scenario.server);
  let killSignal = new AbortController();

  const runAction: ActionRunner = (action) =>
    new Promise((resolve) => {
      if (killSignal.signal.aborted) return resolve(false);
      killSignal.signal.onabort = () => resolve(false);
      action().then(
        () => resolve(true),
        () => resolve(false),
      );
    });
  const workload = createPhoneWorkload(scenario, { member, phone, random }, runAction);

  const launch = async () => {
    killSignal = new AbortController();
    await phone.launch(member);
  };

  const closeApp = () => {
    killSignal.abort();
    return phone.kill();
  };

  /** Makes `write` replace every storage write after a random number of them. */
  const replaceLaterWrites = (maxWriteCount: number, write: () => Promise<void>) => {
    let remainingCount = random.number.int(maxWriteCount);
    phone.storage.setWriteInterceptor(async () => {
      remainingCount -= 1;
      if (remainingCount < 0) await write();
    });
  };

  /** The write never completes, and the app can reach nothing from that instant. */
  const killApp = () => {
    if (!killSignal.signal.aborted) {
      faultCounts.appKill += 1;
      killSignal.abort();
      phone.runtime.stop();
    }
    return new Promise<void>(() => undefined);
  };

  const refuseWrite = async () => {
    faultCounts.storageFull += 1;
    throw new Error("database or disk is full");
  };

  const corruptStorage = (isOffline: boolean) => {
    for (const [key, text] of phone.storage.values) {
      // Without its membership the app waits for the network before it starts.
      if (isOffline && key.endsWith("/membership")) continue;
      if (holdsOnlyCopy(text) || key.endsWith(".backup")) continue;
      if (!random.datatype.boolean(CORRUPTION_PROBABILITY)) continue;
      phone.storage.values.set(key, text.slice(0, text.length / 2));
      faultCounts.storageCorruption += 1;
    }
  };

  const addItem = (item: PhoneItem) => {
    if (item === "manual") return workload.logManualCall();
    return item === "personal" ? workload.addPersonalRow() : workload.addCustomerRow(item);
  };

  // Capture starts before the earliest date that a slow clock gives a row.
  phone.setClockOffset(-DAY_MS);
  await launch();
  const value = scenario.excludedCustomer.phoneE164;
  await phone.activity.addExclusion({ type: "phone", value, label: null });
  await phone.activity.refresh();

  return {
    runRound: async (items: PhoneItem[], { storage, isOffline, hasWrongClock }: PhoneFaults) => {
      phone.setClockOffset(hasWrongClock ? random.helpers.arrayElement(CLOCK_OFFSETS_MS) : 0);
      if (hasWrongClock) faultCounts.wrongClock += items.length;
      phone.setOnline(true);
      if (killSignal.signal.aborted) await launch();
      if (storage === "appKill") replaceLaterWrites(2 * items.length, killApp);
      if (storage === "storageFull") replaceLaterWrites(items.length, refuseWrite);

      // The network ends while uploads are in flight, and returns with the next round.
      const offlineIndex = isOffline ? random.number.int(Math.floor(items.length / 2)) : -1;
      for (const [index, item] of items.entries()) {
        if (index === offlineIndex) {
          phone.setOnline(false);
          faultCounts.networkLoss += 1;
        }
        await addItem(item);
        if (random.datatype.boolean(EDIT_PROBABILITY)) await workload.editSummary();
      }

      if (storage === "storageCorruption") {
        await closeApp();
        corruptStorage(isOffline);
        await launch();
      }
      await workload.submitManualEntries();
      await runAction(() => phone.activity.refresh());
      phone.storage.setWriteInterceptor(null);
      // An offline app stays open, to see the network return. The server works with the others closed.
      if (!isOffline || killSignal.signal.aborted) await closeApp();
    },
    getEditCount: workload.getEditCount,
    stop: phone.stop,
  };
};
