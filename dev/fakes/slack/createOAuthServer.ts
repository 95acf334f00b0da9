import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import escapeHtml from "escape-html";
import express, { Router } from "express";
import { SLACK_CLIENT } from "../clientCredentials";
import { renderDocument } from "./renderDocument";
import { createSlackId, type SlackState, type TeamState } from "./teamState";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

type Authorization = { team: TeamState; scopes: string[]; redirectUri: string; expiresAt: number };

export type OAuthServer = {
  router: Router;
  /** Returns the URL that the consent page redirects to. A null `team` is a refusal. */
  answerConsent: (authorizationUrl: string, team: TeamState | null) => string;
};

const parseAuthorizationUrl = (
  authorizationUrl: string,
): Pick<Authorization, "scopes" | "redirectUri"> & { state: string } => {
  const query = new URL(authorizationUrl).searchParams;
  const [scope, redirectUri] = [query.get("scope"), query.get("redirect_uri")];
  if (query.get("client_id") !== SLACK_CLIENT.clientId) throw new Error("Unknown client_id");
  if (!scope || !redirectUri) throw new Error("Parameters scope and redirect_uri are required");
  if (query.has("code_challenge"))
    throw new Error("code_challenge requires an app that has PKCE enabled");
  return { scopes: scope.split(/[ ,]/), redirectUri, state: query.get("state") ?? "" };
};

/** The newest team is the default. The form posts to the page's own URL. */
const renderConsentPage = (teams: TeamState[], scopes: string[]): string =>
  renderDocument(
    "Install Ringnote",
    `<form method="post" class="dialog"><h2>Ringnote is asking to access Slack</h2>
    <p>Permissions: ${scopes.map((scope) => `<code>${escapeHtml(scope)}</code>`).join(" ")}</p>
    <label>Workspace <select name="teamId">${teams
      .map(({ id, name }) => `<option value="${id}">${escapeHtml(name)}</option>`)
      .reverse()
      .join("")}</select></label>
    <p><small>This is a local stand-in for Slack.</small></p>
    <footer><button name="decision" value="deny">Cancel</button>
    <button name="decision" value="allow" class="primary">Allow</button></footer></form>`,
  );

export const createOAuthServer = ({ teams, origin, getTime }: SlackState): OAuthServer => {
  const authorizations = new Map<string, Authorization>();
  const router = Router();

  const answerConsent: OAuthServer["answerConsent"] = (authorizationUrl, team) => {
    const { state, ...request } = parseAuthorizationUrl(authorizationUrl);
    if (!team)
      return `${request.redirectUri}?${new URLSearchParams({ error: "access_denied", state })}`;
    const code = randomUUID();
    authorizations.set(code, { ...request, team, expiresAt: getTime() + CODE_LIFETIME_MS });
    return `${request.redirectUri}?${new URLSearchParams({ code, state })}`;
  };

  const exchangeCode = (parameters: Record<string, string | undefined>): object => {
    const { code = "", client_id, client_secret, redirect_uri } = parameters;
    const authorization = authorizations.get(code);
    if (client_id !== SLACK_CLIENT.clientId) return { ok: false, error: "invalid_client_id" };
    if (client_secret !== SLACK_CLIENT.clientSecret)
      return { ok: false, error: "bad_client_secret" };
    if (!authorization || authorization.expiresAt <= getTime())
      return { ok: false, error: "invalid_code" };
    if (redirect_uri !== authorization.redirectUri) return { ok: false, error: "bad_redirect_uri" };

    authorizations.delete(code);
    const { team, scopes } = authorization;
    team.installation = { botToken: team.installation?.botToken ?? `xoxb-${randomUUID()}`, scopes };
    return {
      ok: true,
      access_token: team.installation.botToken,
      token_type: "bot",
      scope: scopes.join(","),
      bot_user_id: createSlackId("U"),
      team: { id: team.id, name: team.name },
      enterprise: null,
      authed_user: { id: team.users[0]?.id },
    };
  };

  router
    .route("/oauth/v2/authorize")
    .get(({ originalUrl }, response) => {
      response
        .type("html")
        .send(renderConsentPage(teams, parseAuthorizationUrl(origin + originalUrl).scopes));
    })
    .post(express.urlencoded(), ({ originalUrl, body }, response) => {
      const team = teams.find(({ id }) => body.decision === "allow" && id === body.teamId);
      response.redirect(303, answerConsent(origin + originalUrl, team ?? null));
    });

  router.post("/api/oauth.v2.access", express.urlencoded(), ({ body }, response) => {
    response.json(exchangeCode(body ?? {}));
  });

  return { router, answerConsent };
};
