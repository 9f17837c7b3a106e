import { match } from "ts-pattern";
import { type SpiceLineFormValues, toSpiceLineFormValues } from "../forms/spice-line-form";
import { SPICE_UNITS } from "../model/recipe";
import {
  type IngredientFormValues,
  toIngredientFormValues,
} from "../unit-conversion/ingredient-form";
import { getDefaultCountsForSalt } from "../unit-conversion/ingredient-table";
import { INGREDIENT_UNITS } from "../unit-conversion/ingredient-units";
import type { ImportEntry, LineDraft } from "./review";

function toLineDraft(entry: ImportEntry): LineDraft {
  return match<ImportEntry, LineDraft>(entry)
    .with({ kind: "doubtful" }, ({ draft }) => draft)
    .with({ kind: "spice" }, ({ line }) => ({
      target: "spice",
      values: toSpiceLineFormValues(line),
    }))
    .with({ kind: "ingredient" }, ({ line }) => ({
      target: "ingredient",
      values: toIngredientFormValues(line),
    }))
    .otherwise(({ sourceText }) => ({
      target: "ingredient",
      values: toIngredientFormValues({ name: sourceText }),
    }));
}

/** Keeps the amount only if `units` includes its unit, so that 2 cups never become 2 tsp. */
function convertValues<Unit extends string>({ values }: LineDraft, units: readonly Unit[]) {
  const { name, amount } = values;
  const unit = units.find((candidate) => candidate === values.unit);
  return unit && amount ? { name, amount, unit } : { name };
}

/** Returns the initial values for editing any entry as a spice. */
export function getSpiceValues(entry: ImportEntry): Partial<SpiceLineFormValues> {
  const draft = toLineDraft(entry);
  return draft.target === "spice" ? draft.values : convertValues(draft, SPICE_UNITS);
}

/** Returns the initial values for editing any entry as an ingredient. */
export function getIngredientValues(entry: ImportEntry): Partial<IngredientFormValues> {
  const draft = toLineDraft(entry);
  if (draft.target === "ingredient") return draft.values;
  const countsForSalt = getDefaultCountsForSalt(draft.values.name);
  return { ...convertValues(draft, INGREDIENT_UNITS), countsForSalt };
}
