import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Rules about keyboard use of a web page, which a touch screen does not have. */
const KEYBOARD_RULES = ["scrollable-region-focusable"];

/** Longer than the fade of a snackbar or a sheet. */
const ANIMATION_DURATION_MS = 500;

const findSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa"])
    .disableRules(KEYBOARD_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
};

/** Text that is fading has a low contrast, so a violation counts only if it outlasts an animation. */
export const expectAccessible = async (page: Page) => {
  const firstViolations = await findSeriousViolations(page);
  if (firstViolations.length === 0) return;
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const lastingViolations = (await findSeriousViolations(page)).filter((violation) =>
    firstViolations.includes(violation),
  );
  expect.soft(lastingViolations, "serious axe violations").toEqual([]);
};
