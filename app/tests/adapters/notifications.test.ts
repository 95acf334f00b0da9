import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { createNotifications } from "../../adapters/native/notifications";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => jest.requireActual("../mockNotifications"));

const createNativeResponse = (actionIdentifier: string, userText?: string) =>
  ({
    actionIdentifier,
    userText,
    notification: {
      date: 1,
      request: { identifier: "call-1", content: { data: { path: "alerts/7" } } },
    },
  }) as unknown as Notifications.NotificationResponse;

test("the tap that started the app reports its path", () => {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(createNativeResponse("expo.modules.notifications.actions.DEFAULT"));
  const listener = jest.fn();

  createNotifications().subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: "open", path: "alerts/7" }]]);
});

test("a reply that reaches both the task and the listener is reported once", async () => {
  const listener = jest.fn(async () => undefined);
  createNotifications().subscribeToResponses(listener);
  const reply = createNativeResponse("reply", "Send the quote");
  const [, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0]!;
  const [emit] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.calls[0]!;

  await runTask({ data: reply, error: null, executionInfo: { eventId: "1", taskName: "task" } });
  emit(reply);

  expect(listener.mock.calls).toEqual([
    [{ action: "reply", notificationId: "call-1", text: "Send the quote" }],
  ]);
});
