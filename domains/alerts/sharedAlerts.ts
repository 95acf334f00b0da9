import { uniqBy } from "es-toolkit/array/uniqBy";
import type { Alert } from "./alert";

/** Members who share a message have one alert each for a signal in it, all with this key. */
export const getSignalKey = ({ id, activityKey, kind }: Alert): string =>
  activityKey === null ? id : `${activityKey}_${kind}`;

/** Keeps one alert for each signal, newest first: that of `viewerId`, or else the first raised. */
export const removeSharedAlerts = (alerts: Alert[], viewerId: string): Alert[] => {
  const isOwn = ({ memberId }: Alert): number => Number(memberId === viewerId);
  const byPreference = [...alerts].sort(
    (first, second) =>
      isOwn(second) - isOwn(first) ||
      first.createdAt - second.createdAt ||
      first.id.localeCompare(second.id),
  );
  return uniqBy(byPreference, getSignalKey).sort(
    (first, second) => second.createdAt - first.createdAt,
  );
};
