import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { getNextLocalMidnight } from "../core/user-data/history-days";

/** Returns a time on the current day. It is renewed at midnight, and on a return to the app. */
export function useCurrentDay(): number {
  const { isInForeground } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const renewTime = (): void => setNow(Date.now());
    const timer = setTimeout(renewTime, getNextLocalMidnight(now) - Date.now());
    const unsubscribe = isInForeground.subscribe(renewTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isInForeground, now]);

  return now;
}
