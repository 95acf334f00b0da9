import { TEST_ADDRESS } from "@ringnote/dev/stack/stackAddress";
import { DEV_FUNCTIONS_ENTRY_PATH, startEmulators } from "@ringnote/dev/stack/startEmulators";
import { servePreview } from "./servePreview";

/** Starts the three emulators and serves a build of the browser preview. */
const startBrowserStack = async () => {
  const services = await Promise.all([
    startEmulators(TEST_ADDRESS, DEV_FUNCTIONS_ENTRY_PATH),
    servePreview(TEST_ADDRESS),
  ]);
  return async () => void (await Promise.all(services.map(({ stop }) => stop())));
};

export default startBrowserStack;
