import { setBestLog } from "@dabba/app/data/blends/repository";
import { defineProgressQuery } from "@dabba/app/data/cook-progress/queries";
import { checkLogLimit } from "@dabba/app/data/limits/repository";
import {
  defineNotebookQuery,
  listCachedItems,
  NOTEBOOK_KEY,
  useNotebookList,
  useNotebookQuery,
  usePrefetch,
} from "@dabba/app/data/notebook-queries";
import { defineTimersQuery } from "@dabba/app/data/step-timers/queries";
import { STOCK_QUERY } from "@dabba/app/data/stock/queries";
import { useDatabaseMutation } from "@dabba/app/data/use-database-mutation";
import { useIdempotencyKey } from "@dabba/app/data/use-idempotency-key";
import type { Database } from "@dabba/app/db/database";
import { useDatabase } from "@dabba/app/provider/database";
import { applyAdjustments } from "@dabba/domain/adjustments/apply-adjustments";
import { useMutation } from "@tanstack/react-query";
import { type CookRequest, findCookPlan } from "./cook-plan";
import { findLastNote, findLog, type LogDetail } from "./detail-repository";
import {
  type LogCursor,
  type LogFilter,
  listCookedBlends,
  listCookingLogs,
  listLogs,
} from "./list-repository";
import {
  deleteLog,
  finishLog,
  reopenLog,
  setComparisonResult,
  setCookedAt,
  setNote,
  setRating,
  startCook,
} from "./repository";
import { useLogCleanup } from "./use-log-cleanup";

const LOG_LIST_KEY = "logs";

const defineLogQuery = (logId: string) =>
  defineNotebookQuery(["log", logId], (database) => findLog(database, logId));

/** Includes the blend's last note, so that the sheet renders both at once. */
const defineCookPlanQuery = (request: CookRequest) =>
  defineNotebookQuery(["cook-plan", request], async (database) => {
    const plan = await findCookPlan(database, request);
    return (
      plan && {
        versionNumber: plan.versionNumber,
        recipe: applyAdjustments(plan.snapshot, plan.adjustments),
        lastNote: await findLastNote(database, plan.blendId),
      }
    );
  });

export function useLogList(filter: LogFilter = {}) {
  return useNotebookList([LOG_LIST_KEY, filter], (database, cursor: LogCursor | null) =>
    listLogs(database, filter, cursor),
  );
}

export function useCookedBlends() {
  return useNotebookQuery(defineNotebookQuery(["cooked-blends"], listCookedBlends));
}

export function useCookingLogs() {
  return useNotebookQuery(defineNotebookQuery(["cooking-logs"], listCookingLogs));
}

export function useLog(logId: string) {
  return useNotebookQuery(defineLogQuery(logId), {
    findCachedResult: (queryClient) =>
      listCachedItems<LogDetail>(queryClient, [LOG_LIST_KEY]).find((log) => log.id === logId),
  });
}

/**
 * Resolves to the blend's latest unfinished log, if any, or fails with `LimitReachedError`. It also
 * reads the plan and the stock, so that Pre-cook Check opens at its final height.
 */
export function useCheckCookStart(blendId: string, request: CookRequest) {
  const database = useDatabase();
  const prefetch = usePrefetch();
  return useMutation({
    meta: { errorMessage: "Couldn't start cooking." },
    async mutationFn() {
      await checkLogLimit(database);
      const [cookingLog] = await listCookingLogs(database, blendId);
      await prefetch(defineCookPlanQuery(request), STOCK_QUERY);
      return cookingLog;
    },
  });
}

export function useCookPlan(request: CookRequest) {
  return useNotebookQuery(defineCookPlanQuery(request));
}

/** Resolves to the new log's id, or fails with `LimitReachedError`. */
export function useStartCook() {
  const getIdempotencyKey = useIdempotencyKey();
  return useDatabaseMutation({
    affectedKey: NOTEBOOK_KEY,
    errorMessage: "Couldn't start cooking.",
    write: (database, request: CookRequest) => startCook(database, request, getIdempotencyKey()),
    listNextQueries: (logId) => [
      defineLogQuery(logId),
      defineProgressQuery(logId),
      defineTimersQuery(logId),
    ],
  });
}

/** A write to one log. `getPatch` gives the fields that `useLog` shows before it is stored. */
export function useLogMutation<Variables = void>(
  logId: string,
  errorMessage: string,
  write: (database: Database, logId: string, variables: Variables) => Promise<void>,
  getPatch?: (variables: Variables, log: LogDetail) => Partial<LogDetail>,
) {
  return useDatabaseMutation<Variables, void, LogDetail>({
    affectedKey: NOTEBOOK_KEY,
    errorMessage,
    write: (database, variables) => write(database, logId, variables),
    optimistic: getPatch && {
      queryKey: defineLogQuery(logId).queryKey,
      update: (log, variables) => ({ ...log, ...getPatch(variables, log) }),
    },
  });
}

export function useSetRating(logId: string) {
  return useLogMutation(logId, "Couldn't save the rating.", setRating, ({ axis, value }, log) => {
    const { [axis]: _replaced, ...otherRatings } = log.ratings;
    return { ratings: value === null ? otherRatings : { ...otherRatings, [axis]: value } };
  });
}

export function useSetNote(logId: string) {
  return useLogMutation(logId, "Couldn't save the note.", setNote, (note) => ({ note }));
}

export function useSetCookedAt(logId: string) {
  return useLogMutation(logId, "Couldn't change the date.", setCookedAt);
}

export function useSetComparisonResult(logId: string) {
  return useLogMutation(logId, "Couldn't save how it compared.", setComparisonResult, (result) => ({
    comparisonResult: result,
  }));
}

export function useSetBestLog(logId: string) {
  return useLogMutation(logId, "Couldn't save your best cook.", setBestLog, (isBest) => ({
    isBest,
  }));
}

export function useFinishLog(logId: string) {
  const releaseLogResources = useLogCleanup();
  return useLogMutation(logId, "Couldn't mark the cook finished.", async (database) => {
    await finishLog(database, logId);
    await releaseLogResources({ logIds: [logId] });
  });
}

export function useReopenLog(logId: string) {
  return useLogMutation(logId, "Couldn't go back to cooking.", reopenLog);
}

export function useDeleteLog(logId: string) {
  const releaseLogResources = useLogCleanup();
  return useLogMutation(logId, "Couldn't delete the log.", async (database) =>
    releaseLogResources(await deleteLog(database, logId)),
  );
}
