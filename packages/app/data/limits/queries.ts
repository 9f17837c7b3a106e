import { defineNotebookQuery, useNotebookQuery } from "@dabba/app/data/notebook-queries";
import { useDatabase } from "@dabba/app/provider/database";
import { useMutation } from "@tanstack/react-query";
import { checkVersionLimit, getUsage } from "./repository";

export function useUsage() {
  return useNotebookQuery(defineNotebookQuery(["usage"], getUsage));
}

/** The check on tapping Improve from this log. It fails with `LimitReachedError` at the limit. */
export function useCheckVersionLimit() {
  const database = useDatabase();
  return useMutation({
    mutationFn: (blendId: string) => checkVersionLimit(database, blendId),
    meta: { errorMessage: "Couldn't start a new version." },
  });
}
