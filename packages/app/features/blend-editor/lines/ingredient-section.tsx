import { AddLineButton } from "@dabba/app/components/add-line-button";
import { IngredientLineSheet } from "@dabba/app/components/line-sheets/ingredient-line-sheet";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { memo } from "react";
import { useFieldArray } from "react-hook-form";
import { SaltExplanation, SaltTotal } from "../salt-preview";
import { INGREDIENT_VIEW } from "./line-views";
import { ListError } from "./list-error";
import { SortableLines } from "./sortable-lines";
import { type LineSectionProps, useLineList } from "./use-line-list";

export const IngredientSection = memo(function IngredientSection({
  control,
  scrollRef,
}: LineSectionProps) {
  const array = useFieldArray({ control, name: "ingredients" });
  const { addLine, editLine, moveLine, sheetProps } = useLineList(array, INGREDIENT_VIEW);
  return (
    <Section title="Ingredients" accessory={<SaltTotal control={control} />}>
      <Card className="py-1">
        <SortableLines
          lines={array.fields}
          view={INGREDIENT_VIEW}
          scrollRef={scrollRef}
          onEdit={editLine}
          onMove={moveLine}
        />
        <AddLineButton label="Add ingredient" onPress={addLine} />
      </Card>
      <ListError control={control} name="ingredients" />
      <SaltExplanation control={control} />
      {sheetProps && <IngredientLineSheet {...sheetProps} />}
    </Section>
  );
});
