import { Icon, type IconComponent } from "../icons/icon";
import { mergeClasses } from "../utils/merge-classes";
import { Card } from "./card";
import { GuardedPressable } from "./double-tap-guard";
import { SeparatedRows } from "./separator";
import { Sheet, SheetBody } from "./sheet";
import { Text } from "./text";

export interface MenuItem {
  icon: IconComponent;
  label: string;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Also called before an item's `onSelect`. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <Card className="py-1">
          <SeparatedRows>
            {items.map(({ icon, label, isDestructive, onSelect }) => {
              const colorClass = isDestructive ? "text-destructive-foreground" : "text-foreground";
              return (
                <GuardedPressable
                  key={label}
                  role="button"
                  aria-label={label}
                  onPress={() => {
                    onClose();
                    onSelect();
                  }}
                  className="min-h-[54px] flex-row items-center gap-3.5 py-2.5 active:opacity-60"
                >
                  <Icon as={icon} className={colorClass} />
                  <Text className={mergeClasses("flex-1 font-medium", colorClass)}>{label}</Text>
                </GuardedPressable>
              );
            })}
          </SeparatedRows>
        </Card>
      </SheetBody>
    </Sheet>
  );
}
