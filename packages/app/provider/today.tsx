import { startOfToday } from "date-fns/startOfToday";
import { createContext, type PropsWithChildren, use, useEffect, useState } from "react";
import { useAppStateChange } from "./use-app-state-change";

const POLL_INTERVAL_MS = 60_000;

const getToday = () => startOfToday().getTime();

const TodayContext = createContext(getToday());

export function TodayProvider({ children }: PropsWithChildren) {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const interval = setInterval(() => setToday(getToday()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  useAppStateChange(() => setToday(getToday()));

  return <TodayContext value={today}>{children}</TodayContext>;
}

/**
 * Returns the timestamp at which the current day starts. It changes after midnight, so that "Today"
 * and ages in days stay right on screens that remain mounted.
 */
export function useToday(): number {
  return use(TodayContext);
}
