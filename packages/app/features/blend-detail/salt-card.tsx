import { formatSaltGrams } from "@dabba/domain/amounts/format-amount";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import {
  formatSaltBasis,
  formatSaltTeaspoons,
  hasSaltBasis,
  NO_SALT_BASIS_MESSAGE,
} from "@dabba/domain/scaling/salt";
import { Text } from "@dabba/ui/elements/text";
import { IconCircle } from "@dabba/ui/icons/icon-circle";
import Scale from "lucide-react-native/icons/scale";
import { View } from "react-native";

export function SaltCard({ recipe }: { recipe: ScaledRecipe }) {
  const hasSalt = hasSaltBasis(recipe);
  const teaspoonsText = formatSaltTeaspoons(recipe.saltGrams);
  return (
    <View accessible className="flex-row items-center gap-3 rounded-2xl bg-secondary p-4">
      <IconCircle icon={Scale} size="large" className="bg-card" />
      <View className="flex-1">
        <Text className="font-semibold text-secondary-foreground">Salt</Text>
        <Text variant="secondary" className="text-secondary-foreground">
          {hasSalt ? formatSaltBasis(recipe) : NO_SALT_BASIS_MESSAGE}
        </Text>
      </View>
      {hasSalt && (
        <View className="items-end">
          <Text variant="title" className="text-2xl text-secondary-foreground tracking-tight">
            {formatSaltGrams(recipe.saltGrams)}
          </Text>
          {teaspoonsText ? (
            <Text variant="label" className="text-secondary-foreground">
              {teaspoonsText}
            </Text>
          ) : null}
        </View>
      )}
    </View>
  );
}
