import type { Page } from "@playwright/test";

export const getAlertCard = (page: Page, text: string) =>
  page.getByTestId("alert-card").filter({ hasText: text, visible: true });
