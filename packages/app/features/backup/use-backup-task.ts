import { useDatabase } from "@dabba/app/provider/database";
import { useServices } from "@dabba/app/provider/services";
import type { BackupContext, BackupStage } from "@dabba/app/services/backup/context";
import { BackupError } from "@dabba/domain/backup/backup-error";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

/** How long a task may block the JavaScript thread before it yields to rendering and touches. */
const TIME_SLICE_MS = 50;

export interface TaskProgress {
  stage: BackupStage;
  /** From 0 to 1, within the stage. */
  fraction: number;
}

/** Runs a backup or restore task with progress. `cancel` and unmounting stop it. */
export function useBackupTask<Result, Input = void>(
  runTask: (context: BackupContext, input: Input) => Promise<Result>,
) {
  const database = useDatabase();
  const { backupFiles, crashReporter, photoStorage } = useServices();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const { data, error, isPending, mutate, reset } = useMutation({
    // An input or result can hold a whole notebook.
    gcTime: 0,
    async mutationFn({ input, signal }: { input: Input; signal: AbortSignal }) {
      try {
        const startStage = createStageReporter(signal, setProgress);
        return await runTask({ database, backupFiles, photoStorage, startStage }, input);
      } catch (error) {
        if (signal.aborted) return null;
        if (!(error instanceof BackupError)) crashReporter.captureError(error);
        throw error;
      } finally {
        controllerRef.current = null;
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Ignored while the task is running. `onResult` is not called after unmounting. */
  function start(input: Input, onResult?: (result: Result) => void) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProgress(null);
    mutate(
      { input, signal: controllerRef.current.signal },
      { onSuccess: (result) => result !== null && onResult?.(result) },
    );
  }

  const cancel = () => controllerRef.current?.abort();
  return { result: data ?? null, error, isPending, progress, start, cancel, reset };
}

function createStageReporter(
  signal: AbortSignal,
  setProgress: (progress: TaskProgress) => void,
): BackupContext["startStage"] {
  let sliceStartTime = performance.now();

  return (stage) => {
    setProgress({ stage, fraction: 0 });
    return async (completedCount, totalCount) => {
      if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
        setProgress({ stage, fraction: completedCount / totalCount });
        await new Promise((resolve) => setTimeout(resolve));
        sliceStartTime = performance.now();
      }
      signal.throwIfAborted();
    };
  };
}
