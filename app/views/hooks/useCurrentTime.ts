import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { useEffect, useState } from "react";

/** Returns the current time, and re-renders the component every `intervalMs`. */
export const useCurrentTime = (intervalMs: number = MINUTE_MS): number => {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
};
