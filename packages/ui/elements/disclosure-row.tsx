import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { Pressable } from "react-native";
import { Icon } from "../icons/icon";
import { Text } from "./text";

interface DisclosureRowProps {
  label: string;
  /** The number of items in the group. */
  count: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** The heading that expands and collapses a group. */
export function DisclosureRow({ label, count, isExpanded, onChange }: DisclosureRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${count}`}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      className="min-h-[48px] flex-row items-center gap-2 active:opacity-60"
    >
      <Text variant="secondary" className="flex-1 font-semibold">
        {label}
      </Text>
      <Text variant="secondary">{count}</Text>
      <Icon as={isExpanded ? ChevronUp : ChevronDown} size={18} className="text-muted-foreground" />
    </Pressable>
  );
}
