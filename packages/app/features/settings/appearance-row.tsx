import { useUpdateSettings } from "@dabba/app/data/settings/queries";
import { APPEARANCES, type Appearance } from "@dabba/domain/model/settings";
import { Card } from "@dabba/ui/elements/card";
import { ListRow } from "@dabba/ui/elements/list-row";
import { RadioRow } from "@dabba/ui/elements/radio-row";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useState } from "react";

const APPEARANCE_OPTIONS: Record<Appearance, { label: string; description?: string }> = {
  system: { label: "System", description: "Follows your phone's setting" },
  light: { label: "Light" },
  dark: { label: "Dark" },
};

export function AppearanceRow({ appearance }: { appearance: Appearance }) {
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAppearance(option: Appearance) {
    updateSettings.mutate({ appearance: option });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={SunMoon}
        label="Appearance"
        value={APPEARANCE_OPTIONS[appearance].label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Appearance" onClose={() => setIsSheetOpen(false)}>
          <SheetBody>
            <Card role="radiogroup" aria-label="Appearance" className="py-1">
              <SeparatedRows>
                {APPEARANCES.map((option) => (
                  <RadioRow
                    key={option}
                    {...APPEARANCE_OPTIONS[option]}
                    isSelected={option === appearance}
                    onPress={() => selectAppearance(option)}
                  />
                ))}
              </SeparatedRows>
            </Card>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
