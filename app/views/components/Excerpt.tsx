import type { ReactElement } from "react";
import { t } from "../../i18n";
import type { TextVariant } from "../theme/typography";
import { FONT_FAMILIES } from "../theme/typography";
import { AppText } from "./AppText";

type ExcerptProps = {
  excerpt: string;
  keyPhrase: string;
  /** A summary is the rep's wording, so it has no quotation marks. */
  isReported: boolean;
  variant?: TextVariant;
  numberOfLines?: number;
};

/** Mail clients wrap lines inside sentences. */
const joinLines = (text: string): string => text.replace(/\s+/g, " ");

/** A quotation with its key phrase in bold. */
export const Excerpt = ({
  excerpt,
  keyPhrase,
  isReported,
  variant = "body",
  numberOfLines,
}: ExcerptProps): ReactElement => {
  const text = joinLines(isReported ? excerpt : t("alerts.quote", { text: excerpt }));
  const phrase = joinLines(keyPhrase);
  const start = Math.max(0, text.indexOf(phrase));
  const end = text.includes(phrase) ? start + phrase.length : start;
  return (
    <AppText variant={variant} color="onSurfaceVariant" numberOfLines={numberOfLines}>
      {text.slice(0, start)}
      <AppText variant={variant} color="onSurface" style={{ fontFamily: FONT_FAMILIES.semiBold }}>
        {text.slice(start, end)}
      </AppText>
      {text.slice(end)}
    </AppText>
  );
};
