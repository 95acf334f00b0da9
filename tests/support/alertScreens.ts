import type { Page } from "@playwright/test";

export const getAlertCard = (page: Page, text: string) =>
  page.getByTestId("alert-card").filter({ hasText: text, visible: true });

export const getChoice = (page: Page, name: string | RegExp) =>
  page.getByRole("radio", { name, exact: true });
