import type { Page } from "@playwright/test";
import { range } from "es-toolkit";

const INPUT_FONT_SIZE = 15;

/** Icons, avatars and chart axes keep their size on a phone, and all of them are `aria-hidden`. */
const UNSCALED_SELECTOR = `[aria-hidden="true"], [aria-hidden="true"] *`;

/** Emulates the phone's text size setting until the next launch, by overriding inline text styles. */
export const scaleText = (page: Page, scale: number) => {
  const rules = ["font-size", "line-height"].flatMap((property) =>
    range(10, 35).map(
      (size) =>
        `[style*="${property}: ${size}px"]:not(${UNSCALED_SELECTOR}) { ${property}: ${size * scale}px !important; }`,
    ),
  );
  rules.push(`input, textarea { font-size: ${INPUT_FONT_SIZE * scale}px !important; }`);
  return page.addStyleTag({ content: rules.join("\n") });
};
