import { useIsPastFirstRender } from "@dabba/ui/elements/deferred";
import { Icon } from "@dabba/ui/icons/icon";
import { playSelectionHaptic } from "@dabba/ui/utils/haptics";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { type ComponentType, Fragment, type PropsWithChildren, useCallback } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";
import type { ScrollRef } from "../use-scroll-to-error";
import type { LineView } from "./line-views";

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up", offset: -1 },
  { name: "moveDown", label: "Move down", offset: 1 },
];

/** Long enough that a scroll which starts on a handle stays a scroll. */
const DRAG_ACTIVATION_DELAY_MS = 80;

interface SortableLinesProps<Line> {
  lines: (Line & { id: string })[];
  view: LineView<Line>;
  scrollRef: ScrollRef;
  onEdit: (id: string) => void;
  /** Moves the line `id` to the index of the line `targetId`. */
  onMove: (id: string, targetId: string) => void;
}

/** Rows that open on a tap, and are reordered by their handle or by accessibility actions. */
export function SortableLines<Line>({
  lines,
  view,
  scrollRef,
  onEdit,
  onMove,
}: SortableLinesProps<Line>) {
  // The grid takes several times longer to mount than its rows, so it follows the first paint.
  const isSortable = useIsPastFirstRender();
  const moveLine = useCallback(
    (id: string, toIndex: number) => {
      const targetLine = lines[toIndex];
      if (!targetLine || targetLine.id === id) return;
      onMove(id, targetLine.id);
      AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${lines.length}`);
    },
    [lines, onMove],
  );

  const renderRow = useCallback(
    (item: Line & { id: string }, index: number, Handle: ComponentType<PropsWithChildren>) => {
      const actions = MOVE_ACTIONS.filter(({ offset }) => lines[index + offset]);
      return (
        <View key={item.id} className="flex-row items-center border-border border-b bg-card">
          <Pressable
            role="button"
            aria-label={view.getLabel(item, index)}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) => {
              const action = actions.find(({ name }) => name === nativeEvent.actionName);
              if (action) moveLine(item.id, index + action.offset);
            }}
            onPress={() => onEdit(item.id)}
            className="min-h-[48px] flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
          >
            {view.renderContent(item, index)}
          </Pressable>
          <View aria-hidden className="-mr-3">
            <Handle>
              <View className="h-[48px] w-[44px] items-center justify-center">
                <Icon as={GripVertical} size={18} className="text-muted-foreground" />
              </View>
            </Handle>
          </View>
        </View>
      );
    },
    [lines, view, onEdit, moveLine],
  );
  const renderItem = useCallback<SortableGridRenderItem<Line & { id: string }>>(
    ({ item, index }) => renderRow(item, index, Sortable.Handle),
    [renderRow],
  );

  if (lines.length === 0) return null;
  if (!isSortable) return lines.map((line, index) => renderRow(line, index, Fragment));
  return (
    <Sortable.Grid
      customHandle
      data={lines}
      renderItem={renderItem}
      scrollableRef={scrollRef}
      dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
      overDrag="vertical"
      activeItemScale={1.03}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragStart={playSelectionHaptic}
      onOrderChange={playSelectionHaptic}
      onDragEnd={({ key, toIndex }) => moveLine(key, toIndex)}
    />
  );
}
