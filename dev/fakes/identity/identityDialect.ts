import type { Response } from "express";
import type { ApiFailure, FakeAccount, FakeService } from "./fakeAccount";

/** What differs between Google's and Microsoft's identity services. */
export type IdentityDialect = {
  displayName: string;
  client: { clientId: string; clientSecret: string };
  paths: { authorization: string; token: string; jwks: string; revocation: string | null };
  serviceScopes: Record<FakeService, string>;
  otherScopes: string[];
  rotatesRefreshTokens: boolean;
  issuesRefreshToken: (authorizationQuery: URLSearchParams) => boolean;
  /** Returns `iss`, `sub` and the other provider-specific claims of the ID token. */
  getClaims: (account: FakeAccount) => Record<string, unknown>;
  callbackErrors: Record<"deny" | "require_admin_approval", Record<string, string>>;
  revokedGrantDescription: string;
  sendApiFailure: (response: Response, failure: ApiFailure) => void;
};
