import { startOfToday } from "date-fns/startOfToday";
import { createContext, type PropsWithChildren, use, useEffect, useState } from "react";
import { AppState } from "react-native";

const POLL_INTERVAL_MS = 60_000;

const getToday = () => startOfToday().getTime();

const TodayContext = createContext(getToday());

export function TodayProvider({ children }: PropsWithChildren) {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const interval = setInterval(updateToday, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/**
 * Returns the timestamp at which the current day starts. It changes after midnight, so that "Today"
 * and ages in days stay right on screens that remain mounted.
 */
export function useToday(): number {
  return use(TodayContext);
}
