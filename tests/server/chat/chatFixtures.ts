import { connectSlack, type Slack, type SlackUserKey } from "@ringnote/dev/seed/connectSlack";
import type { Team } from "@ringnote/dev/seed/createTeam";
import type { Member } from "@ringnote/domains/accounts/member";
import { readDocuments, readMember, readWorkspace } from "@ringnote/functions/core/documents";
import { getChatRequestCollection } from "@ringnote/functions/features/chat/chatDocuments";
import type { TestServer } from "../../support/createTestServer";
import { test as serverTest } from "../../support/serverFixtures";

/** Returns the text of Block Kit `blocks`, with a line for each text object and paragraph. */
const getBlockText = (blocks: unknown): string => {
  const texts: string[] = [];
  JSON.stringify(blocks, (key, value) => {
    if (value?.type === "rich_text_section" || value?.type === "rich_text_quote") {
      texts.push(value.elements.map(({ text }: { text?: string }) => text ?? "").join(""));
      return undefined;
    }
    if (key === "text" && typeof value === "string") texts.push(value);
    return value;
  });
  return texts.join("\n");
};

/** Acts in Slack as the rep, unless a method's `userKey` names another user. */
export const createChatDriver = (server: TestServer, team: Team, slack: Slack) => {
  const listMessages = (userKey: SlackUserKey = "rep") =>
    slack.listMessages(slack.userIds[userKey]);
  const getLastText = (userKey?: SlackUserKey) =>
    getBlockText(listMessages(userKey).at(-1)?.blocks);
  const getForm = () => {
    const openView = slack.state.openViews.get(slack.userIds.rep)!;
    return { ...openView, text: getBlockText(openView.view) };
  };

  return {
    slack,
    listMessages,
    getLastText,
    getForm,
    /** Runs `/ringnote <text>` and its triggers, and returns the text of the last message. */
    run: async (text: string, userKey: SlackUserKey = "rep") => {
      await slack.runCommand(slack.userIds[userKey], text);
      await server.runTriggers();
      return getLastText(userKey);
    },
    pressButton: async (label: string) => {
      await slack.pressButton(listMessages().at(-1)!.id, label);
      await server.runTriggers();
      return getLastText();
    },
    submitForm: async (changes?: Record<string, string>) => {
      await slack.submitForm(slack.userIds.rep, changes);
      await server.runTriggers();
      return getForm();
    },
    listRequests: () => readDocuments(getChatRequestCollection(server.context, team.workspaceId)),
    readChatUserId: async ({ id }: Member) => (await readMember(server.context, id))?.chatUserId,
    isConnected: async () => (await readWorkspace(server.context, team.workspaceId)).chatConnected,
  };
};

export type ChatDriver = ReturnType<typeof createChatDriver>;

export const test = serverTest.extend<{ chat: ChatDriver }>({
  chat: async ({ server, team }, use) =>
    use(createChatDriver(server, team, await connectSlack(server, team))),
});
