import { expect, type Page } from "@playwright/test";
import { openConsentPage } from "./accountScreens";
import { getButton } from "./locators";

/** Answers the consent page for the newest Slack team. */
export const answerSlackConsent = async (page: Page, decision: "Allow" | "Cancel") => {
  const consentPage = await openConsentPage(page, "Add to Slack");
  // The page closes itself after the redirect.
  await getButton(consentPage, decision).click({ noWaitAfter: true });
};

export const sendCommand = async (chatPage: Page, text: string) => {
  await chatPage.getByLabel("Message").fill(`/ringnote ${text}`);
  await getButton(chatPage, "Send").click();
};

/** Repeats `help` until the function's instance is warm enough for Slack's 3-second limit. */
export const openChatPage = async (chatPage: Page, chatPageUrl: string) => {
  await chatPage.goto(chatPageUrl);
  await expect(async () => {
    await sendCommand(chatPage, "help");
    await expect(chatPage.getByRole("article").last()).toContainText("what Ringnote can do", {
      timeout: 2000,
    });
  }).toPass();
};
