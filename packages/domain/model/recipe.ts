import { z } from "zod";
import { amountSchema, createEnteredAmountSchema, isZeroAmount } from "./amount";
import { createTextSchema } from "./text";

export const SPICE_UNITS = ["tsp", "tbsp", "g", "pinch", "piece"] as const;
/** In the order of use. */
export const SPICE_PHASES = ["tempering", "powder", "finishing"] as const;

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 20;
export const MAX_NAME_LENGTH = 60;
export const MAX_LINE_COUNT = 100;
export const MAX_SPICE_AMOUNT = 1_000;
export const MAX_INGREDIENT_GRAMS = 50_000;
export const MAX_SALT_PERCENT = 3;
export const MAX_STEP_LENGTH = 300;
export const MAX_STEP_MINUTES = 600;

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

export type SpiceUnit = (typeof SPICE_UNITS)[number];
export type SpicePhase = (typeof SPICE_PHASES)[number];
export type SpiceLine = z.infer<typeof spiceLineSchema>;
export type IngredientLine = z.infer<typeof ingredientLineSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type NamedRecipe = Recipe & { name: string };
export type ScaledRecipe = z.infer<typeof scaledRecipeSchema>;
export type ScaledSpiceLine = ScaledRecipe["spices"][number];
export type ScaledIngredientLine = ScaledRecipe["ingredients"][number];
export type Quantity = Pick<SpiceLine, "amount" | "unit">;
export type ScaledQuantity = Pick<ScaledSpiceLine, keyof Quantity | "roundedAmount" | "isScaled">;
