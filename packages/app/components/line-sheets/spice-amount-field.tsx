import { findAdjacentAmount, PRESET_AMOUNTS } from "@dabba/domain/amounts/amount-presets";
import { formatAmountInput } from "@dabba/domain/amounts/format-amount";
import { parseAmount } from "@dabba/domain/amounts/parse-amount";
import type { SpiceLineFormValues } from "@dabba/domain/forms/spice-line-form";
import type { Amount } from "@dabba/domain/model/amount";
import { SPICE_UNITS, type SpiceLine } from "@dabba/domain/model/recipe";
import { Chip, ChipRow } from "@dabba/ui/elements/chip";
import { Field } from "@dabba/ui/elements/field";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Input } from "@dabba/ui/elements/input";
import { SegmentedControl } from "@dabba/ui/elements/segmented-control";
import { playSelectionHaptic } from "@dabba/ui/utils/haptics";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { memo } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";
import { AMOUNT_KEYBOARD_TYPE } from "./amount-keyboard";
import { changeAndTouchField } from "./change-and-touch-field";

/** The amount, which is typed, stepped or picked from presets, and its unit. */
export const SpiceAmountField = memo(function SpiceAmountField({
  control,
}: {
  control: Control<SpiceLineFormValues, unknown, SpiceLine>;
}) {
  const { field, fieldState } = useController({ control, name: "amount" });
  const { field: unitField } = useController({ control, name: "unit" });
  const unit = unitField.value;
  const parseResult = parseAmount(field.value);
  const amount = parseResult.ok ? parseResult.amount : "0";

  function getPressProps(nextAmount: Amount | null) {
    if (nextAmount === null) return { disabled: true };
    return {
      onPress() {
        playSelectionHaptic();
        changeAndTouchField(field, formatAmountInput(nextAmount, unit));
      },
    };
  }

  return (
    <View className="gap-1.5">
      <Field label="Amount" error={fieldState.error?.message}>
        <View className="flex-row items-center gap-2.5">
          <IconButton
            icon={Minus}
            label="Decrease amount"
            variant="secondary"
            {...getPressProps(findAdjacentAmount(amount, unit, -1))}
          />
          <Input
            ref={field.ref}
            label="Amount"
            value={field.value}
            isInvalid={fieldState.invalid}
            keyboardType={AMOUNT_KEYBOARD_TYPE}
            autoCorrect={false}
            selectTextOnFocus
            className="flex-1"
            textClassName="text-center font-semibold text-[1.125rem]"
            onChangeText={(text) => changeAndTouchField(field, text)}
          />
          <IconButton
            icon={Plus}
            label="Increase amount"
            variant="secondary"
            {...getPressProps(findAdjacentAmount(amount, unit, 1))}
          />
        </View>
      </Field>
      <ChipRow label="Common amounts">
        {PRESET_AMOUNTS[unit].map((preset) => (
          <Chip
            key={preset}
            label={formatAmountInput(preset, unit)}
            isSelected={preset === amount}
            className="px-2"
            {...getPressProps(preset)}
          />
        ))}
      </ChipRow>
      <SegmentedControl
        label="Unit"
        options={SPICE_UNITS}
        getOptionLabel={String}
        value={unit}
        onSelect={(option) => changeAndTouchField(unitField, option)}
      />
    </View>
  );
});
