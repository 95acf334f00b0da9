import { defineAction, type ControlPanelFactory } from "../panel";

const MAX_ROW_COUNT = 20;

export const createPushPanel: ControlPanelFactory = ({ fakes: { fcm, apns } }) => ({
  title: "Push",
  actions: [
    defineAction({
      label: "Unregister a device",
      fields: { token: { label: "Token" } },
      run: ({ token }) => [fcm, apns].forEach((fake) => fake.unregisterToken(token)),
    }),
  ],
  tables: [
    {
      title: "Latest pushes",
      rows: Object.entries({ FCM: fcm, APNs: apns })
        .flatMap(([service, fake]) => fake.listDeliveries().map((push) => ({ service, ...push })))
        .sort((a, b) => b.deliveredAt - a.deliveredAt)
        .slice(0, MAX_ROW_COUNT)
        .map(({ deliveredAt, service, token, title, body, path }) => ({
          Time: new Date(deliveredAt).toLocaleTimeString(),
          Service: service,
          Token: token,
          Title: title,
          Text: body,
          Opens: path,
        })),
    },
  ],
});
