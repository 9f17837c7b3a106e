import { useDeleteVersion } from "@dabba/app/data/blends/queries";
import type { BlendDetail } from "@dabba/app/data/blends/repository";
import type { VersionSummary } from "@dabba/app/data/blends/version-repository";
import { Chip } from "@dabba/ui/elements/chip";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import { Icon } from "@dabba/ui/icons/icon";
import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { VersionSheet } from "./version-sheet";

export function VersionPicker({ blend }: { blend: BlendDetail }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [versionToDelete, setVersionToDelete] = useState<VersionSummary | null>(null);
  const deleteVersion = useDeleteVersion();
  const closeDialog = () => setVersionToDelete(null);

  return (
    <>
      <Chip
        label={`Version ${blend.version.number}`}
        accessibilityHint="Choose another version"
        trailing={<Icon as={ChevronDown} size={16} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VersionSheet
          versions={blend.versions}
          selectedVersionId={blend.version.id}
          onSelect={({ id }) => {
            setIsSheetOpen(false);
            router.setParams({ versionId: id });
          }}
          onDelete={setVersionToDelete}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {versionToDelete && (
        <ConfirmDialog
          title={`Delete version ${versionToDelete.number}?`}
          message="You have not cooked it, so no log goes with it. This can't be undone."
          actions={[
            {
              label: "Delete version",
              variant: "destructive",
              isLoading: deleteVersion.isPending,
              onPress: () => deleteVersion.mutate(versionToDelete.id, { onSuccess: closeDialog }),
            },
          ]}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
