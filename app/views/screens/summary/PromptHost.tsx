import type { ReactElement } from "react";
import { useActivity } from "../../hooks/useActivity";
import { DialedCallSheet } from "./DialedCallSheet";
import { RowSummarySheet } from "./RowSummarySheet";

/** Shows the post-call sheet above whichever screen is open. */
export const PromptHost = (): ReactElement | null => {
  const prompt = useActivity((state) => state.prompt);
  if (!prompt) return null;
  return prompt.type === "row" ? (
    <RowSummarySheet key={prompt.row.id} row={prompt.row} />
  ) : (
    <DialedCallSheet key={prompt.call.id} call={prompt.call} />
  );
};
