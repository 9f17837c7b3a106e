import { useCheckVersionLimit } from "@dabba/app/data/limits/queries";
import { useFinishLog } from "@dabba/app/data/logs/queries";
import { useLimitHandler } from "@dabba/app/navigation/use-limit-handler";
import { Button } from "@dabba/ui/elements/button";
import { router } from "expo-router";
import GitBranch from "lucide-react-native/icons/git-branch";

export function FinishButton({ logId }: { logId: string }) {
  const finishLog = useFinishLog(logId);
  return (
    <Button
      label="Mark finished"
      isLoading={finishLog.isPending}
      onPress={() => finishLog.mutate()}
    />
  );
}

export function ImproveButton({ logId, blendId }: { logId: string; blendId: string }) {
  const checkVersionLimit = useCheckVersionLimit();
  const handleLimit = useLimitHandler();

  function openEditor() {
    checkVersionLimit.mutate(blendId, {
      onSuccess: () => router.navigate({ pathname: "/editor", params: { logId } }),
      onError: (error) => handleLimit(error, openEditor),
    });
  }

  return <Button label="Improve from this log" icon={GitBranch} onPress={openEditor} />;
}
