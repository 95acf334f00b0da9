import { AppState, type AppStateStatus } from "react-native";
import { appState } from "../../adapters/native/appState";

/** Returns what a subscriber is told when `states` follow each other 100 ms apart. */
const listReports = (states: AppStateStatus[]) => {
  jest.useFakeTimers();
  const reports: boolean[] = [];
  appState.subscribe((isForeground) => reports.push(isForeground));
  const [, emit] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of states) {
    emit(state);
    jest.advanceTimersByTime(100);
  }
  jest.runAllTimers();
  return reports;
};

test("the moment between the call confirmation and the call is no return to the app", () => {
  expect(listReports(["inactive", "active", "inactive", "background"])).toEqual([false]);
});

test("the end of a system dialog is a return to the app", () => {
  expect(listReports(["inactive", "active"])).toEqual([true]);
});

test("a departure and a return are both reported", () => {
  expect(listReports(["background", "active"])).toEqual([false, true]);
});
