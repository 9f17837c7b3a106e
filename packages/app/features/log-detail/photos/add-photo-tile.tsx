import type { PhotoSource } from "@dabba/app/services/photo-picker";
import { MenuSheet } from "@dabba/ui/elements/menu-sheet";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import { useThemeColors } from "@dabba/ui/theme/theme-scope";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { ActivityIndicator, Pressable } from "react-native";

interface AddPhotoTileProps {
  isLoading: boolean;
  onSelectSource: (source: PhotoSource) => void;
}

export function AddPhotoTile({ isLoading, onSelectSource }: AddPhotoTileProps) {
  const colors = useThemeColors();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Add photo"
        aria-busy={isLoading}
        disabled={isLoading}
        onPress={() => setIsMenuOpen(true)}
        className="flex-1 items-center justify-center gap-1 rounded-xl border border-input border-dashed active:opacity-60"
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon as={Camera} size={24} className="text-primary" />
        )}
        <Text
          maxFontSizeMultiplier={1.3}
          className="text-center font-semibold text-primary text-sm"
        >
          Add photo
        </Text>
      </Pressable>
      {isMenuOpen && (
        <MenuSheet
          title="Add photo"
          items={[
            { icon: Camera, label: "Take a photo", onSelect: () => onSelectSource("camera") },
            {
              icon: Images,
              label: "Choose from library",
              onSelect: () => onSelectSource("library"),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
