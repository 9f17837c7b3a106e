import { FEEDBACK_KEY } from "@dabba/app/data/feedback/queries";
import { refreshQueries } from "@dabba/app/data/notebook-queries";
import { createFeedbackQueue } from "@dabba/app/services/feedback-queue";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, use, useMemo } from "react";
import { useDatabase } from "./database";
import { useServices } from "./services";
import { useBackgroundSync } from "./use-background-sync";

const FeedbackSyncContext = createContext<(() => void) | null>(null);

/** Sends queued feedback for as long as the app runs, whichever screen is open. */
export function FeedbackQueueProvider({ children }: PropsWithChildren) {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();

  const { flushQueue } = useMemo(() => {
    const onStatusChange = () => refreshQueries(queryClient, FEEDBACK_KEY);
    return createFeedbackQueue({ ...services, database, onStatusChange });
  }, [services, database, queryClient]);
  const startSync = useBackgroundSync("feedback", flushQueue);

  return <FeedbackSyncContext value={startSync}>{children}</FeedbackSyncContext>;
}

/** Returns the function that starts sending the queue now. */
export function useStartFeedbackSync(): () => void {
  const startSync = use(FeedbackSyncContext);
  if (!startSync) throw new Error("useStartFeedbackSync requires a FeedbackQueueProvider ancestor");
  return startSync;
}
