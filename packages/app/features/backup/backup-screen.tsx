import { ScreenHeader } from "@dabba/app/components/screen-header";
import { useUpdateSettings } from "@dabba/app/data/settings/queries";
import { useServices } from "@dabba/app/provider/services";
import { type CreatedBackup, createBackup } from "@dabba/app/services/backup/create-backup";
import { describeFailure } from "@dabba/app/services/describe-failure";
import { Button } from "@dabba/ui/elements/button";
import { Screen } from "@dabba/ui/elements/screen";
import { useMutation } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { BackupIntro } from "./backup-intro";
import { BackupResult } from "./backup-result";
import { ProgressPage } from "./progress-page";
import { TaskPage } from "./task-page";
import { useBackupTask } from "./use-backup-task";

export function BackupScreen() {
  return (
    <Screen>
      <ScreenHeader title="Back up" />
      <BackupSteps />
    </Screen>
  );
}

function BackupSteps() {
  const task = useBackupTask<CreatedBackup>(createBackup);
  const shareBackup = useShareBackup();
  const startBackup = () => task.start(undefined, shareBackup);
  const { error, result } = task;

  if (task.isPending) return <ProgressPage title="Backing up" task={task} />;
  if (result) return <BackupResult backup={result} onShare={() => shareBackup(result)} />;
  if (error) {
    return (
      <TaskPage
        icon={TriangleAlert}
        title="Couldn't make the backup"
        message={describeFailure(error)}
        actions={<Button label="Try again" onPress={startBackup} />}
      />
    );
  }
  return <BackupIntro onStart={startBackup} />;
}

/** The share sheet does not report its outcome, so opening it counts as a backup. */
function useShareBackup() {
  const { shareSheet } = useServices();
  const updateSettings = useUpdateSettings();
  const { mutate } = useMutation({
    meta: { errorMessage: "Couldn't share the backup." },
    async mutationFn({ uri, problem }: CreatedBackup) {
      await shareSheet.shareFile({ uri, mimeType: "application/zip" });
      if (!problem) updateSettings.mutate({ lastBackupAt: Date.now() });
    },
  });
  return mutate;
}
