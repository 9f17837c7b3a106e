import { MAX_SERVINGS, MIN_SERVINGS } from "@dabba/domain/model/recipe";
import { Stepper } from "@dabba/ui/elements/stepper";

interface ServingsStepperProps {
  value: number;
  onChange: (servings: number) => void;
  /** Shows "serving" or "servings" under the value. */
  hasCaption?: boolean;
}

export function ServingsStepper({ value, onChange, hasCaption }: ServingsStepperProps) {
  const caption = value === 1 ? "serving" : "servings";
  return (
    <Stepper
      label="servings"
      caption={hasCaption ? caption : undefined}
      value={value}
      min={MIN_SERVINGS}
      max={MAX_SERVINGS}
      onChange={onChange}
    />
  );
}
