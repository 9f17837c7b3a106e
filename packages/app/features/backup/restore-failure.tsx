import { describeFailure } from "@dabba/app/services/describe-failure";
import { BackupError } from "@dabba/domain/backup/backup-error";
import { Button } from "@dabba/ui/elements/button";
import { Notice } from "@dabba/ui/elements/notice";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { describeProblem } from "./describe-problem";
import { TaskPage } from "./task-page";

interface RestoreFailureProps {
  error: Error;
  onRetry: () => void;
  onChooseFile: () => void;
}

export function RestoreFailure({ error, onRetry, onChooseFile }: RestoreFailureProps) {
  const pageProps =
    error instanceof BackupError
      ? {
          ...describeProblem(error.problem),
          actions: <Button label="Choose another file" onPress={onChooseFile} />,
        }
      : {
          title: "Couldn't restore the backup",
          message: describeFailure(error),
          actions: <Button label="Try again" onPress={onRetry} />,
        };
  return (
    <TaskPage icon={TriangleAlert} {...pageProps}>
      <Notice icon={ShieldCheck} message="Your notebook hasn't changed." />
    </TaskPage>
  );
}
