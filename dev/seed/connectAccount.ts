import type { Member } from "@ringnote/domains/accounts/member";
import type { AccountProvider } from "@ringnote/domains/connections/connection";
import type { AuthorizationResult } from "@ringnote/domains/connections/operations";
import {
  completeAuthorization,
  startAuthorization,
} from "@ringnote/functions/features/authorization/authorization";
import type { ConsentDecision } from "../fakes/identity/fakeAccount";
import type { DevServer } from "../stack/devServer";

/** Runs the real consent flow for the fake account that has the member's email address. */
export const connectAccount = async (
  { context, fakes }: DevServer,
  member: Member,
  provider: AccountProvider,
  decision: ConsentDecision = "allow",
): Promise<AuthorizationResult> => {
  const { identity } = fakes[provider];
  identity.saveAccount({ email: member.email, name: member.displayName });
  const { authorizationUrl } = await startAuthorization(context, member, { provider });
  const callbackUrl = identity.consent(authorizationUrl, member.email, decision);
  return completeAuthorization(context, member, { callbackUrl });
};
