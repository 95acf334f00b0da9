import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { createFakeDevice, type FakeDeviceOptions } from "@ringnote/dev/device/createFakeDevice";
import { createFakeNetwork } from "@ringnote/dev/device/createFakeNetwork";
import type { Member } from "@ringnote/domains/accounts/member";
import { deleteApp } from "firebase/app";
import { connectAuthEmulator, inMemoryPersistence, signInWithCustomToken } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { vi } from "vitest";
import type { ActivityState } from "../../app/activity/activityTypes";
import { createFirebaseServices } from "../../app/adapters/firebase";
import { createRuntime, type Runtime } from "../../app/runtime/createRuntime";
import { createFakeStorage } from "./createFakeStorage";
import type { TestServer } from "./createTestServer";
import { startCallableServer } from "./startCallableServer";

const WAIT_OPTIONS = { timeout: 60_000, interval: 20 };

/** The emulator enforces no rules on a project until they are loaded for it. */
const loadRules = async (projectId: string) => {
  const rules = readFileSync("firestore.rules", "utf8");
  await (await initializeTestEnvironment({ projectId, firestore: { rules } })).cleanup();
};

/** Runs the production runtime in Node, on a fake device, against the project of `server`. */
export const createTestPhone = async (server: TestServer, options: FakeDeviceOptions = {}) => {
  await loadRules(server.projectId);
  let member: Member | null = null;
  let runtime: Runtime | null = null;
  let clockOffsetMs = 0;
  const getTime = () => server.context.getTime() + clockOffsetMs;
  const device = createFakeDevice({ ...options, getTime });
  const network = createFakeNetwork();
  const storage = createFakeStorage();
  const callables = await startCallableServer(server, () => member);

  const getRuntime = () => {
    if (!runtime) throw new Error("The app is not running: call launch first");
    return runtime;
  };
  const getState = () => getRuntime().activity.store.getState();

  const createFirebase = () => {
    const appOptions = { projectId: server.projectId, apiKey: "test-api-key" };
    const firebase = createFirebaseServices(appOptions, inMemoryPersistence, randomUUID());
    const firestoreUrl = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
    const authUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
    connectAuthEmulator(firebase.auth, authUrl, { disableWarnings: true });
    connectFirestoreEmulator(firebase.firestore, firestoreUrl.hostname, Number(firestoreUrl.port));
    connectFunctionsEmulator(
      firebase.functions,
      callables.url.hostname,
      Number(callables.url.port),
    );
    return firebase;
  };

  /** The Auth emulator accepts plain JSON as a custom token. */
  const authenticate = async ({ auth }: ReturnType<typeof createFirebase>, nextMember: Member) => {
    member = nextMember;
    await signInWithCustomToken(auth, JSON.stringify({ uid: nextMember.id }));
  };

  /** Ends the process. Storage, the call log and the notifications remain. */
  const kill = async () => {
    if (!runtime) return;
    runtime.stop();
    const { app } = runtime.adapters.firebase.auth;
    runtime = null;
    await deleteApp(app);
  };

  return {
    device,
    storage,
    /** The operations that the phone has called. */
    requests: callables.requests,
    getTime,
    getState,
    get activity() {
      return getRuntime().activity;
    },
    get runtime() {
      return getRuntime();
    },
    setOnline: network.setOnline,
    /** Moves the phone's clock away from the server's. */
    setClockOffset: (offsetMs: number) => void (clockOffsetMs = offsetMs),
    kill,
    /** Starts or restarts the app, signed in as `nextMember`. In the foreground, awaits a full sync. */
    launch: async (nextMember: Member) => {
      await kill();
      const firebase = createFirebase();
      await authenticate(firebase, nextMember);
      runtime = createRuntime({
        ...device.adapters,
        storage: storage.adapter,
        network: network.adapter,
        firebase,
        getTime,
      });
      if (device.adapters.appState.isForeground()) await runtime.activity.refresh();
    },
    /** Changes the account without restarting the app. */
    switchMember: async (nextMember: Member) => {
      const { activity, adapters, session } = getRuntime();
      await activity.prepareSignOut();
      await adapters.firebase.auth.signOut();
      await authenticate(adapters.firebase, nextMember);
      await vi.waitUntil(
        () => session.getState().membership?.member.id === nextMember.id,
        WAIT_OPTIONS,
      );
      await activity.refresh();
    },
    /** Returns the first truthy result of `select`. */
    waitForState: <Result>(select: (state: ActivityState) => Result) =>
      vi.waitUntil(() => select(getState()), WAIT_OPTIONS),
    stop: async () => {
      await kill();
      await callables.stop();
    },
  };
};

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
