import { formatChange, formatChangeSummary } from "@dabba/domain/diff/format-change";
import type { LogChange } from "@dabba/domain/diff/log-change";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import type { IconComponent } from "@dabba/ui/icons/icon";
import { IconCircle } from "@dabba/ui/icons/icon-circle";
import Equal from "lucide-react-native/icons/equal";
import Flag from "lucide-react-native/icons/flag";
import { memo } from "react";
import { View } from "react-native";
import { getChangeIcon } from "./change-icon";

interface ChangeListProps {
  /** Null if there is no log to compare with. */
  changes: LogChange[] | null;
  /** Replaces "Same as last time". */
  unchangedText?: string;
}

export function ChangeList({ changes, unchangedText }: ChangeListProps) {
  if (changes === null) return <ChangeRow icon={Flag} text={formatChangeSummary(null)} />;
  if (changes.length === 0) {
    return <ChangeRow icon={Equal} text={unchangedText ?? formatChangeSummary(changes)} />;
  }
  return (
    <SeparatedRows>
      {changes.map((change, index) => (
        <ChangeRow key={index} icon={getChangeIcon(change)} {...formatChange(change)} />
      ))}
    </SeparatedRows>
  );
}

interface ChangeRowProps {
  icon: IconComponent;
  text: string;
  detail?: string | null;
}

const ChangeRow = memo(function ChangeRow({ icon, text, detail }: ChangeRowProps) {
  return (
    <View accessible className="min-h-[48px] flex-row items-center gap-2.5 py-2">
      <IconCircle icon={icon} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="shrink font-medium">{text}</Text>
        {detail ? (
          <Text variant="secondary" className="shrink">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
});
