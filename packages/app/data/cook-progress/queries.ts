import { defineNotebookQuery, useNotebookQuery } from "@dabba/app/data/notebook-queries";
import { useDatabaseMutation } from "@dabba/app/data/use-database-mutation";
import { type CookProgress, getCookProgress, updateCookProgress } from "./repository";

export interface LineCheck {
  lineKey: string;
  isChecked: boolean;
}

export const defineProgressQuery = (logId: string) =>
  defineNotebookQuery(["cook-progress", logId], (database) => getCookProgress(database, logId));

export function useCookProgress(logId: string) {
  return useNotebookQuery(defineProgressQuery(logId));
}

export function useSetLineChecked(logId: string) {
  return useProgressMutation(logId, (progress, { lineKey, isChecked }: LineCheck) => {
    const otherKeys = progress.checkedLineKeys.filter((key) => key !== lineKey);
    return { ...progress, checkedLineKeys: isChecked ? [...otherKeys, lineKey] : otherKeys };
  });
}

export function useSetStepIndex(logId: string) {
  return useProgressMutation(logId, (progress, stepIndex: number) => ({ ...progress, stepIndex }));
}

function useProgressMutation<Variables>(
  logId: string,
  update: (progress: CookProgress, variables: Variables) => CookProgress,
) {
  const { queryKey } = defineProgressQuery(logId);
  return useDatabaseMutation<Variables, void, CookProgress>({
    affectedKey: queryKey,
    errorMessage: "Couldn't save your place in the recipe.",
    write: (database, variables) =>
      updateCookProgress(database, logId, (progress) => update(progress, variables)),
    optimistic: { queryKey, update },
  });
}
