import { SALESFORCE_CLIENT } from "@ringnote/dev/fakes/clientCredentials";
import { DEV_PROJECT_ID } from "@ringnote/dev/network";
import { TEST_PASSWORD } from "@ringnote/dev/seed/createTeam";

const DEV_MARKERS = [
  TEST_PASSWORD,
  DEV_PROJECT_ID,
  "fernhill.example",
  "createFake",
  SALESFORCE_CLIENT.clientSecret,
];

/** Returns the test logins and dev names that occur in `bundleText`. */
export const findDevMarkers = (bundleText: string) =>
  DEV_MARKERS.filter((marker) => bundleText.includes(marker));
