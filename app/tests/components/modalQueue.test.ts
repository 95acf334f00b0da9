import { act, renderHook } from "@testing-library/react-native";
import { Platform } from "react-native";
import { presentSystemSheet, useModalQueue } from "../../views/components/useModalQueue";

const renderModal = () => renderHook(() => useModalQueue(true));
const finishDismissal = () => act(() => jest.runAllTimersAsync());

beforeEach(() => {
  jest.useFakeTimers();
});

test("a modal waits until the open one has closed", async () => {
  const first = renderModal();
  const second = renderModal();
  expect([first.result.current, second.result.current]).toEqual([true, false]);

  first.unmount();
  await finishDismissal();

  expect(second.result.current).toBe(true);
  second.unmount();
  await finishDismissal();
});

test("only iOS holds a modal back during the dismissal of the previous one", async () => {
  renderModal().unmount();

  const next = renderModal();

  expect(next.result.current).toBe(Platform.OS === "android");
  next.unmount();
  await finishDismissal();
});

test("a modal waits for the share sheet", async () => {
  void presentSystemSheet(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  const modal = renderModal();
  expect(modal.result.current).toBe(false);

  await finishDismissal();

  expect(modal.result.current).toBe(true);
  modal.unmount();
  await finishDismissal();
});
