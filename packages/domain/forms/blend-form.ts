import { z } from "zod";
import { formatAmountInput } from "../amounts/format-amount";
import type { Amount } from "../model/amount";
import type { NamedRecipe } from "../model/recipe";
import { isSameRecipe } from "../recipe/is-same-recipe";
import { calculateCountedGrams, calculateSaltGrams } from "../scaling/salt";
import {
  ingredientLineSchema,
  nameSchema,
  recipeSchema,
  spiceLineSchema,
  stepSchema,
} from "../schemas/recipe";
import { createAmountFieldSchema } from "./amount-field";

/** Parses the editor's values into a `NamedRecipe`. */
export const blendFormSchema = recipeSchema.extend({
  name: nameSchema,
  saltPercent: z
    .string()
    .transform((text) => text.trim().replace(/[%％]$/, ""))
    .pipe(
      createAmountFieldSchema({
        schema: recipeSchema.shape.saltPercent,
        requiredMessage: "Enter a percentage",
      }),
    ),
});

/** A stored draft is unfinished, so its text fields and list lengths are not checked. */
export const blendDraftSchema = blendFormSchema.extend({
  name: z.string(),
  saltPercent: z.string(),
  spices: z.array(spiceLineSchema),
  ingredients: z.array(ingredientLineSchema),
  steps: z.array(stepSchema),
});

export type BlendFormValues = z.input<typeof blendFormSchema>;

export const NEW_BLEND_FORM_VALUES: BlendFormValues = {
  name: "",
  baseServings: 2,
  saltPercent: "0.8",
  spices: [],
  ingredients: [],
  steps: [],
};

export function toBlendFormValues(recipe: NamedRecipe): BlendFormValues {
  const { name, baseServings, spices, ingredients, steps } = recipe;
  const saltPercent = formatAmountInput(recipe.saltPercent, "%");
  return { name, baseServings, saltPercent, spices, ingredients, steps };
}

function parseSaltPercent(text: string): Amount | undefined {
  return blendFormSchema.shape.saltPercent.safeParse(text).data;
}

/** Calculates salt from the values as typed. Returns null while `saltPercent` is invalid. */
export function previewSalt(values: Pick<BlendFormValues, "saltPercent" | "ingredients">) {
  const saltPercent = parseSaltPercent(values.saltPercent);
  if (saltPercent === undefined) return null;
  const basis = { saltPercent, countedGrams: calculateCountedGrams(values.ingredients) };
  return { ...basis, saltGrams: calculateSaltGrams(basis) };
}

function normalizeSaltPercent(values: BlendFormValues): BlendFormValues {
  return { ...values, saltPercent: parseSaltPercent(values.saltPercent) ?? values.saltPercent };
}

/** Ignores the name, which belongs to the blend and not to a version. */
export function hasRecipeChanges(values: BlendFormValues, baseValues: BlendFormValues): boolean {
  return !isSameRecipe(normalizeSaltPercent(values), normalizeSaltPercent(baseValues));
}

export function hasFormChanges(values: BlendFormValues, baseValues: BlendFormValues): boolean {
  return values.name.trim() !== baseValues.name || hasRecipeChanges(values, baseValues);
}

export function hasLines({ spices, ingredients, steps }: BlendFormValues): boolean {
  return spices.length + ingredients.length + steps.length > 0;
}

/** Returns "<name> copy", or `name` if that would be too long. */
export function formatDuplicateName(name: string): string {
  return nameSchema.safeParse(`${name} copy`).data ?? name;
}
