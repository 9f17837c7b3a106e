import { Card } from "@dabba/ui/elements/card";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Text } from "@dabba/ui/elements/text";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

interface StepCardProps {
  text: string;
  stepIndex: number;
  stepCount: number;
  onSelectStep: (stepIndex: number) => void;
}

/** The current step. `children` is its timer. */
export function StepCard({
  text,
  stepIndex,
  stepCount,
  onSelectStep,
  children,
}: PropsWithChildren<StepCardProps>) {
  return (
    <Card className="gap-2 bg-primary pt-1.5">
      <View>
        <View className="-mr-2 flex-row items-center gap-1">
          <Text role="heading" variant="overline" className="flex-1 text-primary-foreground">
            {`Step ${stepIndex + 1} of ${stepCount}`}
          </Text>
          <IconButton
            icon={ArrowLeft}
            label="Previous step"
            variant="ghost"
            iconClassName="text-primary-foreground"
            disabled={stepIndex === 0}
            onPress={() => onSelectStep(stepIndex - 1)}
          />
          <IconButton
            icon={ArrowRight}
            label="Next step"
            variant="ghost"
            iconClassName="text-primary-foreground"
            disabled={stepIndex === stepCount - 1}
            onPress={() => onSelectStep(stepIndex + 1)}
          />
        </View>
        <Text aria-live="polite" variant="section" className="text-primary-foreground">
          {text}
        </Text>
      </View>
      {children}
    </Card>
  );
}
