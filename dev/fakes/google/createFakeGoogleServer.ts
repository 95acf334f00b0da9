import express, { type Router } from "express";
import type { FakeCalendar } from "../calendar/createFakeCalendar";
import { createGoogleCalendarRouter } from "../calendar/createGoogleCalendarRouter";
import { GOOGLE_CLIENT } from "../clientCredentials";
import { createFakeIdentity, type FakeIdentity } from "../identity/createFakeIdentity";
import type { IdentityDialect } from "../identity/identityDialect";
import { createFakeMailboxes, type FakeMailboxes } from "../mail/createFakeMailboxes";
import type { FakeServerOptions } from "../startFakes";
import { createGmailRouter } from "./createGmailRouter";
import { sendGoogleFailure } from "./googleErrors";
import { GOOGLE_PATHS } from "./googleSettings";

export type FakeGoogleServer = {
  router: Router;
  identity: FakeIdentity;
  mail: FakeMailboxes;
  calendar: FakeCalendar;
};

const createDialect = (origin: string): IdentityDialect => ({
  displayName: "Google",
  client: GOOGLE_CLIENT,
  paths: GOOGLE_PATHS,
  serviceScopes: {
    mail: "https://www.googleapis.com/auth/gmail.readonly",
    calendar: "https://www.googleapis.com/auth/calendar.events.readonly",
  },
  otherScopes: ["openid", "email", "profile"],
  rotatesRefreshTokens: false,
  issuesRefreshToken: (query) =>
    query.get("access_type") === "offline" && !!query.get("prompt")?.includes("consent"),
  getClaims: ({ id, email, name, isEmailVerified }) => {
    const domain = email.replace(/.*@/, "");
    // A personal account on another company's address has `email_verified` but no `hd`.
    const hd = isEmailVerified && domain !== "gmail.com" ? domain : undefined;
    return { iss: origin, sub: id, email, email_verified: true, hd, name };
  },
  callbackErrors: {
    deny: { error: "access_denied" },
    require_admin_approval: { error: "admin_policy_enforced" },
  },
  revokedGrantDescription: "Token has been expired or revoked.",
  sendApiFailure: sendGoogleFailure,
});

export const createFakeGoogleServer = (
  { origin, getTime }: FakeServerOptions,
  calendar: FakeCalendar,
): FakeGoogleServer => {
  const identity = createFakeIdentity(createDialect(origin), getTime);
  const mail = createFakeMailboxes(getTime);
  const router = express.Router();
  router.use(identity.router);
  router.use(
    "/calendar/v3",
    identity.requireAccess("calendar"),
    createGoogleCalendarRouter(calendar),
  );
  router.use(
    "/gmail/v1/users/me",
    identity.requireAccess("mail"),
    createGmailRouter(mail, getTime),
  );
  return { router, identity, mail, calendar };
};
