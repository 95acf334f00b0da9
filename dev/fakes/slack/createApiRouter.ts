import express, { Router, type ErrorRequestHandler } from "express";
import { API_METHODS } from "./apiMethods";
import { addReply } from "./conversation";
import { SlackApiError, type SlackState } from "./teamState";

const MAX_RESPONSE_URL_USE_COUNT = 5;

/** A Web API error has status 200. A response URL answers with an error status. */
const sendApiError: ErrorRequestHandler = (error, request, response, next) => {
  if (!(error instanceof SlackApiError)) return next(error);
  response.status(request.path.startsWith("/api/") ? 200 : 400);
  response.json({ ok: false, error: error.code, response_metadata: { messages: [error.message] } });
};

/** Serves the Web API, which takes form-encoded parameters, and the response URLs. */
export const createApiRouter = ({ teams, getTime }: SlackState): Router => {
  const router = Router();

  router.post("/api/:method", express.urlencoded(), (request, response) => {
    const { method } = request.params;
    const parameters = request.body ?? {};
    const apiMethod = API_METHODS[method];
    if (!apiMethod) throw new SlackApiError("unknown_method");
    const token = request.get("Authorization")?.replace(/^Bearer /, "") ?? parameters.token;
    if (!token) throw new SlackApiError("not_authed");
    const team = teams.find(({ installation }) => installation?.botToken === token);
    if (!team?.installation) throw new SlackApiError("invalid_auth");

    team.calledMethods.push(method);
    const fault = team.faults.find((candidate) => candidate.method === method);
    if (fault) {
      team.faults.splice(team.faults.indexOf(fault), 1);
      return void response.set("Retry-After", "1").sendStatus(fault.status);
    }
    if (apiMethod.scope && !team.installation.scopes.includes(apiMethod.scope))
      throw new SlackApiError("missing_scope");
    response.json({ ok: true, ...apiMethod.handle({ team, parameters, now: getTime() }) });
  });

  router.post("/responses/:token", express.json(), (request, response) => {
    const { token } = request.params;
    const team = teams.find(({ responseUrls }) => responseUrls.has(token));
    const responseUrl = team?.responseUrls.get(token);
    if (!team || !responseUrl || responseUrl.expiresAt <= getTime())
      throw new SlackApiError("expired_url");
    responseUrl.useCount += 1;
    if (responseUrl.useCount > MAX_RESPONSE_URL_USE_COUNT) throw new SlackApiError("used_url");

    addReply(team, responseUrl.userId, request.body ?? {});
    if (request.body.replace_original)
      team.messages = team.messages.filter(({ id }) => id !== responseUrl.messageId);
    response.json({ ok: true });
  });

  return router.use(sendApiError);
};
