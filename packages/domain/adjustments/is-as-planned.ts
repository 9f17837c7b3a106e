import type {
  IngredientLine,
  ScaledIngredientLine,
  ScaledSpiceLine,
  SpiceLine,
} from "../model/recipe";
import { toEditableIngredientLine, toEditableSpiceLine } from "./editable-line";

const VISIBLE_SPICE_FIELDS = ["name", "amount", "unit", "phase"] as const;
const VISIBLE_INGREDIENT_FIELDS = ["name", "grams", "countsForSalt"] as const;

/** Whether `line` only repeats `planned` as the cook measures it, and so is no adjustment. */
export function isSpiceAsPlanned(line: SpiceLine, planned: ScaledSpiceLine): boolean {
  const plannedLine = toEditableSpiceLine(planned);
  return VISIBLE_SPICE_FIELDS.every((field) => line[field] === plannedLine[field]);
}

/** As `isSpiceAsPlanned`, for an ingredient. */
export function isIngredientAsPlanned(
  line: IngredientLine,
  planned: ScaledIngredientLine,
): boolean {
  const plannedLine = toEditableIngredientLine(planned);
  return VISIBLE_INGREDIENT_FIELDS.every((field) => line[field] === plannedLine[field]);
}
