import { QueryContent } from "@dabba/app/components/query-content";
import { EmptyTin } from "@dabba/app/components/spice-tin";
import { useRecordCounts } from "@dabba/app/data/backup/queries";
import { useSettings } from "@dabba/app/data/settings/queries";
import { hasRecords } from "@dabba/domain/backup/record-counts";
import { formatFullDate } from "@dabba/domain/dates/format-date";
import { Button } from "@dabba/ui/elements/button";
import { Notice } from "@dabba/ui/elements/notice";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { StatusPanel } from "@dabba/ui/elements/status-panel";
import { router } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import Download from "lucide-react-native/icons/download";
import { ContentsCard } from "./contents-card";
import { TaskPage } from "./task-page";

export function BackupIntro({ onStart }: { onStart: () => void }) {
  const countsQuery = useRecordCounts();
  const lastBackupAt = useSettings().data?.lastBackupAt;

  return (
    <QueryContent query={countsQuery} subject="your notebook" skeleton={<BackupSkeleton />}>
      {(counts) =>
        hasRecords(counts) ? (
          <TaskPage
            icon={Download}
            title="Keep your notebook safe"
            message="Your notebook lives on this phone. A backup puts it in one file that you keep somewhere else."
            actions={<Button label="Back up now" onPress={onStart} />}
          >
            <ContentsCard title="What goes in" counts={counts} />
            <Notice
              icon={Calendar}
              tone="muted"
              message={
                lastBackupAt ? `Last backed up on ${formatFullDate(lastBackupAt)}` : "No backup yet"
              }
            />
          </TaskPage>
        ) : (
          <StatusPanel
            illustration={<EmptyTin />}
            title="Nothing to back up yet"
            message="Once you have a blend or some spices in stock, you can keep a copy here."
          >
            <Button label="Create a blend" onPress={() => router.navigate("/editor")} />
          </StatusPanel>
        )
      }
    </QueryContent>
  );
}

function BackupSkeleton() {
  return (
    <Skeleton className="gap-5 pt-4">
      <SkeletonBlock className="h-[112px] w-[112px] self-center rounded-full" />
      <SkeletonBlock className="mx-8 h-24" />
      <SkeletonBlock className="mt-6 h-64" />
    </Skeleton>
  );
}
