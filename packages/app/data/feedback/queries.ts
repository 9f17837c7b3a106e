import { useDatabaseMutation } from "@dabba/app/data/use-database-mutation";
import { useDatabase } from "@dabba/app/provider/database";
import type { FeedbackContent } from "@dabba/domain/model/feedback";
import { useQuery } from "@tanstack/react-query";
import { enqueueFeedback, listFeedback, listQueuedFeedback } from "./repository";

export const FEEDBACK_KEY = ["feedback"] as const;

export function useFeedbackList() {
  const database = useDatabase();
  return useQuery({ queryKey: [...FEEDBACK_KEY, "list"], queryFn: () => listFeedback(database) });
}

export function useQueuedFeedbackCount() {
  const database = useDatabase();
  return useQuery({
    queryKey: [...FEEDBACK_KEY, "queued-count"],
    queryFn: async () => (await listQueuedFeedback(database)).length,
  });
}

export function useEnqueueFeedback() {
  return useDatabaseMutation({
    affectedKey: FEEDBACK_KEY,
    errorMessage: "Couldn't save your feedback.",
    write: (database, variables: { content: FeedbackContent; replacedId?: string }) =>
      enqueueFeedback(database, variables.content, variables.replacedId),
  });
}
