/** Salesforce stores whole seconds and writes the UTC offset as `+0000`. */
export const formatDateTime = (instant: number): string =>
  `${new Date(instant).toISOString().slice(0, 19)}.000+0000`;
