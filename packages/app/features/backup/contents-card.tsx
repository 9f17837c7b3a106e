import type { RecordCounts } from "@dabba/domain/backup/record-counts";
import { groupThousands } from "@dabba/domain/format-count";
import { Badge } from "@dabba/ui/elements/badge";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import { IconCircle } from "@dabba/ui/icons/icon-circle";
import Archive from "lucide-react-native/icons/archive";
import Camera from "lucide-react-native/icons/camera";
import ChartPie from "lucide-react-native/icons/chart-pie";
import Layers from "lucide-react-native/icons/layers";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { View } from "react-native";

const ROWS = [
  { key: "blends", label: "Blends", icon: ChartPie },
  { key: "versions", label: "Versions", icon: Layers },
  { key: "logs", label: "Logs", icon: NotebookPen },
  { key: "photos", label: "Photos", icon: Camera },
  { key: "stock", label: "Spice stock", icon: Archive },
] as const;

interface ContentsCardProps {
  title: string;
  counts: RecordCounts;
  /** How many of `counts` are not on this phone. */
  newCounts?: RecordCounts;
}

export function ContentsCard({ title, counts, newCounts }: ContentsCardProps) {
  return (
    <Section title={title} titleVariant="overline">
      <Card className="py-1">
        <SeparatedRows>
          {ROWS.map(({ key, label, icon }) => {
            const countText = groupThousands(counts[key]);
            const badgeText = newCounts?.[key] ? `${groupThousands(newCounts[key])} new` : null;
            return (
              <View
                key={key}
                accessible
                role="group"
                aria-label={[label, countText, badgeText].filter(Boolean).join(", ")}
                className="min-h-[48px] flex-row items-center gap-3 py-2"
              >
                <IconCircle icon={icon} />
                <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
                  <Text>{label}</Text>
                  {badgeText ? <Badge label={badgeText} /> : null}
                </View>
                <Text className="font-semibold">{countText}</Text>
              </View>
            );
          })}
        </SeparatedRows>
      </Card>
    </Section>
  );
}
