import { formatCount } from "@dabba/domain/format-count";
import type { ImportEntry } from "@dabba/domain/recipe-import/review";
import { DOUBT_MESSAGES } from "@dabba/domain/recipe-import/review-messages";
import { Badge } from "@dabba/ui/elements/badge";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import { View } from "react-native";
import type { EntrySelection } from "./entry-sheet";

interface DoubtfulSectionProps {
  entries: Extract<ImportEntry, { kind: "doubtful" }>[];
  onSelect: (selection: EntrySelection) => void;
  onSkip: (id: number) => void;
}

/** Shows doubtful entries by their source text only, so that no guess looks certain. */
export function DoubtfulSection({ entries, onSelect, onSkip }: DoubtfulSectionProps) {
  if (entries.length === 0) return null;
  return (
    <Section title="To check" detail={formatCount(entries.length, "line")}>
      <Card className="py-1">
        <SeparatedRows>
          {entries.map((entry) => (
            <View key={entry.id} className="flex-row flex-wrap items-center justify-end gap-2 py-3">
              <View className="max-w-full grow basis-[180px] items-start gap-1.5">
                <Text className="max-w-full">{entry.sourceText}</Text>
                <Badge label={DOUBT_MESSAGES[entry.reason]} tone="warning" className="rounded-lg" />
              </View>
              <View className="flex-row gap-1">
                <Button
                  label="Skip"
                  aria-label={`Skip ${entry.sourceText}`}
                  variant="ghost"
                  size="small"
                  onPress={() => onSkip(entry.id)}
                />
                <Button
                  label="Fix"
                  aria-label={`Fix ${entry.sourceText}`}
                  variant="secondary"
                  size="small"
                  className="px-5"
                  onPress={() => onSelect({ entry })}
                />
              </View>
            </View>
          ))}
        </SeparatedRows>
      </Card>
    </Section>
  );
}
