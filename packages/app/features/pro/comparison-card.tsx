import { FREE_LOG_LIMIT, FREE_VERSION_LIMIT } from "@dabba/domain/limits";
import { Card } from "@dabba/ui/elements/card";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

/** The value columns have fixed widths, which larger text would overflow. */
const MAX_CELL_FONT_SCALE = 1.15;

export function ComparisonCard() {
  return (
    <Card className="py-0.5">
      <SeparatedRows>
        <View aria-hidden>
          <ComparisonRow free={<ColumnTitle title="Free" />} pro={<ColumnTitle title="Pro" />} />
        </View>
        <LimitRow label="Cooking logs" freeLimit={FREE_LOG_LIMIT} />
        <LimitRow label="Versions per blend" freeLimit={FREE_VERSION_LIMIT} />
        <View accessible role="group" aria-label="Everything else: included in both">
          <ComparisonRow
            label="Everything else"
            free={<Icon as={Check} className="text-muted-foreground" />}
            pro={<Icon as={Check} className="text-primary" />}
          />
        </View>
      </SeparatedRows>
    </Card>
  );
}

function ColumnTitle({ title }: { title: string }) {
  return (
    <Text variant="overline" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
      {title}
    </Text>
  );
}

function LimitRow({ label, freeLimit }: { label: string; freeLimit: number }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${freeLimit} free, unlimited with Pro`}>
      <ComparisonRow
        label={label}
        free={
          <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} className="text-muted-foreground">
            {freeLimit}
          </Text>
        }
        pro={
          <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} className="font-semibold text-primary">
            Unlimited
          </Text>
        }
      />
    </View>
  );
}

function ComparisonRow({ label, free, pro }: { label?: string; free: ReactNode; pro: ReactNode }) {
  return (
    <View className="min-h-[47px] flex-row items-center py-1.5">
      <Text className="flex-1">{label}</Text>
      <View className="w-[56px] items-center">{free}</View>
      <View className="w-[88px] items-center">{pro}</View>
    </View>
  );
}
