import { ChangeList } from "@dabba/app/components/change-list";
import type { VersionHistoryItem } from "@dabba/app/data/blend-history/repository";
import { formatFullDate } from "@dabba/domain/dates/format-date";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import { router } from "expo-router";
import { OLDEST_VERSION_TEXT, UNCHANGED_TEXT } from "./version-labels";

interface VersionChangeSheetProps {
  blendId: string;
  version: VersionHistoryItem;
  onClose: () => void;
}

export function VersionChangeSheet({
  blendId,
  version: { id, number, createdAt, diff },
  onClose,
}: VersionChangeSheetProps) {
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
