import { FormSheet } from "@dabba/app/components/form-sheet";
import { FormTextField } from "@dabba/app/components/form-text-field";
import { useUpdateSettings } from "@dabba/app/data/settings/queries";
import { formatCount } from "@dabba/domain/format-count";
import { agedDaysFormSchema } from "@dabba/domain/forms/aged-days-form";
import { MAX_AGED_DAYS, MIN_AGED_DAYS } from "@dabba/domain/model/settings";
import { Chip, ChipRow } from "@dabba/ui/elements/chip";
import { ListRow } from "@dabba/ui/elements/list-row";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { Watch } from "react-hook-form";

const PRESETS = [
  { label: "3 months", value: "90" },
  { label: "6 months", value: "180" },
  { label: "1 year", value: "365" },
];

export function AgedDaysRow({ agedDays }: { agedDays: number }) {
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon={Hourglass}
        label="Spices age after"
        value={formatCount(agedDays, "day")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FormSheet
          title="Spices age after"
          subtitle="A spice that has been open for longer is marked Aged."
          schema={agedDaysFormSchema}
          initialValues={{ agedDays: String(agedDays) }}
          firstFieldName="agedDays"
          onSubmit={(changes) => updateSettings.mutate(changes, { onSuccess: closeSheet })}
          onClose={closeSheet}
        >
          {({ control, setValue }) => (
            <>
              <FormTextField
                control={control}
                name="agedDays"
                label="Days since opening"
                hint={`From ${MIN_AGED_DAYS} to ${MAX_AGED_DAYS}`}
                suffix="days"
                inputMode="numeric"
                selectTextOnFocus
              />
              <ChipRow label="Common choices">
                <Watch
                  control={control}
                  name="agedDays"
                  render={(currentValue) =>
                    PRESETS.map(({ label, value }) => (
                      <Chip
                        key={value}
                        label={label}
                        isSelected={value === currentValue}
                        onPress={() =>
                          setValue("agedDays", value, { shouldDirty: true, shouldValidate: true })
                        }
                      />
                    ))
                  }
                />
              </ChipRow>
            </>
          )}
        </FormSheet>
      )}
    </>
  );
}
