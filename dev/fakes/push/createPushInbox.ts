export const MAX_PAYLOAD_BYTES = 4096;

/** A notification as expo-notifications would present it. */
export type PushDelivery = {
  token: string;
  title: string;
  body: string;
  path: string;
  deliveredAt: number;
};

export type PushControls = {
  /** Oldest first. Without `token`, the deliveries to every device. */
  listDeliveries: (token?: string) => PushDelivery[];
  /** Acts as if the app was uninstalled from the device. */
  unregisterToken: (token: string) => void;
  /** Answers the next `count` requests for `token` with 503. */
  injectOutage: (token: string, count?: number) => void;
  getRequestCount: () => number;
};

export type PushInbox = {
  controls: PushControls;
  deliver: (notification: Omit<PushDelivery, "deliveredAt">) => PushStatus;
};

export type PushStatus = "delivered" | "unregistered" | "unavailable";

/** The state that the FCM and APNs fakes have in common. */
export const createPushInbox = (getTime: () => number): PushInbox => {
  const deliveries: PushDelivery[] = [];
  const unregisteredTokens = new Set<string>();
  const outageCounts = new Map<string, number>();
  let requestCount = 0;

  return {
    controls: {
      listDeliveries: (token) => deliveries.filter((item) => item.token === (token ?? item.token)),
      unregisterToken: (token) => void unregisteredTokens.add(token),
      injectOutage: (token, count = 1) => void outageCounts.set(token, count),
      getRequestCount: () => requestCount,
    },
    deliver: (notification) => {
      const { token } = notification;
      const outageCount = outageCounts.get(token) ?? 0;
      requestCount += 1;
      if (outageCount > 0) {
        outageCounts.set(token, outageCount - 1);
        return "unavailable";
      }
      if (unregisteredTokens.has(token)) return "unregistered";
      deliveries.push({ ...notification, deliveredAt: getTime() });
      return "delivered";
    },
  };
};
