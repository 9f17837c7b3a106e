import { z } from "zod";
import { formatAmountInput } from "../amounts/format-amount";
import {
  ingredientLineSchema,
  type NamedRecipe,
  nameSchema,
  recipeSchema,
  spiceLineSchema,
  stepSchema,
} from "../model/recipe";
import { createAmountFieldSchema } from "./amount-field";

/** Parses the editor's values into a `NamedRecipe`. */
export const blendFormSchema = recipeSchema.extend({
  name: nameSchema,
  saltPercent: createAmountFieldSchema({
    schema: recipeSchema.shape.saltPercent,
    requiredMessage: "Enter a percentage",
  }),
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
