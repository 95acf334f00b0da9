import { act, screen } from "@testing-library/react-native";
import { createConnectivityStore, type ConnectivityStore } from "../../runtime/connectivity";
import { listenWithRetry } from "../../runtime/listenWithRetry";
import { renderActivityScreens } from "./renderActivityScreens";

jest.mock("../../adapters/logger");

/** Starts a listener whose latest attempt the test ends with a snapshot or an error. */
const startListener = (connectivity: ConnectivityStore) => {
  const attempts: Parameters<Parameters<typeof listenWithRetry>[1]>[0][] = [];
  const stop = listenWithRetry(connectivity, (events) => {
    attempts.push(events);
    return () => undefined;
  });
  return {
    attempts,
    stop,
    fail: () => attempts.at(-1)!.onError(new Error("unavailable")),
    succeed: () => attempts.at(-1)!.onSuccess(),
  };
};

const measureRetryDelay = (listener: ReturnType<typeof startListener>) => {
  const failedAt = Date.now();
  listener.fail();
  jest.runOnlyPendingTimers();
  return Date.now() - failedAt;
};

beforeEach(() => jest.useFakeTimers());

test("the retry delay doubles up to one minute", () => {
  const listener = startListener(createConnectivityStore());
  const delaysSec = Array.from({ length: 8 }, () => measureRetryDelay(listener) / 1000);
  expect(delaysSec).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test("a snapshot resets the retry delay", () => {
  const listener = startListener(createConnectivityStore());
  measureRetryDelay(listener);
  listener.succeed();
  expect(measureRetryDelay(listener)).toBe(1000);
});

test("a stopped listener is not retried", () => {
  const listener = startListener(createConnectivityStore());
  listener.fail();
  listener.stop();
  jest.runOnlyPendingTimers();
  expect(listener.attempts).toHaveLength(1);
});

test("the offline banner shows from a failure until the next snapshot", async () => {
  const { connectivity } = await renderActivityScreens({});
  const listener = startListener(connectivity);

  act(listener.fail);
  expect(screen.getByText(/offline/i)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(1000));
  act(listener.succeed);
  expect(screen.queryByText(/offline/i)).toBeNull();
});
