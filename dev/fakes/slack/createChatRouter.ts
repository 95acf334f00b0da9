import express, { Router } from "express";
import { addReply } from "./conversation";
import type { FakeSlackTeam } from "./createFakeSlackTeam";
import { getPageVersion, renderChatPage } from "./renderChatPage";

/** `action` names the pressed button of the chat page. The other fields are those of its form. */
const runAction = async (
  team: FakeSlackTeam,
  userId: string,
  { action, ...fields }: Record<string, string>,
): Promise<void> => {
  const { text = "", messageId = "", actionId = "" } = fields;
  if (action === "command") await team.runCommand(userId, text.replace(/^\s*\/ringnote\b\s*/, ""));
  if (action === "button") await team.pressButton(messageId, actionId);
  if (action === "submit") await team.submitForm(userId, fields);
  if (action === "close") team.closeForm(userId);
};

/** Serves a page on which a developer acts as any user of a team. */
export const createChatRouter = (teams: FakeSlackTeam[]): Router => {
  const router = Router();

  router.get("/chat/:teamId", async (request, response) => {
    const team = teams.find(({ state }) => state.id === request.params.teamId);
    if (!team) return void response.sendStatus(404);
    await team.warmUpApp();
    response.redirect(`${team.chatPageUrl}/${team.state.users[0]?.id}`);
  });

  router.all("/chat/:teamId/:userId", express.urlencoded(), async (request, response) => {
    const { teamId, userId } = request.params;
    const team = teams.find(({ state }) => state.id === teamId);
    if (!team) return void response.sendStatus(404);
    if (request.method === "POST") {
      await runAction(team, userId, request.body ?? {}).catch((error: unknown) =>
        addReply(team.state, userId, { text: `/ringnote failed. ${String(error)}` }),
      );
      return response.redirect(303, request.path);
    }
    const isVersionRequest = "version" in request.query;
    response.send(isVersionRequest ? getPageVersion(team, userId) : renderChatPage(team, userId));
  });

  return router;
};
