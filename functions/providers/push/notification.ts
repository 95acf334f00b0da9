export type Notification = {
  /** A device shows one notification per `id`, so a repeated delivery replaces the first. */
  id: string;
  title: string;
  body: string;
  /** expo-notifications exposes this as `notification.request.content.data`. */
  data: { path: string };
  /** How long the provider keeps the notification for a device that is offline. */
  timeToLiveMs: number;
};

/** Every other result is an error that the sender throws. */
export type DeliveryResult = "accepted" | "invalid_token";
