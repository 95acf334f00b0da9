import Big from "big.js";

/** Adds decimal strings of one currency. Null counts as zero. */
export const sumAmounts = (amounts: (string | null)[]): string =>
  amounts.reduce((total, amount) => total.plus(amount ?? 0), new Big(0)).toFixed();

/** Orders decimal strings of one currency, smallest first. Null counts as zero. */
export const compareAmounts = (first: string | null, second: string | null): number =>
  new Big(first ?? 0).cmp(second ?? 0);

/** Divides a decimal string by a conversion rate, rounded to two decimal places. */
export const divideAmount = (amount: string, rate: number): string =>
  new Big(amount).div(rate).round(2).toFixed();

/** "$48,000". `amount` is a number or a decimal string. Without `locale`, the device's is used. */
export const formatAmount = (
  amount: number | string,
  currencyCode: string,
  { locale, maximumFractionDigits = 0 }: { locale?: string; maximumFractionDigits?: number } = {},
): string =>
  Number(amount).toLocaleString(locale, {
    style: "currency",
    currency: currencyCode,
    minimumFractionDigits: 0,
    maximumFractionDigits,
  });
