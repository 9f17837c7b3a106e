import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { Icon } from "../icons/icon";
import { IconButton } from "./icon-button";
import { Input } from "./input";

interface SearchFieldProps {
  /** The placeholder and accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className="border-transparent bg-muted"
      leading={<Icon as={Search} size={18} className="text-muted-foreground" />}
      trailing={
        value ? (
          <IconButton
            icon={X}
            label="Clear search"
            variant="ghost"
            className="-mr-3"
            onPress={() => onChangeText("")}
          />
        ) : null
      }
    />
  );
}
