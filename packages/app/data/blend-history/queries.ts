import { findLogContent } from "@dabba/app/data/logs/detail-repository";
import { useNotebookQuery } from "@dabba/app/data/notebook-queries";
import { listCookSummaries, listVersionHistory } from "./repository";

export function useCookSummaries(blendId: string) {
  return useNotebookQuery(["cook-summaries", blendId], (database) =>
    listCookSummaries(database, blendId),
  );
}

/** One side of a comparison. The last log stays in `data` while another loads. */
export function useLogContent(logId: string) {
  return useNotebookQuery(["log-content", logId], (database) => findLogContent(database, logId), {
    keepsPreviousData: true,
  });
}

export function useVersionHistory(blendId: string) {
  return useNotebookQuery(["version-history", blendId], (database) =>
    listVersionHistory(database, blendId),
  );
}
