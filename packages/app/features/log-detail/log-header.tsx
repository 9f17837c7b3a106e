import { ScreenHeader } from "@dabba/app/components/screen-header";
import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { useToday } from "@dabba/app/provider/today";
import { formatRelativeDate, formatWeekdayDate } from "@dabba/domain/dates/format-date";
import { formatCount } from "@dabba/domain/format-count";
import { Badge } from "@dabba/ui/elements/badge";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Text } from "@dabba/ui/elements/text";
import { preventLineBreaks } from "@dabba/ui/utils/line-breaks";
import { router } from "expo-router";
import Flame from "lucide-react-native/icons/flame";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";
import { LogMenu } from "./log-menu";

export function LogHeader({ log }: { log: LogDetail }) {
  const today = useToday();
  const summaryParts = [
    formatRelativeDate(log.cookedAt, today, formatWeekdayDate),
    `Version ${log.versionNumber}`,
    formatCount(log.snapshot.servings, "serving"),
  ];
  return (
    <>
      <ScreenHeader title={log.blendName}>
        <IconButton
          icon={Share}
          label="Share card"
          onPress={() => router.navigate({ pathname: "/share-card", params: { logId: log.id } })}
        />
        <LogMenu log={log} />
      </ScreenHeader>
      <View className="flex-row items-center gap-2.5 px-5 pt-1">
        {log.status === "cooking" ? (
          <Badge label="Cooking" icon={Flame} tone="warning" />
        ) : (
          <Badge label={`Cook ${log.cookNumber}`} />
        )}
        <Text variant="secondary" maxFontSizeMultiplier={1.3} className="flex-1">
          {summaryParts.map(preventLineBreaks).join(" · ")}
        </Text>
      </View>
    </>
  );
}
