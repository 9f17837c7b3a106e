import { PhaseHeading } from "@dabba/app/components/phase-heading";
import { useDeferredSpiceGroups } from "@dabba/app/components/use-deferred-spice-groups";
import type { ImportEntry } from "@dabba/domain/recipe-import/review";
import { Card } from "@dabba/ui/elements/card";
import { Deferred } from "@dabba/ui/elements/deferred";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import { Fragment, memo, type PropsWithChildren } from "react";
import { Pressable, View } from "react-native";
import {
  INGREDIENT_VIEW,
  INITIAL_SPICE_ROW_COUNT,
  type LineView,
  SPICE_VIEW,
  STEP_VIEW,
} from "../lines/line-views";
import type { EntrySelection } from "./entry-sheet";

interface ImportedSectionsProps {
  entries: ImportEntry[];
  onSelect: (selection: EntrySelection) => void;
}

/** The entries that will enter the form, grouped as the editor groups them. */
export const ImportedSections = memo(function ImportedSections({
  entries,
  onSelect,
}: ImportedSectionsProps) {
  const keptEntries = entries.filter((entry) => !entry.isSkipped);
  const spiceRows = keptEntries
    .filter((entry) => entry.kind === "spice")
    .map((entry) => ({ entry, line: entry.line, phase: entry.line.phase }));
  const spiceGroups = useDeferredSpiceGroups(spiceRows, INITIAL_SPICE_ROW_COUNT);
  const ingredientRows = keptEntries
    .filter((entry) => entry.kind === "ingredient")
    .map((entry) => ({ entry, line: entry.line }));
  const stepRows = keptEntries
    .filter((entry) => entry.kind === "step")
    .flatMap((entry) => entry.steps.map((line, stepIndex) => ({ entry, line, stepIndex })));

  return (
    <>
      {spiceRows.length > 0 && (
        <ImportedSection title="Spices">
          {spiceGroups.map(({ phase, lines }) => (
            <Fragment key={phase}>
              <PhaseHeading phase={phase} />
              <ImportedRows rows={lines} view={SPICE_VIEW} onSelect={onSelect} />
            </Fragment>
          ))}
        </ImportedSection>
      )}
      <Deferred>
        {ingredientRows.length > 0 && (
          <ImportedSection title="Ingredients">
            <ImportedRows rows={ingredientRows} view={INGREDIENT_VIEW} onSelect={onSelect} />
          </ImportedSection>
        )}
        {stepRows.length > 0 && (
          <ImportedSection title="Steps">
            <ImportedRows rows={stepRows} view={STEP_VIEW} onSelect={onSelect} />
          </ImportedSection>
        )}
      </Deferred>
    </>
  );
});

function ImportedSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Section title={title} detail="Tap to edit">
      <Card className="py-1">{children}</Card>
    </Section>
  );
}

interface ImportedRowsProps<Line> {
  rows: (EntrySelection & { line: Line })[];
  view: LineView<Line>;
  onSelect: (selection: EntrySelection) => void;
}

/** Returns the source text of an item, and the estimate that its weight is based on. */
function describeSource(entry: ImportEntry): string | undefined {
  if (entry.kind === "step") return undefined;
  const estimateText = entry.kind === "ingredient" && entry.estimateText;
  return estimateText ? `${entry.sourceText}\nEstimate: ${estimateText}` : entry.sourceText;
}

function ImportedRows<Line>({ rows, view, onSelect }: ImportedRowsProps<Line>) {
  return (
    <SeparatedRows>
      {rows.map(({ line, ...selection }, index) => {
        const label = view.getLabel(line, index);
        const sourceDescription = describeSource(selection.entry);
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={sourceDescription ? `${label}, ${sourceDescription}` : label}
            onPress={() => onSelect(selection)}
            className="min-h-[48px] justify-center gap-0.5 py-2.5 active:opacity-60"
          >
            <View className="flex-row items-center gap-3">{view.renderContent(line, index)}</View>
            {sourceDescription ? <Text variant="label">{sourceDescription}</Text> : null}
          </Pressable>
        );
      })}
    </SeparatedRows>
  );
}
