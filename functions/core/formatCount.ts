/** The locale of the server's messages: pushes and Slack. */
export const MESSAGE_LOCALE = "en-US";

export const formatNumber = (value: number): string => value.toLocaleString(MESSAGE_LOCALE);

/** "1 lead" or "1,200 leads". */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;
