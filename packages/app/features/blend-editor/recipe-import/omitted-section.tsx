import type { ImportEntry } from "@dabba/domain/recipe-import/review";
import { OMISSION_MESSAGES } from "@dabba/domain/recipe-import/review-messages";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import { View } from "react-native";
import { match, P } from "ts-pattern";
import type { EntrySelection } from "./entry-sheet";

interface OmittedSectionProps {
  entries: ImportEntry[];
  onSelect: (selection: EntrySelection) => void;
  onRestore: (id: number) => void;
}

/** Returns why `entry` becomes no line, or null if another section shows it. */
function describeOmission(entry: ImportEntry): string | null {
  if (entry.isSkipped) return "Skipped";
  return match(entry)
    .with({ kind: "notImported" }, ({ reason }) => OMISSION_MESSAGES[reason])
    .with({ kind: "name" }, () => "The recipe's title")
    .with({ kind: "servings" }, () => "Read as the servings")
    .with({ kind: "heading" }, () => "A heading")
    .with({ kind: P.union("spice", "ingredient", "step", "doubtful") }, () => null)
    .exhaustive();
}

export function OmittedSection({ entries, onSelect, onRestore }: OmittedSectionProps) {
  const omittedEntries = entries.filter((entry) => describeOmission(entry) !== null);
  if (omittedEntries.length === 0) return null;
  return (
    <Section title="Other lines">
      <Card className="py-1">
        <SeparatedRows>
          {omittedEntries.map((entry) => {
            const action = entry.isSkipped
              ? { label: "Restore", onPress: () => onRestore(entry.id) }
              : { label: "Add", onPress: () => onSelect({ entry }) };
            return (
              <View key={entry.id} className="flex-row items-center gap-2 py-2">
                <View className="flex-1">
                  <Text className="text-sm">{entry.sourceText}</Text>
                  <Text variant="label">{describeOmission(entry)}</Text>
                </View>
                <Button
                  {...action}
                  aria-label={`${action.label} ${entry.sourceText}`}
                  variant="ghost"
                  size="small"
                  className="-mr-3"
                />
              </View>
            );
          })}
        </SeparatedRows>
      </Card>
    </Section>
  );
}
