import { Chip } from "@dabba/ui/elements/chip";
import { memo } from "react";
import { FlatList } from "react-native";

const ALL_BLENDS = { id: null, name: "All" };

interface BlendFilterProps {
  blends: { id: string; name: string }[];
  /** Null selects all blends. */
  blendId: string | null;
  onChange: (blendId: string | null) => void;
}

/** A virtualized row of chips, because a notebook can hold hundreds of blends. */
export const BlendFilter = memo(function BlendFilter({
  blends,
  blendId,
  onChange,
}: BlendFilterProps) {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Filter by blend"
      data={[ALL_BLENDS, ...blends]}
      keyExtractor={(blend) => blend.id ?? blend.name}
      renderItem={({ item: { id, name } }) => (
        <Chip label={name} isSelected={id === blendId} onPress={() => onChange(id)} />
      )}
      initialNumToRender={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    />
  );
});
