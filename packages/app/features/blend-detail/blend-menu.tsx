import { useDeleteBlend, useSetBlendArchived } from "@dabba/app/data/blends/queries";
import type { BlendDetail } from "@dabba/app/data/blends/repository";
import { formatCount } from "@dabba/domain/format-count";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { type MenuItem, MenuSheet } from "@dabba/ui/elements/menu-sheet";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash";
import { memo, useState } from "react";

function describeDeletion({ versions, logCount }: BlendDetail): string {
  const versionsText = versions.length > 1 ? `all ${versions.length} versions of the` : "the";
  const logsText = logCount > 0 ? ` and its ${formatCount(logCount, "log")}, with any photos` : "";
  return `This deletes ${versionsText} blend${logsText}. It can't be undone.`;
}

export const BlendMenu = memo(function BlendMenu({ blend }: { blend: BlendDetail }) {
  const [overlay, setOverlay] = useState<"menu" | "delete" | null>(null);
  const setArchived = useSetBlendArchived(blend.id);
  const deleteBlend = useDeleteBlend(blend.id);
  const closeOverlay = () => setOverlay(null);

  const items: MenuItem[] = [
    {
      icon: Copy,
      label: "Duplicate",
      onSelect: () =>
        router.navigate({ pathname: "/editor", params: { sourceVersionId: blend.version.id } }),
    },
    blend.archived
      ? { icon: ArchiveRestore, label: "Unarchive", onSelect: () => setArchived.mutate(false) }
      : { icon: Archive, label: "Archive", onSelect: () => setArchived.mutate(true) },
    {
      icon: Trash,
      label: "Delete blend",
      isDestructive: true,
      onSelect: () => setOverlay("delete"),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOverlay("menu")} />
      {overlay === "menu" && <MenuSheet title={blend.name} items={items} onClose={closeOverlay} />}
      {overlay === "delete" && (
        <ConfirmDialog
          title={`Delete ${blend.name}?`}
          message={describeDeletion(blend)}
          actions={[
            {
              label: "Delete blend",
              variant: "destructive",
              isLoading: deleteBlend.isPending,
              onPress: () =>
                deleteBlend.mutate(undefined, { onSuccess: () => router.dismissTo("/") }),
            },
          ]}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
});
