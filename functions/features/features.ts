import type { Feature } from "../core/feature";
import { authorizationFeature } from "./authorization/feature";
import { briefingsFeature } from "./briefings/feature";
import { chatFeature } from "./chat/feature";
import { competitorsFeature } from "./competitors/feature";
import { connectionsFeature } from "./connections/feature";
import { correctionsFeature } from "./corrections/feature";
import { crmConnectionFeature } from "./crmConnection/feature";
import { crmRecordsFeature } from "./crmRecords/feature";
import { crmRefreshFeature } from "./crmRefresh/feature";
import { crmSyncFeature } from "./crmSync/feature";
import { deletionFeature } from "./deletion/feature";
import { mailFeature } from "./mail/feature";
import { pollingFeature } from "./polling/feature";
import { pushFeature } from "./push/feature";
import { remindersFeature } from "./reminders/feature";
import { reportsFeature } from "./reports/feature";
import { signalsFeature } from "./signals/feature";
import { singleSignOnFeature } from "./singleSignOn/feature";
import { suggestionsFeature } from "./suggestions/feature";
import { workspacesFeature } from "./workspaces/feature";

export const FEATURES: Feature[] = [
  authorizationFeature,
  briefingsFeature,
  chatFeature,
  competitorsFeature,
  connectionsFeature,
  correctionsFeature,
  crmConnectionFeature,
  crmRecordsFeature,
  crmRefreshFeature,
  crmSyncFeature,
  deletionFeature,
  mailFeature,
  pollingFeature,
  pushFeature,
  remindersFeature,
  reportsFeature,
  signalsFeature,
  singleSignOnFeature,
  suggestionsFeature,
  workspacesFeature,
];
