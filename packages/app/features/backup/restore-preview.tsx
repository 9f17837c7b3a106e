import { goBack } from "@dabba/app/navigation/go-back";
import type { OpenedBackup } from "@dabba/app/services/backup/open-backup";
import { countRecords, hasRecords } from "@dabba/domain/backup/record-counts";
import { formatFullDate } from "@dabba/domain/dates/format-date";
import { Button } from "@dabba/ui/elements/button";
import FileArchive from "lucide-react-native/icons/file-archive";
import { ContentsCard } from "./contents-card";
import { TaskPage } from "./task-page";

interface RestorePreviewProps {
  backup: OpenedBackup;
  onRestore: () => void;
  onChooseFile: () => void;
}

export function RestorePreview({ backup, onRestore, onChooseFile }: RestorePreviewProps) {
  const { document, newCounts } = backup;
  const hasNewRecords = hasRecords(newCounts);
  return (
    <TaskPage
      icon={FileArchive}
      title={`Backup from ${formatFullDate(document.createdAt)}`}
      message={
        hasNewRecords
          ? "Only what is new will be added."
          : "Everything in it is already in your notebook."
      }
      actions={
        hasNewRecords ? (
          <Button label="Add to my notebook" onPress={onRestore} />
        ) : (
          <Button label="Done" onPress={goBack} />
        )
      }
    >
      <ContentsCard title="In this backup" counts={countRecords(document)} newCounts={newCounts} />
      <Button label="Choose another file" variant="ghost" onPress={onChooseFile} />
    </TaskPage>
  );
}
