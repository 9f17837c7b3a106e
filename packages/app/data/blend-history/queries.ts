import {
  defineNotebookQuery,
  useNotebookList,
  useNotebookQuery,
} from "@dabba/app/data/notebook-queries";
import { findBlendHistory, findLogDiff, listVersionHistory } from "./repository";

export function useBlendHistory(blendId: string) {
  return useNotebookQuery(
    defineNotebookQuery(["blend-history", blendId], (database) =>
      findBlendHistory(database, blendId),
    ),
  );
}

/** The last diff stays in `data` while another pair loads. */
export function useLogDiff(baseLogId: string, targetLogId: string) {
  return useNotebookQuery(
    defineNotebookQuery(["log-diff", baseLogId, targetLogId], (database) =>
      findLogDiff(database, baseLogId, targetLogId),
    ),
    { keepsPreviousData: true },
  );
}

export function useVersionHistory(blendId: string) {
  return useNotebookList(["version-history", blendId], (database, cursor: number | null) =>
    listVersionHistory(database, blendId, cursor),
  );
}
