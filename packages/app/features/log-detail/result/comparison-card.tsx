import { useSetBestLog, useSetComparisonResult } from "@dabba/app/data/logs/queries";
import { COMPARISON_LABELS } from "@dabba/domain/labels";
import { COMPARISON_RESULTS, type ComparisonResult } from "@dabba/domain/model/cook-log";
import { Card } from "@dabba/ui/elements/card";
import { CheckboxRow } from "@dabba/ui/elements/checkbox-row";
import { SegmentedControl } from "@dabba/ui/elements/segmented-control";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import Star from "lucide-react-native/icons/star";
import { memo } from "react";
import { View } from "react-native";

interface ComparisonCardProps {
  logId: string;
  hasPreviousLog: boolean;
  comparisonResult: ComparisonResult | null;
  isBest: boolean;
}

export const ComparisonCard = memo(function ComparisonCard({
  logId,
  hasPreviousLog,
  comparisonResult,
  isBest,
}: ComparisonCardProps) {
  const { mutate: setComparisonResult } = useSetComparisonResult(logId);
  const { mutate: setBestLog } = useSetBestLog(logId);
  return (
    <Card className="py-1.5">
      {hasPreviousLog && (
        <View className="gap-2.5 pt-2.5 pb-1.5">
          <Text className="font-semibold">Compared with last time</Text>
          <SegmentedControl
            label="Compared with last time"
            options={COMPARISON_RESULTS}
            getOptionLabel={(result) => COMPARISON_LABELS[result]}
            value={comparisonResult}
            onSelect={(result) => setComparisonResult(result === comparisonResult ? null : result)}
          />
        </View>
      )}
      <CheckboxRow
        label="My best so far"
        isChecked={isBest}
        onChange={setBestLog}
        className="flex-row-reverse"
      >
        <Text className="flex-1">My best so far</Text>
        <Icon as={Star} className="text-accent" />
      </CheckboxRow>
    </Card>
  );
});
