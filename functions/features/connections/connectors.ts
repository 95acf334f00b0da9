import type { OAuthProviderId } from "@ringnote/domains/connections/operations";
import type { Connector } from "./connector";

export const CONNECTORS: Partial<Record<OAuthProviderId, Connector>> = {};
