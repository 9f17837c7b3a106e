import { RatioLine } from "@dabba/app/components/ratio-line";
import { SpiceChart } from "@dabba/app/components/spice-chart";
import { SpiceDot } from "@dabba/app/components/spice-dot";
import {
  formatScaledIngredientGrams,
  formatScaledSpiceAmount,
} from "@dabba/domain/amounts/format-amount";
import { PHASE_LABELS } from "@dabba/domain/labels";
import type { ScaledRecipe, Step } from "@dabba/domain/model/recipe";
import { calculateSpiceShares } from "@dabba/domain/proportions/spice-shares";
import { groupSpicesByPhase } from "@dabba/domain/recipe/group-spices-by-phase";
import { formatMinutes } from "@dabba/domain/recipe/minutes";
import { convertSpicesToBase } from "@dabba/domain/scaling/convert-spices-to-base";
import { preventLineBreaks } from "@dabba/ui/utils/line-breaks";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { CardContent } from "./card-content";
import { CardSection, CardText } from "./card-text";

const CHART_SIZE = 104;

export function RecipeColumn({ content: { title, subtitle, recipe } }: { content: CardContent }) {
  return (
    <View role="group" aria-label="Recipe" className="flex-1 gap-3 bg-card py-6 pr-5 pl-6">
      <View className="gap-1">
        <CardText role="heading" variant="title" className="text-2xl">
          {title}
        </CardText>
        <CardText variant="label">{subtitle}</CardText>
      </View>
      <Proportions recipe={recipe} />
      {groupSpicesByPhase(recipe.spices).map(({ phase, lines }) => (
        <CardSection key={phase} title={PHASE_LABELS[phase]}>
          {lines.map((line, index) => (
            <AmountRow
              key={index}
              leading={<SpiceDot name={line.name} />}
              name={line.name}
              amount={formatScaledSpiceAmount(line)}
            />
          ))}
        </CardSection>
      ))}
      {recipe.ingredients.length > 0 && (
        <CardSection title="Ingredients">
          {recipe.ingredients.map((line, index) => (
            <AmountRow key={index} name={line.name} amount={formatScaledIngredientGrams(line)} />
          ))}
        </CardSection>
      )}
      {recipe.steps.length > 0 && (
        <CardSection title="Steps">
          {recipe.steps.map((step, index) => (
            <StepRow key={index} number={index + 1} {...step} />
          ))}
        </CardSection>
      )}
    </View>
  );
}

function Proportions({ recipe }: { recipe: ScaledRecipe }) {
  const spices = convertSpicesToBase(recipe);
  if (calculateSpiceShares(spices).shares.length === 0) return null;
  return (
    <View className="flex-row items-center gap-3.5">
      <SpiceChart spices={spices} size={CHART_SIZE} />
      <RatioLine spices={spices} allowFontScaling={false} className="flex-1 text-xs" />
    </View>
  );
}

function AmountRow({
  leading,
  name,
  amount,
}: {
  leading?: ReactNode;
  name: string;
  amount: string;
}) {
  return (
    <View accessible className="flex-row items-start gap-1.5">
      {leading && <View className="pt-0.5">{leading}</View>}
      <CardText className="flex-1">{name}</CardText>
      <CardText className="font-bold">{amount}</CardText>
    </View>
  );
}

function StepRow({ number, text, minutes }: Step & { number: number }) {
  return (
    <View accessible className="flex-row gap-1">
      <CardText className="min-w-[16px] font-bold text-primary">{number}</CardText>
      <CardText className="flex-1">
        {text}
        {minutes ? (
          <CardText variant="label"> {preventLineBreaks(formatMinutes(minutes))}</CardText>
        ) : null}
      </CardText>
    </View>
  );
}
