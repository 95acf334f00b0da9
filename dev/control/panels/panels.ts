import type { ControlPanelFactory } from "../panel";
import { createPhonePanel } from "./phonePanel";

export const PANEL_FACTORIES: ControlPanelFactory[] = [
  createPhonePanel,

  // Salesforce

  // Mail

  // Calendar

  // Push and chat
];
