import { string } from "yup";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Adapters, Unsubscribe } from "../adapters/adapters";
import { logError } from "../adapters/logger";
import type { SessionStore } from "../runtime/session";
import {
  createStoredValue,
  getMemberKey,
  type StoredFormat,
  type StoredValue,
} from "../storage/storedValue";
import { removeLocalData } from "./localData";

/** The steps that follow the workspace step, which the session's status decides. */
const ONBOARDING_STEPS = ["crm", "mailbox", "permissions", "done"] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export type OnboardingState = {
  /** Null until the signed-in user's step has been read. */
  step: OnboardingStep | null;
  /** From an invite link. It is stored, because email verification leaves the app. */
  inviteCode: string | null;
  /** The workspace that the user was removed from while the app was showing it. */
  formerWorkspaceName: string | null;
  /** True during an account deletion, which ends the membership before the session. */
  isDeletingAccount: boolean;
};

export type Onboarding = {
  store: StoreApi<OnboardingState>;
  setStep: (step: OnboardingStep) => void;
  setInviteCode: (inviteCode: string | null) => void;
  stop: Unsubscribe;
};

const STEP_FORMAT: StoredFormat<OnboardingStep> = {
  version: 1,
  schema: string().oneOf(ONBOARDING_STEPS).required(),
};
const INVITE_CODE_FORMAT: StoredFormat<string> = { version: 1, schema: string().required() };
const INVITE_CODE_KEY = "ringnote/inviteCode";

const logStorageError = (error: unknown): null => {
  logError("Onboarding storage failed", error);
  return null;
};

/** An existing member on a new phone repeats only the step that belongs to the phone. */
const getStepForNewPhone = async ({ permissions }: Adapters): Promise<OnboardingStep> => {
  const statuses = await Promise.all([
    permissions.getStatus("calls"),
    permissions.getStatus("notifications"),
  ]);
  return statuses.includes("denied") ? "permissions" : "done";
};

export const createOnboarding = (adapters: Adapters, session: SessionStore): Onboarding => {
  const store = createStore<OnboardingState>(() => ({
    step: null,
    inviteCode: null,
    formerWorkspaceName: null,
    isDeletingAccount: false,
  }));
  const storedInviteCode = createStoredValue(adapters.storage, INVITE_CODE_KEY, INVITE_CODE_FORMAT);
  const getStoredStep = (userId: string): StoredValue<OnboardingStep> =>
    createStoredValue(adapters.storage, getMemberKey(userId, "onboarding"), STEP_FORMAT);

  const setStep = (step: OnboardingStep): void => {
    const { user } = session.getState();
    store.setState({ step });
    if (user) getStoredStep(user.id).write(step).catch(logStorageError);
  };

  const setInviteCode = (inviteCode: string | null): void => {
    store.setState({ inviteCode });
    (inviteCode ? storedInviteCode.write(inviteCode) : storedInviteCode.remove()).catch(
      logStorageError,
    );
  };

  const restoreStep = async (userId: string): Promise<void> => {
    const storedStep = await getStoredStep(userId).read().catch(logStorageError);
    const step = storedStep ?? (await getStepForNewPhone(adapters));
    if (session.getState().user?.id === userId && store.getState().step === null) setStep(step);
  };

  // Records and queued items of a former workspace must not outlive the membership.
  const restartOnboarding = async (userId: string): Promise<void> => {
    await removeLocalData(adapters.storage, userId);
    await getStoredStep(userId).write("crm");
  };

  storedInviteCode.read().then((inviteCode) => {
    if (store.getState().inviteCode === null) store.setState({ inviteCode });
  }, logStorageError);

  const stop = session.subscribe(({ status, user }, previousState) => {
    if (user?.id !== previousState.user?.id)
      store.setState({ step: null, formerWorkspaceName: null });
    if (!user || status === previousState.status) return;
    if (status === "signedIn") {
      store.setState({
        step: "crm",
        formerWorkspaceName: previousState.membership?.workspace.name ?? null,
      });
      restartOnboarding(user.id).catch(logStorageError);
    }
    if (status === "member") {
      setInviteCode(null);
      store.setState({ formerWorkspaceName: null });
      void restoreStep(user.id);
    }
  });

  return { store, setStep, setInviteCode, stop };
};
