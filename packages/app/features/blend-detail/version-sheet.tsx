import type { VersionSummary } from "@dabba/app/data/blends/version-repository";
import { useToday } from "@dabba/app/provider/today";
import { formatRelativeDate } from "@dabba/domain/dates/format-date";
import { formatCountOrNone } from "@dabba/domain/format-count";
import { Card } from "@dabba/ui/elements/card";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { RadioRow } from "@dabba/ui/elements/radio-row";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

interface VersionSheetProps {
  versions: VersionSummary[];
  selectedVersionId: string;
  onSelect: (version: VersionSummary) => void;
  onDelete: (version: VersionSummary) => void;
  onClose: () => void;
}

export function VersionSheet({
  versions,
  selectedVersionId,
  onSelect,
  onDelete,
  onClose,
}: VersionSheetProps) {
  const today = useToday();
  return (
    <Sheet title="Versions" subtitle="A version you have cooked stays as it was." onClose={onClose}>
      <SheetBody>
        <Card className="py-1">
          <SeparatedRows>
            {versions.map((version) => (
              <View key={version.id} className="flex-row items-center">
                <RadioRow
                  label={`Version ${version.number}`}
                  description={`${formatRelativeDate(version.createdAt, today)} · ${formatCountOrNone(version.logCount, "log")}`}
                  isSelected={version.id === selectedVersionId}
                  onPress={() => onSelect(version)}
                />
                {version.logCount === 0 && versions.length > 1 && (
                  <IconButton
                    icon={Trash}
                    label={`Delete version ${version.number}`}
                    variant="ghost"
                    className="-mr-2"
                    iconClassName="text-destructive-foreground"
                    onPress={() => onDelete(version)}
                  />
                )}
              </View>
            ))}
          </SeparatedRows>
        </Card>
      </SheetBody>
    </Sheet>
  );
}
