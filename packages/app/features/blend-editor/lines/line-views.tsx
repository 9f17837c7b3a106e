import { SpiceDot } from "@dabba/app/components/spice-dot";
import { StepNumber } from "@dabba/app/components/step-number";
import { formatGrams, formatSpiceAmount } from "@dabba/domain/amounts/format-amount";
import { isZeroAmount } from "@dabba/domain/model/amount";
import type { IngredientLine, SpiceLine, Step } from "@dabba/domain/model/recipe";
import { formatMinutes } from "@dabba/domain/recipe/minutes";
import { Badge } from "@dabba/ui/elements/badge";
import { RowText, Text } from "@dabba/ui/elements/text";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

/** How one kind of line appears in a row, and how a screen reader announces it. */
export interface LineView<Line> {
  noun: string;
  getLabel: (line: Line, index: number) => string;
  renderContent: (line: Line, index: number) => ReactNode;
}

/** The spice rows that fit on the first screen of the editor or of the import review. */
export const INITIAL_SPICE_ROW_COUNT = 6;

export const SPICE_VIEW: LineView<SpiceLine> = {
  noun: "spice",
  getLabel: (line) => `${line.name} ${formatSpiceAmount(line)}`,
  renderContent: (line) => (
    <>
      <SpiceDot name={line.name} />
      <RowText className="flex-1">{line.name}</RowText>
      <RowText className="max-w-[50%] text-right font-semibold">{formatSpiceAmount(line)}</RowText>
    </>
  ),
};

export const INGREDIENT_VIEW: LineView<IngredientLine> = {
  noun: "ingredient",
  getLabel({ name, grams, countsForSalt }) {
    const label = isZeroAmount(grams) ? name : `${name} ${formatGrams(grams)}`;
    return countsForSalt ? label : `${label}, not counted for salt`;
  },
  renderContent: ({ name, grams, countsForSalt }) =>
    isZeroAmount(grams) ? (
      <RowText className="flex-1">{name}</RowText>
    ) : (
      <>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <RowText className="shrink">{name}</RowText>
          {countsForSalt && <Badge icon={Check} label="Salt" />}
        </View>
        <RowText className="min-w-[46px] text-right font-semibold">{formatGrams(grams)}</RowText>
      </>
    ),
};

export const STEP_VIEW: LineView<Step> = {
  noun: "step",
  getLabel: ({ text, minutes }, index) =>
    `Step ${index + 1}: ${text}${minutes ? `, ${formatMinutes(minutes)}` : ""}`,
  renderContent: ({ text, minutes }, index) => (
    <>
      <StepNumber number={index + 1} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text className="max-w-full grow basis-[170px] text-sm">{text}</Text>
        {minutes ? <Badge label={formatMinutes(minutes)} tone="muted" /> : null}
      </View>
    </>
  ),
};
