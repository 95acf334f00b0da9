import type { Member } from "@ringnote/domains/accounts/member";
import type { AuthorizationResult } from "@ringnote/domains/connections/operations";
import type { ServerContext } from "../../core/context";
import type { OAuthGrant } from "../../providers/oauthProvider";

/** The result of a consent. `nonce` is the value that its ID token must carry. */
export type Consent = OAuthGrant & { nonce: string };

/** What a feature does with the grant that a member's consent produced. */
export type Connector = {
  isAdminOnly: boolean;
  /** Checks the grant and calls `storeCredential`, or refuses with an `OperationError`. */
  connect: (
    context: ServerContext,
    member: Member,
    consent: Consent,
  ) => Promise<AuthorizationResult>;
};
