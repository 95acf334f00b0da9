import type { FakeDevice, FakeDeviceOptions } from "./device/createFakeDevice";

/** What a browser test sets before the preview loads. */
export type PreviewOptions = Omit<FakeDeviceOptions, "getTime" | "openAuthSession"> & {
  isOnline?: boolean;
};

/** What the preview exposes to a browser test. */
export type PreviewControls = {
  device: FakeDevice;
  setOnline: (isOnline: boolean) => void;
  /** Moves the app's clock. The server's clock does not follow. */
  advanceTime: (durationMs: number) => void;
  signIn: (email: string, password: string) => Promise<void>;
};

declare global {
  var previewOptions: PreviewOptions | undefined;
  var previewControls: PreviewControls;
}
