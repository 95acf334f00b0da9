import type { ReactElement } from "react";
import { t } from "../../i18n";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { EmptyState } from "./EmptyState";

type ErrorStateProps = { error: unknown; onRetry: () => void; title?: string };

export const ErrorState = ({
  error,
  onRetry,
  title = t("common.errorTitle"),
}: ErrorStateProps): ReactElement => (
  <EmptyState
    icon="alert-circle-outline"
    tone="error"
    title={title}
    message={getErrorMessage(error)}
    action={{ label: t("common.retry"), onPress: onRetry }}
  />
);
