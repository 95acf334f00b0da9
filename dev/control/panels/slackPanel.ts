import { defineAction, type ControlPanelFactory } from "../panel";

export const createSlackPanel: ControlPanelFactory = ({ fakes: { slack } }) => ({
  title: "Slack",
  links: slack.listTeams().map(({ state, chatPageUrl }) => ({
    label: `Open the ${state.name} chat page`,
    url: chatPageUrl,
  })),
  actions: [
    defineAction({
      label: "Uninstall Ringnote in Slack",
      fields: {},
      run: async () => {
        for (const team of slack.listTeams()) {
          await team.warmUpApp();
          team.revokeToken();
          await team.sendEvent({ type: "app_uninstalled" });
        }
      },
    }),
  ],
  tables: [],
});
