import { BlendTitle } from "@dabba/app/components/blend-title";
import type { BlendDetail } from "@dabba/app/data/blends/repository";
import { formatCountOrNone } from "@dabba/domain/format-count";
import { calculateTotalMinutes, formatMinutes } from "@dabba/domain/recipe/minutes";
import { Badge } from "@dabba/ui/elements/badge";
import { Metadata } from "@dabba/ui/elements/metadata";
import Archive from "lucide-react-native/icons/archive";
import Clock from "lucide-react-native/icons/clock";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { memo } from "react";
import { View } from "react-native";
import { VersionPicker } from "./version-picker";

export const BlendSummary = memo(function BlendSummary({ blend }: { blend: BlendDetail }) {
  const totalMinutes = calculateTotalMinutes(blend.version.recipe.steps);
  return (
    <View className="-mb-1 gap-1 px-1">
      <BlendTitle name={blend.name} />
      <View className="flex-row flex-wrap items-center gap-x-3.5">
        <VersionPicker blend={blend} />
        {totalMinutes > 0 && <Metadata icon={Clock} text={formatMinutes(totalMinutes)} />}
        <Metadata icon={NotebookPen} text={formatCountOrNone(blend.logCount, "log")} />
        {blend.archived && <Badge label="Archived" icon={Archive} tone="warning" />}
      </View>
    </View>
  );
});
