import type { CookSummary } from "@dabba/app/data/blend-history/repository";
import { useToday } from "@dabba/app/provider/today";
import { formatWeekdayDate } from "@dabba/domain/dates/format-date";
import { RadioRow } from "@dabba/ui/elements/radio-row";
import { Separator } from "@dabba/ui/elements/separator";
import { Sheet } from "@dabba/ui/elements/sheet";
import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** At the default font scale. A virtualized list cannot take its height from its content. */
const ROW_HEIGHT = 63;
/** The partial row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 7.5;
const ROW_COUNT_ABOVE_SELECTION = 2;

const styles = StyleSheet.create({ content: { paddingHorizontal: 16 } });

interface CookPickerSheetProps {
  title: string;
  /** Oldest first. */
  cooks: CookSummary[];
  selectedId: string;
  bestLogId: string | undefined;
  onSelect: (cookId: string) => void;
  onClose: () => void;
}

export function CookPickerSheet({
  title,
  cooks,
  selectedId,
  bestLogId,
  onSelect,
  onClose,
}: CookPickerSheetProps) {
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const rows = useMemo(() => [...cooks].reverse(), [cooks]);
  const selectedIndex = rows.findIndex((cook) => cook.id === selectedId);
  const height = Math.min(rows.length, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT * Math.max(fontScale, 1);

  return (
    <Sheet title={title} onClose={onClose}>
      <View
        className="mx-4 mt-1 mb-4 shrink overflow-hidden rounded-2xl bg-card"
        style={{ height }}
      >
        <FlashList
          data={rows}
          keyExtractor={(cook) => cook.id}
          initialScrollIndex={Math.max(0, selectedIndex - ROW_COUNT_ABOVE_SELECTION)}
          contentContainerStyle={styles.content}
          ItemSeparatorComponent={Separator}
          renderItem={({ item: cook }) => (
            <RadioRow
              label={`Cook ${cook.cookNumber}${cook.id === bestLogId ? " · Best so far" : ""}`}
              description={`${formatWeekdayDate(cook.cookedAt, today)} · Version ${cook.versionNumber}`}
              isSelected={cook.id === selectedId}
              onPress={() => onSelect(cook.id)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
