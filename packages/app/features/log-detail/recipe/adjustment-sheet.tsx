import { FormSheet } from "@dabba/app/components/form-sheet";
import { FormTextField } from "@dabba/app/components/form-text-field";
import { IngredientLineSheet } from "@dabba/app/components/line-sheets/ingredient-line-sheet";
import { SpiceLineSheet } from "@dabba/app/components/line-sheets/spice-line-sheet";
import { useDeleteAdjustment, useSaveAdjustment } from "@dabba/app/data/adjustments/queries";
import type { AdjustmentInput } from "@dabba/app/data/adjustments/repository";
import { useIdempotencyKey } from "@dabba/app/data/use-idempotency-key";
import type {
  AdjustmentRows,
  IngredientRow,
  SpiceRow,
} from "@dabba/domain/adjustments/adjustment-rows";
import {
  toEditableIngredientLine,
  toEditableSpiceLine,
} from "@dabba/domain/adjustments/editable-line";
import { isIngredientAsPlanned, isSpiceAsPlanned } from "@dabba/domain/adjustments/is-as-planned";
import { formatAmountInput } from "@dabba/domain/amounts/format-amount";
import { saltFormSchema } from "@dabba/domain/forms/salt-form";

/** The `lineKey` values that open the sheet for a line that does not exist yet. */
export const NEW_LINE_KEYS = { spice: "spice:new", ingredient: "ingredient:new" };

interface AdjustmentSheetProps {
  logId: string;
  rows: AdjustmentRows;
  /** The `key` of one of `rows`, or one of `NEW_LINE_KEYS`. */
  lineKey: string;
  onClose: () => void;
}

/** Edits one line of a log. It stays open, with its fields, if the write fails. */
export function AdjustmentSheet({ logId, rows, lineKey, onClose }: AdjustmentSheetProps) {
  const saveAdjustment = useSaveAdjustment(logId);
  const deleteAdjustment = useDeleteAdjustment(logId);
  const getIdempotencyKey = useIdempotencyKey();
  const spiceRow = rows.spices.find((row) => row.key === lineKey);
  const ingredientRow = rows.ingredients.find((row) => row.key === lineKey);
  const saltRow = rows.salt.key === lineKey ? rows.salt : undefined;
  const adjustmentId = (spiceRow ?? ingredientRow ?? saltRow)?.adjustment?.id;
  const sheetProps = {
    title: "What really went in",
    subtitle: "For this cook only. The blend stays as it is.",
    onClose,
  };

  /** Entering the planned values again undoes the adjustment. */
  function submitAdjustment(input: AdjustmentInput, isAsPlanned = false) {
    const options = { onSuccess: onClose };
    if (!isAsPlanned) {
      saveAdjustment.mutate({ ...input, id: adjustmentId ?? getIdempotencyKey() }, options);
    } else if (adjustmentId) {
      deleteAdjustment.mutate(adjustmentId, options);
    } else {
      onClose();
    }
  }

  function getOmitAction(target: "spice" | "ingredient", row?: SpiceRow | IngredientRow) {
    if (!row?.planned || !row.actual) return undefined;
    const { lineIndex } = row;
    return {
      label: "Leave out",
      onPress: () => submitAdjustment({ target, lineIndex, line: null }),
    };
  }

  if (spiceRow || lineKey === NEW_LINE_KEYS.spice) {
    const { lineIndex = null, planned = null } = spiceRow ?? {};
    return (
      <SpiceLineSheet
        {...sheetProps}
        line={spiceRow && toEditableSpiceLine(spiceRow.line)}
        secondaryAction={getOmitAction("spice", spiceRow)}
        onSubmit={(line) =>
          submitAdjustment(
            { target: "spice", lineIndex, line },
            planned !== null && isSpiceAsPlanned(line, planned),
          )
        }
      />
    );
  }

  if (ingredientRow || lineKey === NEW_LINE_KEYS.ingredient) {
    const { lineIndex = null, planned = null } = ingredientRow ?? {};
    return (
      <IngredientLineSheet
        {...sheetProps}
        line={ingredientRow && toEditableIngredientLine(ingredientRow.line)}
        secondaryAction={getOmitAction("ingredient", ingredientRow)}
        onSubmit={(line) =>
          submitAdjustment(
            { target: "ingredient", lineIndex, line },
            planned !== null && isIngredientAsPlanned(line, planned),
          )
        }
      />
    );
  }

  if (!saltRow) return null;
  return (
    <FormSheet
      {...sheetProps}
      schema={saltFormSchema}
      initialValues={{ saltGrams: formatAmountInput(saltRow.actual, "g") }}
      firstFieldName="saltGrams"
      onSubmit={({ saltGrams }) =>
        submitAdjustment({ target: "salt", saltGrams }, saltGrams === saltRow.planned)
      }
    >
      {({ control }) => (
        <FormTextField
          control={control}
          name="saltGrams"
          label="Salt"
          suffix="g"
          hint="A teaspoon of fine salt is about 6 g."
          keyboardType="decimal-pad"
          autoFocus
          selectTextOnFocus
        />
      )}
    </FormSheet>
  );
}
