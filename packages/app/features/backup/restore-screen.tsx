import { ScreenHeader } from "@dabba/app/components/screen-header";
import { refreshRestoredQueries } from "@dabba/app/data/backup/queries";
import { type OpenedBackup, openBackup } from "@dabba/app/services/backup/open-backup";
import { restoreBackup } from "@dabba/app/services/backup/restore-backup";
import { Screen } from "@dabba/ui/elements/screen";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { ProgressPage } from "./progress-page";
import { RestoreFailure } from "./restore-failure";
import { RestoreIntro } from "./restore-intro";
import { RestorePreview } from "./restore-preview";
import { RestoreResult } from "./restore-result";
import { useBackupTask } from "./use-backup-task";

export function RestoreScreen() {
  return (
    <Screen>
      <ScreenHeader title="Restore from a backup" />
      <RestoreSteps />
    </Screen>
  );
}

function RestoreSteps() {
  const queryClient = useQueryClient();
  const openTask = useBackupTask<OpenedBackup | null>(openBackup);
  const restoreTask = useBackupTask(async (context, openedBackup: OpenedBackup) => {
    const addedCounts = await restoreBackup(context, openedBackup);
    refreshRestoredQueries(queryClient);
    return addedCounts;
  });
  const backup = openTask.result;
  const error = openTask.error ?? restoreTask.error;

  useEffect(() => () => void backup?.close(), [backup]);

  function chooseFile() {
    restoreTask.reset();
    openTask.start();
  }
  const startRestore = () => (backup ? restoreTask.start(backup) : chooseFile());

  // The task has no progress while the system file picker is open.
  if (openTask.isPending && openTask.progress) {
    return <ProgressPage title="Checking the backup" task={openTask} />;
  }
  if (restoreTask.isPending) return <ProgressPage title="Restoring" task={restoreTask} />;
  if (restoreTask.result) return <RestoreResult addedCounts={restoreTask.result} />;
  if (error)
    return <RestoreFailure error={error} onRetry={startRestore} onChooseFile={chooseFile} />;
  if (backup) {
    return <RestorePreview backup={backup} onRestore={startRestore} onChooseFile={chooseFile} />;
  }
  return <RestoreIntro onChooseFile={chooseFile} />;
}
