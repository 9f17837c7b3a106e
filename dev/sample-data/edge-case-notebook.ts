import { SPICE_CATALOG } from "@dabba/domain/catalog/spice-catalog";
import { MAX_NOTE_LENGTH } from "@dabba/domain/model/cook-log";
import {
  MAX_SERVINGS,
  MAX_STEP_LENGTH,
  MAX_STEP_MINUTES,
  MIN_SERVINGS,
  type Recipe,
} from "@dabba/domain/model/recipe";
import { CHICKEN_CURRY } from "@dabba/domain/templates/chicken-curry";
import { THREE_SPICE_CURRY } from "@dabba/domain/templates/three-spice-curry";
import { buildCatalogLine, getPastEvening } from "./builders";
import type { Notebook, NotebookLog } from "./notebook";

const LONG_BLEND_NAME = "Slow-cooked Hyderabadi wedding biryani with saffron and rose";
const LONG_SPICE_NAME = "Stone-ground roasted Byadgi chilli from the Saturday markets";

const repeatToLength = (sentence: string, length: number) =>
  `${"".padEnd(length - 1, `${sentence} `)}.`;

const LONG_RECIPE: Recipe = {
  baseServings: 8,
  saltPercent: "1",
  spices: [
    ...SPICE_CATALOG.filter((_, index) => index % 3 === 0)
      .slice(0, 19)
      .map(({ name }) => buildCatalogLine(name)),
    { name: LONG_SPICE_NAME, amount: "51/4", unit: "tbsp", phase: "finishing", stockId: null },
  ],
  ingredients: [
    ...CHICKEN_CURRY.ingredients,
    {
      name: "Aged extra-long basmati rice, rinsed and soaked for one hour",
      grams: "12500",
      countsForSalt: true,
    },
    { name: "Mint leaves", grams: "0", countsForSalt: false },
  ],
  steps: [
    {
      text: repeatToLength("Turn the meat in the marinade and keep it cold.", MAX_STEP_LENGTH),
      minutes: MAX_STEP_MINUTES,
    },
    ...CHICKEN_CURRY.steps,
    { text: "Boil the rice until almost done.", minutes: 6 },
    { text: "Layer the rice over the meat.", minutes: 0 },
    { text: "Seal the pot and steam over the lowest heat.", minutes: 75 },
    { text: "Serve.", minutes: null },
  ],
};

const PIECE_ONLY_RECIPE: Recipe = {
  baseServings: 1,
  saltPercent: "0",
  spices: ["Green cardamom", "Cloves", "Cinnamon stick"].map((name) => buildCatalogLine(name)),
  ingredients: [],
  steps: [],
};

/** Content at its longest and shortest, at the free limits of 10 logs and 3 versions. */
export function buildEdgeCaseNotebook(now = Date.now()): Notebook {
  const createdAt = getPastEvening(now, 800);
  const buildLog = (dayCount: number, log: Partial<NotebookLog> = {}): NotebookLog => ({
    cookedAt: getPastEvening(now, dayCount),
    ...log,
  });
  const longLog = buildLog(1, {
    servings: MAX_SERVINGS,
    note: repeatToLength(
      "The rice at the edge of the pot dried out before the middle was done.",
      MAX_NOTE_LENGTH,
    ),
    ratings: {
      heat: 5,
      sourness: 1,
      sweetness: 5,
      saltiness: 1,
      richness: 5,
      aroma: 5,
      thickness: 1,
    },
    comparisonResult: "better",
    adjustments: [{ id: "less-salt", target: "salt", saltGrams: "300" }],
    photoNames: ["curry-with-rice", "curry", "dal", "curry-with-rice", "curry", "dal"],
    isBest: true,
  });

  return {
    blends: [
      {
        id: "long",
        name: LONG_BLEND_NAME,
        createdAt,
        versions: [
          {
            recipe: THREE_SPICE_CURRY,
            logs: [buildLog(790), buildLog(400, { status: "cooking" })],
          },
          {
            recipe: CHICKEN_CURRY,
            logs: [
              buildLog(90, { ratings: { aroma: 1 } }),
              buildLog(60),
              buildLog(30, { servings: MIN_SERVINGS, ratings: { heat: 1, aroma: 2 } }),
            ],
          },
          { recipe: LONG_RECIPE, logs: [longLog] },
        ],
      },
      {
        id: "piece-only",
        name: "Chai",
        createdAt,
        versions: [{ recipe: PIECE_ONLY_RECIPE, logs: [buildLog(9), buildLog(8)] }],
      },
      {
        id: "archived",
        name: "Student curry",
        createdAt,
        archived: true,
        versions: [{ recipe: THREE_SPICE_CURRY, logs: [buildLog(700), buildLog(650)] }],
      },
    ],
    stock: [
      {
        name: LONG_SPICE_NAME,
        inStock: false,
        note: repeatToLength("Ask at the stall for the new harvest.", 300),
      },
    ],
  };
}
