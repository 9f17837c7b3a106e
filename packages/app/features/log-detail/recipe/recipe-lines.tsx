import { AddLineButton } from "@dabba/app/components/add-line-button";
import { PhaseHeading } from "@dabba/app/components/phase-heading";
import { useDeferredSpiceGroups } from "@dabba/app/components/use-deferred-spice-groups";
import { useDeleteAdjustment } from "@dabba/app/data/adjustments/queries";
import type { LineCheck } from "@dabba/app/data/cook-progress/queries";
import type { CookLog } from "@dabba/app/data/logs/detail-repository";
import {
  type IngredientRow,
  listAdjustmentRows,
  type SaltRow,
  type SpiceRow,
} from "@dabba/domain/adjustments/adjustment-rows";
import {
  formatIngredientRow,
  formatSaltCaption,
  formatSaltRow,
  formatSpiceRow,
} from "@dabba/domain/adjustments/format-row";
import { Card } from "@dabba/ui/elements/card";
import { Deferred } from "@dabba/ui/elements/deferred";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows, Separator } from "@dabba/ui/elements/separator";
import { memo, useState } from "react";
import { View } from "react-native";
import { AdjustmentSheet, NEW_LINE_KEYS } from "./adjustment-sheet";
import { RecipeRow } from "./recipe-row";

/** The spice rows that usually fit on the screen: below the current step, or from the top. */
const INITIAL_ROW_COUNTS = { checklist: 5, record: 10 };

interface RecipeLinesProps {
  log: CookLog;
  checkedLineKeys?: string[];
  /** Makes the lines a checklist. */
  onCheck?: (check: LineCheck) => void;
}

/** A log's spices, ingredients and salt as they went in. Each line can be adjusted. */
export const RecipeLines = memo(function RecipeLines({
  log,
  checkedLineKeys = [],
  onCheck,
}: RecipeLinesProps) {
  const { mutate: deleteAdjustment } = useDeleteAdjustment(log.id);
  const [editedLineKey, setEditedLineKey] = useState<string | null>(null);
  const rows = listAdjustmentRows(log.snapshot, log.adjustments);
  const spiceGroups = useDeferredSpiceGroups(
    rows.spices,
    INITIAL_ROW_COUNTS[onCheck ? "checklist" : "record"],
  );

  const getRowProps = ({ key, actual, adjustment }: SpiceRow | IngredientRow | SaltRow) => ({
    lineKey: key,
    isOmitted: actual === null,
    isChecked: checkedLineKeys.includes(key),
    adjustmentId: adjustment?.id,
    onCheck,
    onEdit: setEditedLineKey,
    onUndo: deleteAdjustment,
  });

  return (
    <>
      <Section title="Spices" detail="Tap an amount to change it">
        <Card className="py-1">
          {spiceGroups.map(({ phase, lines }) => (
            <View key={phase}>
              <PhaseHeading phase={phase} />
              <SeparatedRows>
                {lines.map((row) => (
                  <RecipeRow key={row.key} isSpice {...formatSpiceRow(row)} {...getRowProps(row)} />
                ))}
              </SeparatedRows>
            </View>
          ))}
          <Separator />
          <AddLineButton
            className="min-h-[52px]"
            label="Add spice"
            onPress={() => setEditedLineKey(NEW_LINE_KEYS.spice)}
          />
        </Card>
      </Section>
      <Deferred>
        <Section title="Ingredients and salt">
          <Card className="py-1">
            <SeparatedRows>
              {rows.ingredients.map((row) => (
                <RecipeRow key={row.key} {...formatIngredientRow(row)} {...getRowProps(row)} />
              ))}
              <RecipeRow
                caption={formatSaltCaption(log.snapshot, log.adjustments)}
                {...formatSaltRow(rows.salt, log.snapshot)}
                {...getRowProps(rows.salt)}
              />
            </SeparatedRows>
            <Separator />
            <AddLineButton
              className="min-h-[52px]"
              label="Add ingredient"
              onPress={() => setEditedLineKey(NEW_LINE_KEYS.ingredient)}
            />
          </Card>
        </Section>
      </Deferred>
      {editedLineKey !== null && (
        <AdjustmentSheet
          logId={log.id}
          rows={rows}
          lineKey={editedLineKey}
          onClose={() => setEditedLineKey(null)}
        />
      )}
    </>
  );
});
