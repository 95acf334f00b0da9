import type { OAuthProviderId } from "@ringnote/domains/connections/operations";
import { createAccountConnector } from "./accountConnector";
import type { Connector } from "./connector";

export const CONNECTORS: Partial<Record<OAuthProviderId, Connector>> = {
  google: createAccountConnector("google"),
  microsoft: createAccountConnector("microsoft"),
};
