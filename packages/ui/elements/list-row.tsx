import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable } from "react-native";
import { Icon, type IconComponent } from "../icons/icon";
import { IconCircle } from "../icons/icon-circle";
import { RowText } from "./text";

interface ListRowProps {
  icon: IconComponent;
  label: string;
  value?: string;
  onPress: () => void;
}

/** A row of a card that opens a screen or a sheet. */
export function ListRow({ icon, label, value, onPress }: ListRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      className="min-h-[56px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <IconCircle icon={icon} />
      <RowText className="shrink grow">{label}</RowText>
      {value ? (
        <RowText variant="secondary" className="max-w-[45%] text-right">
          {value}
        </RowText>
      ) : null}
      <Icon as={ChevronRight} size={18} className="text-muted-foreground" />
    </Pressable>
  );
}
