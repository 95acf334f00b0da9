import express, { type Router } from "express";
import type { FakeCalendar } from "../calendar/createFakeCalendar";
import { createGraphCalendarRouter } from "../calendar/createGraphCalendarRouter";
import { MICROSOFT_CLIENT } from "../clientCredentials";
import { getQuery } from "../getQuery";
import { createFakeIdentity, type FakeIdentity } from "../identity/createFakeIdentity";
import type { IdentityDialect } from "../identity/identityDialect";
import { createFakeMailboxes, type FakeMailboxes } from "../mail/createFakeMailboxes";
import type { FakeServerOptions } from "../startFakes";
import { createGraphMailRouter } from "./createGraphMailRouter";
import { sendGraphFailure } from "./graphErrors";
import { createConcurrencyLimit } from "./limitConcurrency";

export type FakeMicrosoftServer = {
  router: Router;
  identity: FakeIdentity;
  mail: FakeMailboxes;
  calendar: FakeCalendar;
};

const createDialect = (origin: string): IdentityDialect => ({
  displayName: "Microsoft",
  client: MICROSOFT_CLIENT,
  paths: {
    authorization: "/common/oauth2/v2.0/authorize",
    token: "/common/oauth2/v2.0/token",
    revocation: null,
    jwks: "/common/discovery/v2.0/keys",
  },
  serviceScopes: { mail: "Mail.Read", calendar: "Calendars.Read" },
  otherScopes: ["openid", "profile", "email", "offline_access", "User.Read"],
  rotatesRefreshTokens: true,
  issuesRefreshToken: (query) => !!query.get("scope")?.includes("offline_access"),
  getClaims: ({ id, tenantId, email, name, isEmailVerified }) => ({
    iss: `${origin}/${tenantId}/v2.0`,
    sub: Buffer.from(id).toString("base64url"),
    tid: tenantId,
    oid: id,
    email,
    preferred_username: email,
    xms_edov: isEmailVerified,
    name,
  }),
  callbackErrors: {
    deny: {
      error: "access_denied",
      error_description: "AADSTS65004: User declined to consent to access the app.",
    },
    require_admin_approval: {
      error: "access_denied",
      error_description: "AADSTS90094: The grant requires admin permission.",
    },
  },
  revokedGrantDescription: "AADSTS50173: The provided grant has expired due to it being revoked.",
  sendApiFailure: sendGraphFailure,
});

export const createFakeMicrosoftServer = (
  { origin, getTime }: FakeServerOptions,
  calendar: FakeCalendar,
): FakeMicrosoftServer => {
  const identity = createFakeIdentity(createDialect(origin), getTime);
  const limitConcurrency = createConcurrencyLimit();
  const mail = createFakeMailboxes(getTime);
  const router = express.Router();
  router.use(identity.router);

  router.get("/organizations/v2.0/adminconsent", (request, response) => {
    response.redirect(`${getQuery(request).get("redirect_uri")}?admin_consent=True`);
  });

  router.use(
    ["/v1.0/me/messages", "/v1.0/me/mailFolders"],
    identity.requireAccess("mail"),
    limitConcurrency,
  );
  router.use(
    ["/v1.0/me/calendarView", "/v1.0/me/events"],
    identity.requireAccess("calendar"),
    limitConcurrency,
  );

  router.use("/v1.0/me", createGraphCalendarRouter(calendar, origin));
  router.use("/v1.0/me", createGraphMailRouter(mail, origin));
  return { router, identity, mail, calendar };
};
