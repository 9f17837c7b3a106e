import type { VersionHistoryItem } from "@dabba/app/data/blend-history/repository";
import { formatCountOrNone } from "@dabba/domain/format-count";
import { Badge } from "@dabba/ui/elements/badge";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, useState } from "react";
import { Pressable } from "react-native";
import { VersionChangeSheet } from "./version-change-sheet";
import { summarizeVersion } from "./version-labels";

interface VersionRowProps {
  blendId: string;
  version: VersionHistoryItem;
}

export const VersionRow = memo(function VersionRow({ blendId, version }: VersionRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = summarizeVersion(version);
  const countText = formatCountOrNone(version.logCount, "cook");
  return (
    <>
      <Pressable
        role="button"
        aria-label={`v${version.number}, ${summary}, ${countText}`}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-[48px] flex-row items-center gap-2 py-2.5 active:opacity-60"
      >
        <Badge label={`v${version.number}`} className="min-w-[36px] justify-center" />
        <Text className="flex-1 text-sm">{summary}</Text>
        <Text variant="secondary" className="max-w-[30%] text-right">
          {countText}
        </Text>
        <Icon as={ChevronRight} size={16} className="text-input" />
      </Pressable>
      {isSheetOpen && (
        <VersionChangeSheet
          blendId={blendId}
          version={version}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
