import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Rules about keyboard use of a web page, which a touch screen does not have. */
const KEYBOARD_RULES = ["scrollable-region-focusable"];

export const expectAccessible = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa"])
    .disableRules(KEYBOARD_RULES)
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  expect.soft(seriousViolations, "serious axe violations").toEqual([]);
};
