import type { ReactElement } from "react";
import { t } from "../../i18n";
import { EmptyState } from "./EmptyState";

type OfflineStateProps = { message: string; onRetry?: () => void };

/** Replaces content that has not loaded while the phone is offline. */
export const OfflineState = ({ message, onRetry }: OfflineStateProps): ReactElement => (
  <EmptyState
    icon="cloud-off-outline"
    tone="neutral"
    title={t("common.offline.title")}
    message={message}
    action={onRetry && { label: t("common.retry"), onPress: onRetry }}
  />
);
