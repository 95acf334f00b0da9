import { getWorkspaceCollection } from "@ringnote/functions/core/documents";
import { expect, test } from "../support/browserFixtures";
import { ERIN, getSuggestionCard, importThreads } from "../support/suggestionScreens";

const SENDERS = [
  ERIN,
  { name: "Daniel Osei", address: "daniel.osei@larkfield.example" },
  "tkline@blue-harbor.example",
  {
    name: "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff von Hohenberg",
    address: "maximiliana.wolfeschlegelsteinhausen@international-shipping-partners.example",
  },
];

test("suggestions", async ({ phone, server, team, crm }) => {
  const { page } = phone;
  await phone.signIn(team.rep, { path: "suggestions" });
  await expect(page.getByText("Nothing to review")).toBeVisible();
  await phone.capture("suggestions/empty");

  await importThreads(server, team.rep, SENDERS);
  await expect(page.getByTestId("suggestion-card")).toHaveCount(SENDERS.length);
  await phone.capture("suggestions/review");

  await page.getByRole("button", { name: "Edit Daniel Osei" }).click();
  await expect(page.getByRole("button", { name: "Save and approve" })).toBeEnabled();
  await phone.capture("suggestions/edit");
  await page.getByRole("button", { name: "Save and approve" }).click();
  await expect(getSuggestionCard(page, "Daniel Osei")).toHaveCount(0);

  await getSuggestionCard(page, "Erin Walsh").getByRole("button", { name: "Approve" }).click();
  await expect(getSuggestionCard(page, "Erin Walsh")).toHaveCount(0);

  const message = "Enter a phone number for every new lead.";
  crm.org.addValidationRule({ objectType: "Lead", message, isViolated: ({ Phone }) => !Phone });
  await page.getByRole("button", { name: "Approve" }).click();
  await expect(page.getByText(message)).toBeVisible();
  await phone.capture("suggestions/refused");

  await page.getByRole("radio", { name: "Added" }).click();
  await expect(page.getByText("Approved")).toHaveCount(2);
  await phone.capture("suggestions/added");

  await page.getByRole("radio", { name: "To review" }).click();
  await expect(page.getByTestId("suggestion-card")).toHaveCount(2);
  await page.setViewportSize({ width: 360, height: 844 });
  await phone.setOnline(false);
  await expect(page.getByText("Reconnect to approve or dismiss")).toBeVisible();
  await phone.capture("suggestions/offline-narrow");
});

test("suggestions without review", async ({ phone, server, team, crm }) => {
  const { page } = phone;
  const workspace = getWorkspaceCollection(server.context).doc(team.workspaceId);
  await workspace.update({ reviewBeforeCreate: false });
  crm.org.injectFault({ type: "status", status: 503, requestPattern: /sobjects\/Contact/ });
  await importThreads(server, team.rep, SENDERS.slice(0, 2));
  await phone.signIn(team.rep, { path: "suggestions" });

  await page.getByRole("radio", { name: "Added" }).click();
  await expect(page.getByText("Automatic", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /Erin Walsh.*Lead/ })).toBeVisible();
  await expect(page.getByText("Contact · Larkfield Logistics")).toBeVisible();
  await phone.capture("suggestions/automatic");
});
