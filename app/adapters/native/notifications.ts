import { ALERT_CHANNEL_ID } from "@ringnote/domains/push/pushRules";
import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { t } from "../../i18n";
import type { NotificationResponse, NotificationsAdapter, PushToken } from "../deviceAdapters";
import { logError } from "../logger";
import { getBuildSettings } from "./buildSettings";

const RESPONSE_TASK_NAME = "RingnoteNotificationResponse";
const PROMPT_CATEGORY_ID = "prompt";
const CALL_CHANNEL_ID = "calls";

/** Android 13 shows the permission dialog only once a channel exists. */
const createChannelsAndActions = async (): Promise<void> => {
  if (Platform.OS === "android") {
    const importance = Notifications.AndroidImportance.HIGH;
    for (const channelId of [CALL_CHANNEL_ID, ALERT_CHANNEL_ID] as const) {
      const name = t(`capture.channels.${channelId}`);
      await Notifications.setNotificationChannelAsync(channelId, { name, importance });
    }
  }
  const options = { opensAppToForeground: false };
  await Notifications.setNotificationCategoryAsync(PROMPT_CATEGORY_ID, [
    {
      identifier: "reply",
      buttonTitle: t("capture.prompt.reply"),
      textInput: {
        placeholder: t("capture.prompt.replyPlaceholder"),
        submitButtonTitle: t("capture.prompt.submit"),
      },
      options,
    },
    { identifier: "later", buttonTitle: t("capture.prompt.later"), options },
  ]);
};

const toResponse = ({
  actionIdentifier,
  notification: { request },
  userText,
}: Notifications.NotificationResponse): NotificationResponse | null => {
  const notificationId = request.identifier;
  if (actionIdentifier === "reply")
    return { action: "reply", notificationId, text: userText ?? "" };
  if (actionIdentifier === "later") return { action: "later", notificationId };
  const path = request.content.data?.path;
  return typeof path === "string" ? { action: "open", path } : null;
};

const getPushToken = async (): Promise<PushToken | null> => {
  if (Platform.OS === "android" && !getBuildSettings().isAndroidPushEnabled) return null;
  const { data: token } = await Notifications.getDevicePushTokenAsync();
  const apnsEnvironment =
    Platform.OS === "ios" ? await getIosPushNotificationServiceEnvironmentAsync() : null;
  return { token: String(token), environment: apnsEnvironment ?? "production" };
};

/** Subscribes to each way in which a response arrives, and reports one response once. */
const subscribeToResponses: NotificationsAdapter["subscribeToResponses"] = (listener) => {
  const deliveries = new Map<string, Promise<void>>();

  const deliverResponse = (nativeResponse: Notifications.NotificationResponse): Promise<void> => {
    const { actionIdentifier, notification } = nativeResponse;
    const response = toResponse(nativeResponse);
    Notifications.clearLastNotificationResponse();
    if (!response) return Promise.resolve();
    const key = [notification.request.identifier, notification.date, actionIdentifier].join("/");
    const delivery = deliveries.get(key) ?? listener(response);
    deliveries.set(key, delivery);
    return delivery;
  };

  // In the background, Android delivers an action to this task, which keeps the process alive.
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(
    RESPONSE_TASK_NAME,
    async ({ data }) => {
      if ("actionIdentifier" in data) await deliverResponse(data);
    },
  );
  if (Platform.OS === "android") {
    Notifications.registerTaskAsync(RESPONSE_TASK_NAME).catch((error) =>
      logError("Notification task registration failed", error),
    );
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void deliverResponse(launchResponse);
  return () => subscription.remove();
};

export const createNotifications = (): NotificationsAdapter => {
  const setup = createChannelsAndActions().catch((error) =>
    logError("Notification setup failed", error),
  );
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    show: async ({ id, title, body, path, isPrompt, showAt }) => {
      await setup;
      const channelId = CALL_CHANNEL_ID;
      const category = isPrompt ? { categoryIdentifier: PROMPT_CATEGORY_ID } : {};
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path }, ...category },
        trigger:
          showAt === null
            ? { channelId }
            : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAt, channelId },
      });
    },
    cancel: async (notificationId) => {
      await Notifications.cancelScheduledNotificationAsync(notificationId);
      await Notifications.dismissNotificationAsync(notificationId);
    },
    subscribeToResponses,
    getPushToken,
  };
};
