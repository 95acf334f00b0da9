import path from "node:path";
import type { Page } from "@playwright/test";
import type { FakeDevice } from "@ringnote/dev/device/createFakeDevice";
import type { PreviewOptions } from "@ringnote/dev/previewApi";
import { TEST_PASSWORD } from "@ringnote/dev/seed/createTeam";
import { ROOT_DIRECTORY } from "@ringnote/dev/stack/directories";
import { expectAccessible } from "./accessibility";
import { showSystemBars } from "./showSystemBars";

type DeviceControls = Omit<FakeDevice, "adapters">;

type RemoteDevice = {
  [Name in keyof DeviceControls]: (
    ...parameters: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>;
};

/** Long enough for a sheet's animation and a change of insets to be painted. */
const PAINT_DELAY_MS = 350;

/** Resolves after the next frame and the React render that its events schedule. */
const waitForRender = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 300 })),
      ),
  );

/** Forwards each method call to the fake device in the page. */
const createRemoteDevice = (page: Page) =>
  new Proxy({} as RemoteDevice, {
    get:
      (_target, name: keyof DeviceControls) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          (call) => Reflect.apply(previewControls.device[call.name], undefined, call.parameters),
          { name, parameters },
        ),
  });

/** Drives the app in `page` as one phone. */
export const createPhoneDriver = (page: Page) => {
  /** Starts the app, or restarts it with its storage kept, at the link `path`. */
  const launch = async ({
    path: linkPath = "",
    ...options
  }: PreviewOptions & { path?: string } = {}) => {
    await page.addInitScript((value) => void (globalThis.previewOptions = value), options);
    await page.goto(`/${linkPath}`);
    await page.waitForFunction(() => globalThis.previewControls);
  };

  return {
    page,
    device: createRemoteDevice(page),
    launch,
    /** Launches the app and signs in without the sign-in screen. */
    signIn: async (
      { email }: { email: string },
      { path: linkPath, ...options }: PreviewOptions & { path?: string } = {},
    ) => {
      await launch(options);
      await page.evaluate((login) => previewControls.signIn(login.email, login.password), {
        email,
        password: TEST_PASSWORD,
      });
      // The sign-in screen replaces the page's URL, so a link is opened only afterwards.
      if (linkPath) await launch({ ...options, path: linkPath });
    },
    setOnline: (isOnline: boolean) =>
      page.evaluate((value) => previewControls.setOnline(value), isOnline),
    advanceTime: (durationMs: number) =>
      page.evaluate((value) => previewControls.advanceTime(value), durationMs),
    /** Writes `screenshots/<name>-dark.png` and `screenshots/<name>-light.png`. */
    capture: async (name: string) => {
      await showSystemBars(page);
      // A touch screen has no hover state.
      await page.mouse.move(0, 0);
      await page.waitForTimeout(PAINT_DELAY_MS);
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForRender(page);
        await page.screenshot({
          animations: "disabled",
          path: path.join(ROOT_DIRECTORY, `screenshots/${name}-${colorScheme}.png`),
        });
      }
      await expectAccessible(page);
    },
  };
};

export type Phone = ReturnType<typeof createPhoneDriver>;
