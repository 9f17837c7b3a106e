import { SpiceChart } from "@dabba/app/components/spice-chart";
import { BLEND_TEMPLATES } from "@dabba/domain/templates/blend-templates";
import { PressableCard } from "@dabba/ui/elements/card";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import { Text } from "@dabba/ui/elements/text";
import { router } from "expo-router";
import { View } from "react-native";

export function TemplateSheet({ onClose }: { onClose: () => void }) {
  function openTemplate(templateId: string) {
    onClose();
    router.navigate({ pathname: "/editor", params: { templateId } });
  }

  return (
    <Sheet title="Start from a classic" subtitle="Pick one, then make it yours." onClose={onClose}>
      <SheetBody>
        {BLEND_TEMPLATES.map(({ id, description, recipe }) => (
          <PressableCard
            key={id}
            onPress={() => openTemplate(id)}
            className="flex-row items-center gap-3.5"
          >
            <SpiceChart spices={recipe.spices} size={56} isDecorative />
            <View className="flex-1 gap-0.5">
              <Text variant="cardTitle">{recipe.name}</Text>
              <Text variant="secondary">{description}</Text>
            </View>
          </PressableCard>
        ))}
      </SheetBody>
    </Sheet>
  );
}
