import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { useDeleteLog, useReopenLog } from "@dabba/app/data/logs/queries";
import { goBack } from "@dabba/app/navigation/go-back";
import { formatCount } from "@dabba/domain/format-count";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { type MenuItem, MenuSheet } from "@dabba/ui/elements/menu-sheet";
import { router } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import ChartPie from "lucide-react-native/icons/chart-pie";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { CookDateSheet } from "./cook-date-sheet";
import { useNoteDraft } from "./result/note-draft";

export function LogMenu({ log }: { log: LogDetail }) {
  const [overlay, setOverlay] = useState<"menu" | "date" | "delete" | null>(null);
  const reopenLog = useReopenLog(log.id);
  const closeOverlay = () => setOverlay(null);

  const reopenItem = {
    icon: CookingPot,
    label: "Back to cooking",
    onSelect: () => reopenLog.mutate(),
  };
  const items: MenuItem[] = [
    ...(log.status === "finished" ? [reopenItem] : []),
    { icon: Calendar, label: "Change cook date", onSelect: () => setOverlay("date") },
    {
      icon: ChartPie,
      label: "Open blend",
      onSelect: () =>
        router.dismissTo({
          pathname: "/blends/[blendId]",
          params: { blendId: log.blendId, versionId: log.versionId },
        }),
    },
    { icon: Trash, label: "Delete log", isDestructive: true, onSelect: () => setOverlay("delete") },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOverlay("menu")} />
      {overlay === "menu" && (
        <MenuSheet title={`Cook ${log.cookNumber}`} items={items} onClose={closeOverlay} />
      )}
      {overlay === "date" && <CookDateSheet log={log} onClose={closeOverlay} />}
      {overlay === "delete" && <DeleteLogDialog log={log} onCancel={closeOverlay} />}
    </>
  );
}

function DeleteLogDialog({ log, onCancel }: { log: LogDetail; onCancel: () => void }) {
  const deleteLog = useDeleteLog(log.id);
  const { leaveScreen } = useNoteDraft();
  const contentText =
    log.photos.length > 0
      ? `ratings, note and ${formatCount(log.photos.length, "photo")}`
      : "ratings and note";
  return (
    <ConfirmDialog
      title="Delete this log?"
      message={`Its ${contentText} go with it. The blend stays. This can't be undone.`}
      actions={[
        {
          label: "Delete log",
          variant: "destructive",
          isLoading: deleteLog.isPending,
          onPress: () => deleteLog.mutate(undefined, { onSuccess: () => leaveScreen(goBack) }),
        },
      ]}
      onCancel={onCancel}
    />
  );
}
