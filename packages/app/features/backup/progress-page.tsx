import { WakeLock } from "@dabba/app/components/wake-lock";
import type { BackupStage } from "@dabba/app/services/backup/context";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { ProgressBar } from "@dabba/ui/elements/progress-bar";
import { Text } from "@dabba/ui/elements/text";
import Hourglass from "lucide-react-native/icons/hourglass";
import { View } from "react-native";
import { TaskPage } from "./task-page";
import type { TaskProgress } from "./use-backup-task";

const STAGE_LABELS: Record<BackupStage, string> = {
  "read-records": "Reading blends and logs",
  "check-records": "Checking blends and logs",
  "check-photos": "Checking photos",
  "copy-photos": "Copying photos",
  "write-records": "Saving blends and logs",
};

interface ProgressPageProps {
  title: string;
  task: { progress: TaskProgress | null; cancel: () => void };
}

export function ProgressPage({ title, task: { progress, cancel } }: ProgressPageProps) {
  const label = progress ? STAGE_LABELS[progress.stage] : "Getting ready";
  const fraction = progress?.fraction ?? 0;

  return (
    <TaskPage
      icon={Hourglass}
      title={title}
      message="Keep Dabba open. With many photos this can take a few minutes."
      actions={<Button label="Cancel" variant="secondary" onPress={cancel} />}
    >
      {/* A locked phone suspends the app, and the task with it. */}
      <WakeLock />
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Text className="flex-1 font-semibold">{label}</Text>
          <Text variant="secondary">{`${Math.round(fraction * 100)}%`}</Text>
        </View>
        <ProgressBar label={label} value={fraction} />
      </Card>
    </TaskPage>
  );
}
