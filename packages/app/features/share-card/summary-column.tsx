import { SpiceTin } from "@dabba/app/components/spice-tin";
import { formatSaltGrams } from "@dabba/domain/amounts/format-amount";
import { isZeroAmount } from "@dabba/domain/model/amount";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import { calculateTotalMinutes, formatMinutes } from "@dabba/domain/recipe/minutes";
import { formatSaltBasis, hasSaltBasis } from "@dabba/domain/scaling/salt";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { CardContent } from "./card-content";
import { CardSection, CardText } from "./card-text";
import { RatingSection } from "./rating-section";

/** A longer note takes the smaller text size, which keeps the two columns closer in height. */
const LONG_NOTE_LENGTH = 400;

interface SummaryColumnProps {
  content: CardContent;
  photo: ReactNode;
}

export function SummaryColumn({ content: { recipe, result }, photo }: SummaryColumnProps) {
  return (
    <View role="group" aria-label="Summary" className="w-[220px] gap-5 bg-background px-5 py-6">
      {photo}
      {result ? <RatingSection ratings={result.ratings} /> : <BlendStatistics recipe={recipe} />}
      <SaltStatistic recipe={recipe} />
      {result?.note ? (
        <CardSection title="Note" className="gap-2">
          <CardText className={result.note.length > LONG_NOTE_LENGTH ? "text-xs" : "text-sm"}>
            {result.note}
          </CardText>
        </CardSection>
      ) : null}
      <View className="mt-auto flex-row items-center gap-2">
        <SpiceTin size={24} />
        <CardText className="font-bold text-sm">Dabba</CardText>
      </View>
    </View>
  );
}

function BlendStatistics({ recipe }: { recipe: ScaledRecipe }) {
  const totalMinutes = calculateTotalMinutes(recipe.steps);
  return (
    <>
      <Statistic title="Servings" value={String(recipe.servings)} />
      {totalMinutes > 0 && <Statistic title="Time" value={formatMinutes(totalMinutes)} />}
    </>
  );
}

function SaltStatistic({ recipe }: { recipe: ScaledRecipe }) {
  const value = formatSaltGrams(recipe.saltGrams);
  if (hasSaltBasis(recipe)) {
    return <Statistic title="Salt" value={value} detail={formatSaltBasis(recipe)} />;
  }
  // An adjustment can set the salt of a log that has no counted weight.
  return isZeroAmount(recipe.saltGrams) ? null : <Statistic title="Salt" value={value} />;
}

function Statistic({ title, value, detail }: { title: string; value: string; detail?: string }) {
  return (
    <CardSection title={title}>
      <CardText className="font-semibold text-xl">{value}</CardText>
      {detail ? <CardText variant="label">{detail}</CardText> : null}
    </CardSection>
  );
}
