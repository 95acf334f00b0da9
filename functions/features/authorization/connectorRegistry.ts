import type { OAuthProviderId } from "@ringnote/domains/connections/operations";
import { slackConnector } from "../chat/slackConnector";
import { createAccountConnector } from "../connections/accountConnector";
import type { Connector } from "../credentials/connector";
import { salesforceConnector } from "../crmConnection/salesforceConnector";

export const CONNECTORS: Record<OAuthProviderId, Connector> = {
  google: createAccountConnector("google"),
  microsoft: createAccountConnector("microsoft"),
  salesforce: salesforceConnector,
  slack: slackConnector,
};
