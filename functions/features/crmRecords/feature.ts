import type { Feature } from "../../core/feature";
import { refreshDueWorkspaces } from "./refreshCrmData";

export const crmRecordsFeature: Feature = {
  jobs: [{ name: "refreshCrmData", run: refreshDueWorkspaces }],
};
