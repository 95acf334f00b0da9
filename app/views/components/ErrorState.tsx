import { useNavigation } from "@react-navigation/native";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ReactElement } from "react";
import { t } from "../../i18n";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { useIsOffline } from "../hooks/useIsOffline";
import { EmptyState } from "./EmptyState";
import { OfflineState } from "./OfflineState";

type ErrorStateProps = { error: unknown; onRetry: () => void };

/** Replaces content that failed to load. It offers Retry unless the content no longer exists. */
export const ErrorState = ({ error, onRetry }: ErrorStateProps): ReactElement => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  if (error instanceof OperationError && error.reason.endsWith("_not_found")) {
    return (
      <EmptyState
        icon="file-question-outline"
        tone="neutral"
        title={t("common.notFoundTitle")}
        message={getErrorMessage(error)}
        action={{ label: t("common.goBack"), onPress: () => navigation.goBack() }}
      />
    );
  }
  if (isOffline) {
    return <OfflineState message={t("common.offline.notLoaded")} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t("common.errorTitle")}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
};
