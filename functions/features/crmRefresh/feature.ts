import type { Feature } from "../../core/feature";
import { refreshDueWorkspaces } from "./refreshCrmData";

export const crmRefreshFeature: Feature = {
  jobs: [{ name: "refreshCrmData", run: refreshDueWorkspaces }],
};
