import { findCatalogSpice } from "../catalog/spice-catalog";
import { recipeSchema } from "../schemas/recipe";
import { BLEND_TEMPLATES } from "./blend-templates";

describe.each(BLEND_TEMPLATES)("$id", ({ recipe }) => {
  test("is a valid recipe", () => {
    expect(recipeSchema.safeParse(recipe).error).toBeUndefined();
  });

  test("uses the catalog's spice names", () => {
    expect(recipe.spices.filter(({ name }) => findCatalogSpice(name)?.name !== name)).toEqual([]);
  });

  test("counts its water toward salt", () => {
    expect(recipe.ingredients.find(({ name }) => name === "Water")?.countsForSalt).toBe(true);
  });
});
