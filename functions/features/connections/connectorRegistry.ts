import type { OAuthProviderId } from "@ringnote/domains/connections/operations";
import { slackConnector } from "../chat/slackConnector";
import { salesforceConnector } from "../crmConnection/salesforceConnector";
import { createAccountConnector } from "./accountConnector";
import type { Connector } from "./connector";

export const CONNECTORS: Record<OAuthProviderId, Connector> = {
  google: createAccountConnector("google"),
  microsoft: createAccountConnector("microsoft"),
  salesforce: salesforceConnector,
  slack: slackConnector,
};
