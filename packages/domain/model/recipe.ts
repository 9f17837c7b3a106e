import type { z } from "zod";
import type {
  ingredientLineSchema,
  recipeSchema,
  scaledRecipeSchema,
  spiceLineSchema,
  stepSchema,
} from "../schemas/recipe";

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
