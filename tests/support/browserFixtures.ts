import { randomUUID } from "node:crypto";
import { test as baseTest, expect, type Page } from "@playwright/test";
import { connectSalesforce, type Crm } from "@ringnote/dev/seed/connectSalesforce";
import { createTeam, type Team } from "@ringnote/dev/seed/createTeam";
import { startDevServer, type DevServer } from "@ringnote/dev/stack/devServer";
import { runSchedule } from "@ringnote/dev/stack/runSchedule";
import { TEST_ADDRESS } from "@ringnote/dev/stack/stackAddress";
import { expectAccessible } from "./accessibility";
import { createInProcessCaller } from "./callInProcess";
import { checkAppQueries } from "./indexes/checkAppQueries";
import { createPhoneDriver, type Phone } from "./createPhoneDriver";

export type BrowserServer = DevServer & {
  /** Runs an operation in this process, to arrange a test. */
  call: ReturnType<typeof createInProcessCaller>;
  /** Runs the one-minute schedule in the Functions emulator. */
  runSchedule: () => Promise<void>;
};

type TestFixtures = {
  /** An email domain that no other test uses. */
  domain: string;
  team: Team;
  /** A Salesforce org with the demo's customers, connected to `team`. */
  crm: Crm;
  phone: Phone;
  /** Opens another phone with its own storage. */
  createPhone: () => Promise<Phone>;
};

/** Chromium logs each refused request, such as a wrong password, as a console error. */
const REFUSED_REQUEST_MESSAGE = /^Failed to load resource/;

const collectErrors = (page: Page, errors: string[]) => {
  checkAppQueries(page, errors);
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (message.type() === "error" && !REFUSED_REQUEST_MESSAGE.test(message.text()))
      errors.push(message.text());
  });
};

/** Each test has its own workspace, and fails on a console error, a missing index or a serious axe violation. */
export const test = baseTest.extend<TestFixtures, { server: BrowserServer }>({
  server: [
    async ({ browserName: _browserName }, use) => {
      const server = await startDevServer(TEST_ADDRESS);
      await use({
        ...server,
        call: createInProcessCaller(server.context),
        runSchedule: () => runSchedule(TEST_ADDRESS),
      });
      await server.stop();
    },
    { scope: "worker" },
  ],
  domain: ({ browserName: _browserName }, use) =>
    use(`fernhill-${randomUUID().slice(0, 6)}.example`),
  team: async ({ server, domain }, use) => use(await createTeam(server, { domain })),
  crm: async ({ server, team }, use) => use(await connectSalesforce(server, team)),
  phone: async ({ page, server: _server }, use) => {
    const errors: string[] = [];
    collectErrors(page, errors);
    await use(createPhoneDriver(page));
    expect.soft(errors, "console errors").toEqual([]);
    await expectAccessible(page);
  },
  createPhone: async ({ browser }, use) => {
    const errors: string[] = [];
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      pages.push(page);
      collectErrors(page, errors);
      return createPhoneDriver(page);
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(errors, "console errors").toEqual([]);
  },
});

export { expect };
