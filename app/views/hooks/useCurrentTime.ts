import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { useEffect, useState } from "react";
import { useRuntime } from "./useRuntime";

/** Returns the current time, and re-renders the component every `intervalMs`. */
export const useCurrentTime = (intervalMs: number = MINUTE_MS): number => {
  const { getTime } = useRuntime().adapters;
  const [currentTime, setCurrentTime] = useState(getTime);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getTime, intervalMs]);
  return currentTime;
};
