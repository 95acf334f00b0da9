import type { Page } from "@playwright/test";

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const getTextField = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });

export const getChoice = (page: Page, name: string | RegExp) =>
  page.getByRole("radio", { name, exact: true });

/** Screens below the top of the stack stay in the page, hidden. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Presses the row whose title is `title`. Its accessible name also holds its subtitle and value. */
export const pressRow = (page: Page, title: string) =>
  page
    .getByRole("button")
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();
