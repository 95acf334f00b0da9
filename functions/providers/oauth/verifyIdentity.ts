import type { AccountProvider } from "@ringnote/domains/connections/connection";
import type { ServerContext } from "../../core/context";
import { verifyGoogleIdentity } from "../google/googleIdentity";
import type { Identity, IdTokenResponse } from "../idToken";
import { verifyMicrosoftIdentity } from "../microsoft/microsoftIdentity";

const IDENTITY_VERIFIERS = { google: verifyGoogleIdentity, microsoft: verifyMicrosoftIdentity };

export const verifyIdentity = (
  context: ServerContext,
  provider: AccountProvider,
  response: IdTokenResponse,
): Promise<Identity> => IDENTITY_VERIFIERS[provider](context, response);
