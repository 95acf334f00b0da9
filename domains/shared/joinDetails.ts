/** Joins the parts that are present: "Larkfield Logistics · 12 min". */
export const joinDetails = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(" · ");
