import { ChangeList } from "@dabba/app/components/change-list";
import type { VersionHistoryItem } from "@dabba/app/data/blend-history/repository";
import { formatFullDate } from "@dabba/domain/dates/format-date";
import { formatChangeSummary } from "@dabba/domain/diff/format-change";
import { formatCountOrNone } from "@dabba/domain/format-count";
import { Badge } from "@dabba/ui/elements/badge";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, useState } from "react";
import { Pressable } from "react-native";

const OLDEST_VERSION_TEXT = "Where it started";
const UNCHANGED_TEXT = "Same amounts and steps";

function summarizeVersion({ diff }: VersionHistoryItem): string {
  if (!diff) return OLDEST_VERSION_TEXT;
  return diff.changes.length === 0 ? UNCHANGED_TEXT : formatChangeSummary(diff.changes);
}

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

function VersionChangeSheet({
  blendId,
  version: { id, number, createdAt, diff },
  onClose,
}: VersionRowProps & { onClose: () => void }) {
  const originText = diff ? `Changes from version ${diff.previousNumber}` : OLDEST_VERSION_TEXT;

  function openVersion() {
    onClose();
    router.navigate({ pathname: "/blends/[blendId]", params: { blendId, versionId: id } });
  }

  return (
    <Sheet
      title={`Version ${number}`}
      subtitle={`${formatFullDate(createdAt)} · ${originText}`}
      onClose={onClose}
    >
      <SheetBody
        footer={
          <Button
            label="Open this version"
            variant="secondary"
            className="grow"
            onPress={openVersion}
          />
        }
      >
        {diff && (
          <Card className="py-1">
            <ChangeList changes={diff.changes} unchangedText={UNCHANGED_TEXT} />
          </Card>
        )}
      </SheetBody>
    </Sheet>
  );
}
