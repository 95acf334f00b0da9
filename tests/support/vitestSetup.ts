import { selectEmulators } from "@ringnote/dev/createDevContext";
import { TEST_ADDRESS } from "@ringnote/dev/stack/stackAddress";
import { startEmulators } from "@ringnote/dev/stack/startEmulators";

/** Starts the Auth and Firestore emulators, unless the environment names running ones. */
export const setup = async () => {
  if (process.env.FIRESTORE_EMULATOR_HOST) return;
  const emulators = await startEmulators(TEST_ADDRESS, null);
  selectEmulators(TEST_ADDRESS);
  return emulators.stop;
};
