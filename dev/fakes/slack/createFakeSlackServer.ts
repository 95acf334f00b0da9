import { Router } from "express";
import type { FakeServerOptions } from "../startFakes";
import { createApiRouter } from "./createApiRouter";
import { createChatRouter } from "./createChatRouter";
import { createFakeSlackTeam, type FakeSlackTeam, type NewSlackTeam } from "./createFakeSlackTeam";
import { createOAuthServer } from "./createOAuthServer";
import type { SlackState } from "./teamState";

export type FakeSlackServer = {
  router: Router;
  createTeam: (options: NewSlackTeam) => FakeSlackTeam;
  listTeams: () => FakeSlackTeam[];
};

export const createFakeSlackServer = (options: FakeServerOptions): FakeSlackServer => {
  const state: SlackState = { ...options, teams: [] };
  const oauth = createOAuthServer(state);
  const teams: FakeSlackTeam[] = [];
  return {
    router: Router().use(oauth.router, createApiRouter(state), createChatRouter(teams)),
    createTeam: (teamOptions) => {
      const team = createFakeSlackTeam(state, oauth, teamOptions);
      teams.push(team);
      return team;
    },
    listTeams: () => teams,
  };
};
