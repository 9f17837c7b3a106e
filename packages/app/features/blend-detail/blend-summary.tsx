import type { BlendDetail } from "@dabba/app/data/blends/repository";
import { formatCountOrNone } from "@dabba/domain/format-count";
import { calculateTotalMinutes, formatMinutes } from "@dabba/domain/recipe/minutes";
import { Badge } from "@dabba/ui/elements/badge";
import { Metadata } from "@dabba/ui/elements/metadata";
import { Text } from "@dabba/ui/elements/text";
import Archive from "lucide-react-native/icons/archive";
import Clock from "lucide-react-native/icons/clock";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { memo } from "react";
import { View } from "react-native";
import { VersionPicker } from "./version-picker";

/** A longer name would fill a small screen at the title size. */
const LONG_NAME_LENGTH = 36;

export const BlendSummary = memo(function BlendSummary({ blend }: { blend: BlendDetail }) {
  const isLongName = blend.name.length > LONG_NAME_LENGTH;
  const totalMinutes = calculateTotalMinutes(blend.version.recipe.steps);
  return (
    <View className="-mb-1 gap-1 px-1">
      <Text
        role="heading"
        variant="title"
        className={isLongName ? "text-2xl tracking-tight" : undefined}
      >
        {blend.name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-3.5">
        <VersionPicker blend={blend} />
        {totalMinutes > 0 && <Metadata icon={Clock} text={formatMinutes(totalMinutes)} />}
        <Metadata icon={NotebookPen} text={formatCountOrNone(blend.logCount, "log")} />
        {blend.archived && <Badge label="Archived" icon={Archive} tone="warning" />}
      </View>
    </View>
  );
});
