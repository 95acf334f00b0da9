import type { ReactElement } from "react";
import { AppText } from "./AppText";

/** The error of a field, a form or an action. Screen readers announce it. */
export const InlineError = ({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null =>
  message ? (
    <AppText variant="secondary" color="error" role="alert" aria-live="polite">
      {message}
    </AppText>
  ) : null;
