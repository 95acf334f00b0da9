import { createHash } from "node:crypto";
import type { AccountProvider } from "@ringnote/domains/connections/connection";
import {
  completeSingleSignOnOperation,
  startSingleSignOnOperation,
} from "@ringnote/domains/connections/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { verifyIdentity } from "../../providers/oauth/verifyIdentity";
import {
  completeConsentFlow,
  createRandomToken,
  startConsentFlow,
} from "../authorization/consentFlow";
import { findOrCreateUser } from "./findOrCreateUser";

const SIGN_IN_PARAMETERS = { scope: "openid email profile", prompt: "select_account" };

const getInitiator = (appSecret: string): string =>
  `app:${createHash("sha256").update(appSecret).digest("hex")}`;

export const singleSignOnFeature: Feature = {
  operations: [
    implementOperation(startSingleSignOnOperation, async (context, _user, { provider }) => {
      const appSecret = createRandomToken();
      const authorizationUrl = await startConsentFlow(context, {
        provider,
        initiator: getInitiator(appSecret),
        metadata: {},
        authorizationParameters: SIGN_IN_PARAMETERS,
      });
      return { authorizationUrl, appSecret };
    }),

    implementOperation(completeSingleSignOnOperation, (context, _user, input) =>
      completeConsentFlow(
        context,
        { callbackUrl: input.callbackUrl, initiator: getInitiator(input.appSecret) },
        async (providerId, consent) => {
          // Only `startSingleSignOn` stores this kind of initiator, and it takes no other provider.
          const provider = providerId as AccountProvider;
          const identity = await verifyIdentity(context, provider, consent);
          const userId = await findOrCreateUser(context, provider, identity);
          const customToken = await context.auth.createCustomToken(userId);
          return { status: "authenticated" as const, customToken };
        },
      ),
    ),
  ],
};
