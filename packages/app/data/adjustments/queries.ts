import { useLogMutation } from "@dabba/app/data/logs/queries";
import { deleteAdjustment, saveAdjustment } from "./repository";

export function useSaveAdjustment(logId: string) {
  return useLogMutation(logId, "Couldn't save what went in.", saveAdjustment);
}

export function useDeleteAdjustment(logId: string) {
  return useLogMutation(logId, "Couldn't undo the change.", deleteAdjustment);
}
