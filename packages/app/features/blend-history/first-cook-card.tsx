import { SpiceTin } from "@dabba/app/components/spice-tin";
import type { BlendVersion } from "@dabba/app/data/blends/version-repository";
import { CookButton } from "@dabba/app/navigation/cook-button";
import { Card } from "@dabba/ui/elements/card";
import { Text } from "@dabba/ui/elements/text";

/** The empty state of a blend that has no log. */
export function FirstCookCard({ version }: { version: BlendVersion }) {
  return (
    <Card className="items-center gap-2 pt-8">
      <SpiceTin size={112} isEmpty />
      <Text role="heading" variant="section" className="mt-3 text-center">
        Nothing cooked yet
      </Text>
      <Text className="max-w-[280px] text-center text-muted-foreground">
        Cook this blend and rate it. Every change and how it tasted will show up here.
      </Text>
      <CookButton
        label="Cook with this"
        blendId={version.blendId}
        versionId={version.id}
        servings={version.recipe.baseServings}
        className="mt-4 self-stretch"
      />
    </Card>
  );
}
