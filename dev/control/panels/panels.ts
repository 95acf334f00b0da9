import type { ControlPanelFactory } from "../panel";
import { createAccountsPanel } from "./accountsPanel";
import { createCalendarPanel } from "./calendarPanel";
import { createMailPanel } from "./mailPanel";
import { createPhonePanel } from "./phonePanel";
import { createPushPanel } from "./pushPanel";
import { createSalesforcePanel } from "./salesforcePanel";
import { createSlackPanel } from "./slackPanel";

export const PANEL_FACTORIES: ControlPanelFactory[] = [
  createPhonePanel,
  createAccountsPanel,

  // Salesforce
  createSalesforcePanel,

  // Mail
  createMailPanel,

  // Calendar
  createCalendarPanel,

  // Push and chat
  createPushPanel,
  createSlackPanel,
];
