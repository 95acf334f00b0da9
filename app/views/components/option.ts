/** One choice of a chip group, a segmented control or an option sheet. */
export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  /** Other names that a search finds the option by. They are not shown. */
  keywords?: string[];
};
