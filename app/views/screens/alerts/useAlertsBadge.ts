import { MIN_PARTIAL_COUNT, useOpenAlerts } from "../../hooks/useAlerts";

const MAX_BADGE_COUNT = 99;

export const useAlertsBadge = (): string | undefined => {
  const { items = [], isCountPartial } = useOpenAlerts(MIN_PARTIAL_COUNT);
  if (items.length === 0) return undefined;
  const count = Math.min(items.length, MAX_BADGE_COUNT);
  return isCountPartial || count < items.length ? `${count}+` : String(count);
};
