import type { Page } from "@playwright/test";

const INSETS = { top: 47, bottom: 34 };

/** Pseudo-elements, so that the bars are in no locator's or axe's results. */
const buildBarStyles = (time: string) => `
  html::before, html::after { position: fixed; z-index: 2147483647; pointer-events: none; color: #1a1b1e; }
  html::before { content: "${time}"; top: 16px; left: 32px; font: 15px Inter_600SemiBold; }
  html::after { content: ""; bottom: 8px; left: calc(50% - 67px); width: 134px; height: 5px; border-radius: 3px; background: currentColor; }
  @media (prefers-color-scheme: dark) { html::before, html::after { color: #eceae7; } }
`;

/** Gives `page` a phone's safe-area insets, and draws a status bar and a home bar in them. */
export const showSystemBars = async (page: Page) => {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: INSETS });
  const time = await page.evaluate(() =>
    new Date().toLocaleTimeString("en-US", { timeStyle: "short" }),
  );
  await page.addStyleTag({ content: buildBarStyles(time.replace(/\s[AP]M/, "")) });
};
