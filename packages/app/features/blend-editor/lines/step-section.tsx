import { AddLineButton } from "@dabba/app/components/add-line-button";
import { calculateTotalMinutes, formatMinutes } from "@dabba/domain/recipe/minutes";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { memo } from "react";
import { useFieldArray } from "react-hook-form";
import { STEP_VIEW } from "./line-views";
import { ListError } from "./list-error";
import { SortableLines } from "./sortable-lines";
import { StepSheet } from "./step-sheet";
import { type LineSectionProps, useLineList } from "./use-line-list";

export const StepSection = memo(function StepSection({ control, scrollRef }: LineSectionProps) {
  const array = useFieldArray({ control, name: "steps" });
  const { addLine, editLine, moveLine, sheetProps } = useLineList(array, STEP_VIEW);
  const totalMinutes = calculateTotalMinutes(array.fields);
  return (
    <Section title="Steps" detail={totalMinutes > 0 ? formatMinutes(totalMinutes) : undefined}>
      <Card className="py-1">
        <SortableLines
          lines={array.fields}
          view={STEP_VIEW}
          scrollRef={scrollRef}
          onEdit={editLine}
          onMove={moveLine}
        />
        <AddLineButton label="Add step" onPress={addLine} />
      </Card>
      <ListError control={control} name="steps" />
      {sheetProps && <StepSheet {...sheetProps} />}
    </Section>
  );
});
