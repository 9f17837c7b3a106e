import { goBack } from "@dabba/app/navigation/go-back";
import type { CreatedBackup } from "@dabba/app/services/backup/create-backup";
import { formatCount } from "@dabba/domain/format-count";
import { Button } from "@dabba/ui/elements/button";
import { Notice } from "@dabba/ui/elements/notice";
import Check from "lucide-react-native/icons/check";
import ImageOff from "lucide-react-native/icons/image-off";
import Share from "lucide-react-native/icons/share";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { ContentsCard } from "./contents-card";
import { describeProblem } from "./describe-problem";
import { TaskPage } from "./task-page";

export function BackupResult({ backup, onShare }: { backup: CreatedBackup; onShare: () => void }) {
  const { counts, omittedPhotoCount, problem } = backup;
  return (
    <TaskPage
      icon={problem ? TriangleAlert : Check}
      title={problem ? "Dabba can't restore this backup" : "Your backup is ready"}
      message={
        problem
          ? `${describeProblem(problem).message} Keep the file, and tell us through Send feedback.`
          : "It is safe once it is off this phone: in your cloud drive, in an email or on a computer."
      }
      actions={
        <View className="flex-row flex-wrap gap-3">
          <Button
            label="Share again"
            icon={Share}
            variant="secondary"
            className="grow"
            onPress={onShare}
          />
          <Button label="Done" className="grow" onPress={goBack} />
        </View>
      }
    >
      {omittedPhotoCount > 0 && (
        <Notice
          icon={ImageOff}
          tone="warning"
          message={`The backup leaves out ${formatCount(omittedPhotoCount, "photo")} that couldn't be read on this phone.`}
        />
      )}
      <ContentsCard title="In this backup" counts={counts} />
    </TaskPage>
  );
}
