import type { Recipe } from "@dabba/domain/model/recipe";
import { buildCatalogLine, getPastEvening } from "./builders";
import type { NotebookBlend } from "./notebook";

const buildTeaspoonLine = (name: string, amount: string) =>
  buildCatalogLine(name, { amount, unit: "tsp" });

function buildRecipe(variant: { cumin: string; chilli: string; hasKasuriMethi: boolean }): Recipe {
  return {
    baseServings: 4,
    saltPercent: "4/5",
    spices: [
      buildTeaspoonLine("Cumin seeds", "1"),
      buildTeaspoonLine("Mustard seeds", "1/2"),
      buildCatalogLine("Green cardamom", { amount: "4" }),
      buildCatalogLine("Bay leaf"),
      ...(variant.hasKasuriMethi ? [] : [buildTeaspoonLine("Fenugreek", "1/4")]),
      buildCatalogLine("Coriander", { amount: "1", unit: "tbsp" }),
      buildTeaspoonLine("Cumin", variant.cumin),
      buildTeaspoonLine("Kashmiri chilli", variant.chilli),
      buildTeaspoonLine("Turmeric", "1"),
      ...(variant.hasKasuriMethi ? [buildTeaspoonLine("Kasuri methi", "1")] : []),
      buildTeaspoonLine("Garam masala", "1/2"),
    ],
    ingredients: [
      { name: "Chicken thigh", grams: "500", countsForSalt: true },
      { name: "Onion", grams: "300", countsForSalt: true },
      { name: "Tomato", grams: "200", countsForSalt: true },
      { name: "Oil", grams: "40", countsForSalt: false },
    ],
    steps: [
      { text: "Heat the oil and temper the whole spices until they crackle.", minutes: 2 },
      { text: "Add the onion and fry until deep brown.", minutes: 15 },
      { text: "Stir in the tomato, powder spices and salt.", minutes: 5 },
      { text: "Add the chicken, cover and simmer. Finish off the heat.", minutes: 20 },
    ],
  };
}

/** A blend refined over three versions and six logs. */
export function buildChickenCurry(now: number): NotebookBlend {
  const usualRatings = {
    heat: 3,
    sourness: 2,
    sweetness: 3,
    saltiness: 3,
    richness: 4,
    aroma: 3,
    thickness: 3,
  } as const;
  return {
    id: "chicken-curry",
    name: "Weeknight chicken curry",
    createdAt: getPastEvening(now, 120),
    versions: [
      {
        recipe: buildRecipe({ cumin: "1", chilli: "1", hasKasuriMethi: false }),
        logs: [
          {
            cookedAt: getPastEvening(now, 118),
            ratings: {
              ...usualRatings,
              heat: 2,
              sweetness: 2,
              richness: 2,
              aroma: 2,
              thickness: 2,
            },
            note: "A bit thin and flat. I rushed the onions.",
          },
          {
            cookedAt: getPastEvening(now, 93),
            ratings: { ...usualRatings, heat: 2, richness: 3, aroma: 2 },
            comparisonResult: "better",
            note: "Gave the onions the full 15 minutes and it shows. Could take more chilli.",
          },
        ],
      },
      {
        recipe: buildRecipe({ cumin: "1", chilli: "3/2", hasKasuriMethi: false }),
        logs: [
          {
            cookedAt: getPastEvening(now, 64),
            ratings: { ...usualRatings, sourness: 3, aroma: 4 },
            comparisonResult: "better",
            note: "Doubled the garam masala and used up some yogurt. Lovely colour.",
            adjustments: [
              {
                id: "more-garam-masala",
                target: "spice",
                lineIndex: 9,
                line: buildTeaspoonLine("Garam masala", "1"),
              },
              {
                id: "added-yogurt",
                target: "ingredient",
                lineIndex: null,
                line: { name: "Yogurt", grams: "60", countsForSalt: true },
              },
            ],
            photoNames: ["curry"],
          },
          {
            cookedAt: getPastEvening(now, 36),
            servings: 6,
            ratings: { ...usualRatings, richness: 3, thickness: 2 },
            comparisonResult: "worse",
            note: "For six, the pan was too crowded to brown anything. Use the wide pot.",
          },
          {
            cookedAt: getPastEvening(now, 14),
            ratings: usualRatings,
            comparisonResult: "same",
            note: "The fenugreek seeds turn bitter. Try the dried leaves at the end instead.",
            photoNames: ["curry-with-rice"],
          },
        ],
      },
      {
        recipe: buildRecipe({ cumin: "3/2", chilli: "3/2", hasKasuriMethi: true }),
        logs: [
          {
            cookedAt: getPastEvening(now, 2),
            ratings: { ...usualRatings, heat: 4, aroma: 5 },
            comparisonResult: "better",
            note: "The methi at the end is the thing. A touch too hot, so try 1 tsp chilli next time.",
            photoNames: ["curry", "curry-with-rice"],
            isBest: true,
          },
        ],
      },
    ],
  };
}
