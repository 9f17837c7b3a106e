import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { announceOnIos } from "../utils/announce-on-ios";
import { playSelectionHaptic } from "../utils/haptics";
import { mergeClasses } from "../utils/merge-classes";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface StepperProps {
  /** What is counted, in lower case: the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Shown under the value. */
  caption?: string;
  /** `field` has the outline of a text field, for use in a form. */
  variant?: "plain" | "field";
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  caption,
  variant = "plain",
}: StepperProps) {
  const isField = variant === "field";
  const buttonVariant = isField ? "ghost" : "secondary";

  function changeValue(delta: number) {
    playSelectionHaptic();
    announceOnIos(String(value + delta));
    onChange(value + delta);
  }

  return (
    <View
      className={mergeClasses(
        "flex-row items-center justify-between",
        isField && "min-h-[48px] rounded-lg border border-input bg-card",
      )}
    >
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        variant={buttonVariant}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={`${value} ${caption ?? label}`}
        className="min-w-[40px] items-center px-2"
      >
        <Text
          variant={isField ? "body" : "section"}
          maxFontSizeMultiplier={1.3}
          className="font-semibold"
        >
          {value}
        </Text>
        {caption ? (
          <Text variant="label" maxFontSizeMultiplier={1.3} className="min-w-[48px] text-center">
            {caption}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        variant={buttonVariant}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}
