import { readWorkspace } from "@ringnote/functions/core/documents";
import { expect } from "vitest";
import { test } from "./recordFixtures";

test.for(["Contact.MobilePhone", "Opportunity.Amount"])(
  "the workspace names the hidden field %s",
  async (field, { server, team, crm, records }) => {
    crm.org.options.hiddenFields = [field];

    await records.refresh();

    const workspace = await readWorkspace(server.context, team.workspaceId);
    expect(workspace).toMatchObject({ crmUnreadableName: field, crmProblem: null });
  },
);

test("a successful refresh clears the hidden field", async ({ server, team, crm, records }) => {
  crm.org.options.hiddenFields = ["Contact.MobilePhone"];
  await records.refresh();
  crm.org.options.hiddenFields = [];

  await records.refresh();

  expect((await readWorkspace(server.context, team.workspaceId)).crmUnreadableName).toBeNull();
});
