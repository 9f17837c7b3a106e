import type { RecordCounts } from "@dabba/domain/backup/record-counts";
import { Button } from "@dabba/ui/elements/button";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import { ContentsCard } from "./contents-card";
import { TaskPage } from "./task-page";

export function RestoreResult({ addedCounts }: { addedCounts: RecordCounts }) {
  return (
    <TaskPage
      icon={Check}
      title="Backup restored"
      message="Everything in it is now in your notebook."
      actions={<Button label="Go to my blends" onPress={() => router.dismissTo("/")} />}
    >
      <ContentsCard title="Added" counts={addedCounts} />
    </TaskPage>
  );
}
