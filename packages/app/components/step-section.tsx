import type { Step } from "@dabba/domain/model/recipe";
import { calculateTotalMinutes, formatMinutes } from "@dabba/domain/recipe/minutes";
import { Card, PressableCard } from "@dabba/ui/elements/card";
import { Metadata } from "@dabba/ui/elements/metadata";
import { Section } from "@dabba/ui/elements/section";
import { Text } from "@dabba/ui/elements/text";
import Timer from "lucide-react-native/icons/timer";
import { memo } from "react";
import { View } from "react-native";
import { StepNumber } from "./step-number";

interface StepSectionProps {
  steps: Step[];
  currentIndex?: number;
  /** Makes each step a button. */
  onSelect?: (index: number) => void;
}

/** The numbered steps of a recipe. Renders nothing if there are none. */
export const StepSection = memo(function StepSection({
  steps,
  currentIndex,
  onSelect,
}: StepSectionProps) {
  if (steps.length === 0) return null;
  const totalMinutes = calculateTotalMinutes(steps);
  const StepContainer = onSelect ? PressableCard : Card;
  return (
    <Section title="Steps" detail={totalMinutes > 0 ? formatMinutes(totalMinutes) : undefined}>
      {steps.map(({ text, minutes }, index) => (
        <View key={index} className="flex-row gap-2.5">
          <View className="pt-3">
            <StepNumber number={index + 1} isCurrent={index === currentIndex} />
          </View>
          <StepContainer
            className="flex-1 gap-1 py-3.5"
            {...(onSelect && { onPress: () => onSelect(index) })}
          >
            <Text>{text}</Text>
            {minutes ? <Metadata icon={Timer} text={formatMinutes(minutes)} /> : null}
          </StepContainer>
        </View>
      ))}
    </Section>
  );
});
