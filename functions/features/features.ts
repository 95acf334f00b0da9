import type { Feature } from "../core/feature";
import { reportsFeature } from "./reports/feature";
import { crmRecordsFeature } from "./crmRecords/feature";
import { pushFeature } from "./push/feature";
import { accountsFeature } from "./accounts/feature";
import { briefingsFeature } from "./briefings/feature";
import { chatFeature } from "./chat/feature";
import { connectionsFeature } from "./connections/feature";
import { crmConnectionFeature } from "./crmConnection/feature";
import { mailFeature } from "./mail/feature";
import { crmSyncFeature } from "./crmSync/feature";
import { singleSignOnFeature } from "./singleSignOn/feature";
import { alertsFeature } from "./alerts/feature";
import { competitorsFeature } from "./competitors/feature";
import { signalsFeature } from "./signals/feature";
import { suggestionsFeature } from "./suggestions/feature";
import { workspacesFeature } from "./workspaces/feature";

export const FEATURES: Feature[] = [
  accountsFeature,
  workspacesFeature,
  connectionsFeature,
  singleSignOnFeature,
  crmRecordsFeature,
  crmConnectionFeature,
  crmSyncFeature,
  briefingsFeature,
  pushFeature,
  suggestionsFeature,
  mailFeature,
  signalsFeature,
  alertsFeature,
  competitorsFeature,
  reportsFeature,
  chatFeature,
];
