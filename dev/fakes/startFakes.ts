import express, { type Router } from "express";
import { getPort, LOOPBACK_HOST, type ServiceName, type StackAddress } from "../network";
import { listen } from "../stack/listen";
import { createFakeCalendar, type FakeCalendar } from "./calendar/createFakeCalendar";
import { createConsentReturnPage } from "./consentReturn";
import { createFakeGoogleServer } from "./google/createFakeGoogleServer";
import { createFakeLanguageModelServer } from "./languageModel/createFakeLanguageModelServer";
import { createFakeMicrosoftServer } from "./microsoft/createFakeMicrosoftServer";
import { createFakeFcmServer } from "./push/createFakeFcmServer";
import type { PushControls } from "./push/createPushInbox";
import { startFakeApnsServer } from "./push/startFakeApnsServer";
import { createFakeSalesforceServer } from "./salesforce/createFakeSalesforceServer";
import { createFakeSlackServer } from "./slack/createFakeSlackServer";

export type FakeServerOptions = { origin: string; getTime: () => number };

/** Google and Microsoft share `calendar`, so that one meeting can have guests at both. */
type FakeFactory = (
  options: FakeServerOptions,
  calendar: FakeCalendar,
) => { router: Router } | Promise<{ router: Router }>;

const FAKE_FACTORIES = {
  consentReturn: createConsentReturnPage,
  salesforce: createFakeSalesforceServer,
  google: createFakeGoogleServer,
  microsoft: createFakeMicrosoftServer,
  slack: createFakeSlackServer,
  fcm: createFakeFcmServer,
  languageModel: createFakeLanguageModelServer,
} satisfies Partial<Record<ServiceName, FakeFactory>>;

type FakeName = keyof typeof FAKE_FACTORIES;

export type Fakes = { [Name in FakeName]: Awaited<ReturnType<(typeof FAKE_FACTORIES)[Name]>> } & {
  apns: PushControls;
};

export type FakeServers = {
  fakes: Fakes;
  getOrigin: (service: ServiceName) => string;
  stop: () => Promise<void>;
};

type Options = {
  /** Null serves each fake on a free loopback port. */
  address: StackAddress | null;
  getTime: () => number;
  /** Added to every request. */
  latencyMs?: number;
};

/** Serves the fake of each outside service on its own origin. */
export const startFakes = async ({
  address,
  getTime,
  latencyMs = 0,
}: Options): Promise<FakeServers> => {
  const calendar = createFakeCalendar();
  const routed = await Promise.all(
    (Object.entries(FAKE_FACTORIES) as [FakeName, FakeFactory][]).map(
      async ([name, createFake]) => {
        const server = await listen(
          address?.host ?? LOOPBACK_HOST,
          address ? getPort(address, name) : 0,
        );
        const fake = await createFake({ origin: server.origin, getTime }, calendar);
        const app = express();
        if (latencyMs > 0) app.use((_request, _response, next) => setTimeout(next, latencyMs));
        server.setHandler(app.use(fake.router));
        return { name, fake, server };
      },
    ),
  );

  const { controls, ...apnsServer } = await startFakeApnsServer({
    host: address?.host ?? LOOPBACK_HOST,
    port: address ? getPort(address, "apns") : 0,
    getTime,
    latencyMs,
  });
  const started = [...routed, { name: "apns", fake: controls, server: apnsServer }];

  return {
    fakes: Object.fromEntries(started.map(({ name, fake }) => [name, fake])) as Fakes,
    getOrigin: (service) => {
      const origin = started.find(({ name }) => name === service)?.server.origin;
      if (!origin) throw new Error(`No fake serves "${service}"`);
      return origin;
    },
    stop: async () => void (await Promise.all(started.map(({ server }) => server.stop()))),
  };
};
