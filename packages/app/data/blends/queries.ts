import { useLogCleanup } from "@dabba/app/data/logs/use-log-cleanup";
import {
  defineNotebookQuery,
  NOTEBOOK_KEY,
  useNotebookList,
  useNotebookQuery,
} from "@dabba/app/data/notebook-queries";
import { useDatabaseMutation } from "@dabba/app/data/use-database-mutation";
import { useIdempotencyKey } from "@dabba/app/data/use-idempotency-key";
import { type BlendCursor, getBlendTotals, listBlends } from "./list-repository";
import { deleteBlend, findBlend, setBlendArchived } from "./repository";
import { type SaveBlendInput, saveBlend } from "./save-blend";
import { deleteVersion, findVersion } from "./version-repository";

export function useBlendList(search = "") {
  return useNotebookList(["blends", search], (database, cursor: BlendCursor | null) =>
    listBlends(database, search, cursor),
  );
}

export function useBlendTotals() {
  return useNotebookQuery(defineNotebookQuery(["blend-totals"], getBlendTotals));
}

/** A blend with the recipe of `versionId`, by default its latest version. */
export function useBlend(blendId: string, versionId?: string) {
  return useNotebookQuery(
    defineNotebookQuery(["blend", blendId, versionId], (database) =>
      findBlend(database, blendId, versionId),
    ),
    { keepsPreviousData: true },
  );
}

export function useVersion(versionId: string) {
  return useNotebookQuery(
    defineNotebookQuery(["version", versionId], (database) => findVersion(database, versionId)),
  );
}

/** Fails with `LimitReachedError` if the save needs a version that the free tier does not allow. */
export function useSaveBlend() {
  const getIdempotencyKey = useIdempotencyKey();
  return useDatabaseMutation({
    affectedKey: NOTEBOOK_KEY,
    errorMessage: "Couldn't save the blend.",
    write: (database, input: SaveBlendInput) => saveBlend(database, input, getIdempotencyKey()),
  });
}

export function useSetBlendArchived(blendId: string) {
  return useDatabaseMutation({
    affectedKey: NOTEBOOK_KEY,
    errorMessage: "Couldn't move the blend.",
    write: (database, archived: boolean) => setBlendArchived(database, blendId, archived),
  });
}

export function useDeleteBlend(blendId: string) {
  const releaseLogResources = useLogCleanup();
  return useDatabaseMutation({
    affectedKey: NOTEBOOK_KEY,
    errorMessage: "Couldn't delete the blend.",
    write: async (database) => releaseLogResources(await deleteBlend(database, blendId)),
  });
}

export function useDeleteVersion() {
  return useDatabaseMutation({
    affectedKey: NOTEBOOK_KEY,
    errorMessage: "Couldn't delete the version.",
    write: deleteVersion,
  });
}
