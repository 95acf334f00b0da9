import type { ControlPanelFactory } from "../panel";
import { createPhonePanel } from "./phonePanel";
import { createPushPanel } from "./pushPanel";
import { createSalesforcePanel } from "./salesforcePanel";

export const PANEL_FACTORIES: ControlPanelFactory[] = [
  createPhonePanel,

  // Salesforce
  createSalesforcePanel,

  // Mail

  // Calendar

  // Push and chat
  createPushPanel,
];
