import { z } from "zod";
import { isZeroAmount } from "../model/amount";
import {
  MAX_INGREDIENT_GRAMS,
  MAX_LINE_COUNT,
  MAX_NAME_LENGTH,
  MAX_SALT_PERCENT,
  MAX_SERVINGS,
  MAX_SPICE_AMOUNT,
  MAX_STEP_LENGTH,
  MAX_STEP_MINUTES,
  MIN_SERVINGS,
  SPICE_PHASES,
  SPICE_UNITS,
} from "../model/recipe";
import { amountSchema, createEnteredAmountSchema } from "./amount";
import { createTextSchema } from "./text";

function createListSchema<Line extends z.ZodType>(lineSchema: Line, pluralNoun: string) {
  return z
    .array(lineSchema)
    .max(MAX_LINE_COUNT, `A blend can have up to ${MAX_LINE_COUNT} ${pluralNoun}`);
}

/** Matches any character except whitespace and the zero-width ones that pasted text can carry. */
const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u2060]/;

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).regex(
  VISIBLE_CHARACTER,
  "Enter a name",
);
export const servingsSchema = z
  .int(`Choose ${MIN_SERVINGS} to ${MAX_SERVINGS} servings`)
  .min(MIN_SERVINGS)
  .max(MAX_SERVINGS);

export const spiceLineSchema = z.object({
  name: nameSchema,
  amount: createEnteredAmountSchema(MAX_SPICE_AMOUNT).refine(
    (amount) => !isZeroAmount(amount),
    "Use more than 0",
  ),
  unit: z.enum(SPICE_UNITS),
  phase: z.enum(SPICE_PHASES),
  stockId: z.string().nullable(),
});

export const ingredientLineSchema = z.object({
  name: nameSchema,
  /** 0 for a garnish, which shows no amount. */
  grams: createEnteredAmountSchema(MAX_INGREDIENT_GRAMS, " g"),
  countsForSalt: z.boolean(),
});

export const stepSchema = z.object({
  text: createTextSchema(MAX_STEP_LENGTH).min(1, "Describe the step"),
  minutes: z
    .int(`Use whole minutes, up to ${MAX_STEP_MINUTES}`)
    .min(0)
    .max(MAX_STEP_MINUTES)
    .nullable(),
});

/** The content of one blend version, at its base servings. Lines are in display order. */
export const recipeSchema = z.object({
  baseServings: servingsSchema,
  saltPercent: createEnteredAmountSchema(MAX_SALT_PERCENT, "%"),
  spices: createListSchema(spiceLineSchema, "spices").min(1, "Add at least one spice"),
  ingredients: createListSchema(ingredientLineSchema, "ingredients"),
  steps: createListSchema(stepSchema, "steps"),
});

const scaledSpiceLineSchema = spiceLineSchema.extend({
  /** Exact. Scaling can take it beyond `MAX_SPICE_AMOUNT`. */
  amount: amountSchema,
  /** What the cook measures, in the same unit. It is 0 below the unit's rounding increment. */
  roundedAmount: amountSchema,
  /** False for an amount that appears as entered: at the base servings, or in an adjustment. */
  isScaled: z.boolean(),
});

const scaledIngredientLineSchema = ingredientLineSchema.extend({
  grams: amountSchema,
  roundedGrams: amountSchema,
});

/** A recipe converted to `servings`. A cook log stores one as its snapshot. */
export const scaledRecipeSchema = z.object({
  servings: servingsSchema,
  baseServings: servingsSchema,
  saltPercent: amountSchema,
  /** The unrounded weight of the lines that count toward salt. */
  countedGrams: amountSchema,
  /** Rounded to 0.1 g. */
  saltGrams: amountSchema,
  spices: createListSchema(scaledSpiceLineSchema, "spices"),
  ingredients: createListSchema(scaledIngredientLineSchema, "ingredients"),
  steps: recipeSchema.shape.steps,
});
