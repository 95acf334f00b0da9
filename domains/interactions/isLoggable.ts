import type { Interaction } from "./interaction";

/** False for an item that the member ignored and for a meeting that does not take place. */
export const isLoggable = ({ syncState, meeting }: Interaction): boolean =>
  syncState !== "ignored" && (meeting?.status ?? "confirmed") === "confirmed";
