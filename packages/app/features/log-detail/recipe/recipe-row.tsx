import { SpiceDot } from "@dabba/app/components/spice-dot";
import type { LineCheck } from "@dabba/app/data/cook-progress/queries";
import type { FormattedRow } from "@dabba/domain/adjustments/format-row";
import { Badge } from "@dabba/ui/elements/badge";
import { Button } from "@dabba/ui/elements/button";
import { CheckboxRow } from "@dabba/ui/elements/checkbox-row";
import { RowText, Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import Pencil from "lucide-react-native/icons/pencil";
import Undo2 from "lucide-react-native/icons/undo-2";
import { memo } from "react";
import { Pressable, View } from "react-native";

interface RecipeRowProps extends FormattedRow {
  lineKey: string;
  /** Secondary text under the line. */
  caption?: string;
  isSpice?: boolean;
  isOmitted: boolean;
  isChecked: boolean;
  adjustmentId: string | undefined;
  /** Makes the name a checkbox, so that only the amount calls `onEdit`. */
  onCheck: ((check: LineCheck) => void) | undefined;
  onEdit: (lineKey: string) => void;
  onUndo: (adjustmentId: string) => void;
}

export const RecipeRow = memo(function RecipeRow(props: RecipeRowProps) {
  const { lineKey, name, amountText, plannedText, caption, adjustmentId } = props;
  const { isSpice, isOmitted, isChecked, onCheck, onEdit, onUndo } = props;
  const label = `${name} ${amountText}`.trim();
  const textClasses = [onCheck && "text-lg", (isChecked || isOmitted) && "text-muted-foreground"];
  const indentClasses = [isSpice && "pl-6", onCheck && "pl-10"];

  const nameContent = (
    <RowText className={mergeClasses("flex-1", textClasses, isOmitted && "line-through")}>
      {name}
    </RowText>
  );
  const amountContent = (
    <>
      <RowText
        className={mergeClasses(
          "shrink text-right font-semibold",
          !onCheck && "max-w-[35%]",
          textClasses,
        )}
      >
        {amountText}
      </RowText>
      <Icon as={Pencil} size={15} className="text-primary" />
    </>
  );

  return (
    <View>
      {onCheck && !isOmitted ? (
        <View className="flex-row gap-2">
          <CheckboxRow
            label={label}
            isChecked={isChecked}
            onChange={(value) => onCheck({ lineKey, isChecked: value })}
            className="min-h-[56px] flex-1"
          >
            {nameContent}
          </CheckboxRow>
          <Pressable
            role="button"
            aria-label={`Change ${label}`}
            onPress={() => onEdit(lineKey)}
            className="my-1.5 min-h-[44px] min-w-[44px] max-w-[45%] flex-row items-center justify-center gap-2 self-center rounded-lg bg-background px-3 active:opacity-60"
          >
            {amountContent}
          </Pressable>
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={label}
          accessibilityHint="Changes what really went in"
          onPress={() => onEdit(lineKey)}
          className={mergeClasses(
            "min-h-[48px] flex-row items-center gap-3 py-2 active:opacity-60",
            onCheck && "min-h-[56px] gap-2 pr-3 pl-10",
          )}
        >
          {isSpice && !onCheck && <SpiceDot name={name} />}
          {nameContent}
          {amountContent}
        </Pressable>
      )}
      {caption ? (
        <Text variant="secondary" className={mergeClasses("pb-3", indentClasses)}>
          {caption}
        </Text>
      ) : null}
      {adjustmentId && plannedText ? (
        <View className={mergeClasses("flex-row items-start justify-between", indentClasses)}>
          <Badge label={plannedText} tone="warning" className="mb-3 shrink rounded-lg" />
          <Button
            label="Undo"
            aria-label={`Undo change to ${name}`}
            icon={Undo2}
            variant="ghost"
            size="small"
            className="items-start pt-px pr-0"
            onPress={() => onUndo(adjustmentId)}
          />
        </View>
      ) : null}
    </View>
  );
});
