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
  createSalesforcePanel,
  createMailPanel,
  createCalendarPanel,
  createPushPanel,
  createSlackPanel,
];
