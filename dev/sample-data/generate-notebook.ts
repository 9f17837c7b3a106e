import { SPICE_CATALOG } from "@dabba/domain/catalog/spice-catalog";
import { COMPARISON_RESULTS, RATING_AXES, RATING_VALUES } from "@dabba/domain/model/cook-log";
import type { Recipe } from "@dabba/domain/model/recipe";
import { TADKA_DAL } from "@dabba/domain/templates/tadka-dal";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";
import { buildCatalogLine } from "./builders";
import type { Notebook, NotebookLog } from "./notebook";

const VERSION_COUNT = 3;
const MAX_FIRST_BLEND_LOG_COUNT = 300;
const LOG_INTERVAL_MS = 12 * 60 * 60 * 1000;
const STOCK_ITEM_COUNT = 30;
const USUAL_RECIPE_SIZE = { spiceCount: 10, ingredientCount: 4, stepCount: 4 };
const LARGE_RECIPE_SIZE = { spiceCount: 16, ingredientCount: 8, stepCount: 6 };

const FIXED_NAMES = ["House curry", "Thirty-line dal"];
const REGIONS = ["Goan", "Punjabi", "Kerala", "Bengali", "Chettinad", "Kashmiri", "Parsi"];
const DISHES = ["chicken", "dal", "keema", "fish curry", "chana", "korma", "paneer", "egg curry"];
const NOTES = [
  "Browned the onions for longer, and the sauce came out sweeter.",
  "Too sharp. Use riper tomatoes next time.",
  "Toasted and ground the spices fresh. Much more aroma.",
  "A little thin, so simmer it uncovered at the end.",
  "Even better the next day.",
];

type Random = ReturnType<typeof mersenne>;

interface GeneratorOptions {
  blendCount: number;
  logCount: number;
  seed: number;
  now?: number;
}

/**
 * Generates a notebook for benchmarks. Blend `generated-1` has half of the logs, up to 300, and
 * `generated-2` has 30 lines. Recipe sizes do not depend on `logCount`, so timings are comparable.
 */
export function generateNotebook({
  blendCount,
  logCount,
  seed,
  now = Date.now(),
}: GeneratorOptions): Notebook {
  if (blendCount < 2) throw new RangeError(`blendCount must be at least 2, received ${blendCount}`);
  const random = mersenne(seed);
  const createdAt = now - logCount * LOG_INTERVAL_MS;
  // Generated before the logs, so that one seed gives the same recipes for every `logCount`.
  const recipes = Array.from({ length: blendCount }, (_, index) =>
    generateRecipe(random, index === 1 ? LARGE_RECIPE_SIZE : USUAL_RECIPE_SIZE),
  );

  const firstBlendLogCount = Math.min(Math.ceil(logCount / 2), MAX_FIRST_BLEND_LOG_COUNT);
  const blendIndexes = shuffleItems(
    random,
    Array.from({ length: logCount }, (_, index) =>
      index < firstBlendLogCount ? 0 : 1 + (index % (blendCount - 1)),
    ),
  );
  const logs = blendIndexes.map((_, index) =>
    generateLog(random, createdAt + index * LOG_INTERVAL_MS),
  );

  return {
    blends: recipes.map((recipe, blendIndex) => ({
      id: `generated-${blendIndex + 1}`,
      name:
        FIXED_NAMES[blendIndex] ??
        `${pickItem(random, REGIONS)} ${pickItem(random, DISHES)} ${blendIndex + 1}`,
      createdAt,
      versions: buildVersions(
        recipe,
        logs.filter((_, index) => blendIndexes[index] === blendIndex),
      ),
    })),
    stock: SPICE_CATALOG.slice(0, STOCK_ITEM_COUNT).map(({ name }) => ({ name })),
  };
}

function generateRecipe(random: Random, size: typeof USUAL_RECIPE_SIZE): Recipe {
  const spices = shuffleItems(random, SPICE_CATALOG).slice(0, size.spiceCount);
  return {
    baseServings: 4,
    saltPercent: "4/5",
    // The catalog is in phase order, as recipe lines are.
    spices: SPICE_CATALOG.filter((spice) => spices.includes(spice)).map(({ name }) =>
      buildCatalogLine(name),
    ),
    ingredients: TADKA_DAL.ingredients.slice(0, size.ingredientCount),
    steps: TADKA_DAL.steps.slice(0, size.stepCount),
  };
}

function generateLog(random: Random, cookedAt: number): NotebookLog {
  return {
    cookedAt,
    servings: pickItem(random, [2, 4, 6]),
    note: pickItem(random, NOTES),
    ratings: Object.fromEntries(RATING_AXES.map((axis) => [axis, pickItem(random, RATING_VALUES)])),
    comparisonResult: pickItem(random, COMPARISON_RESULTS),
  };
}

/** Divides `logs` evenly among versions that differ in the amount of the first spice. */
function buildVersions(recipe: Recipe, logs: NotebookLog[]) {
  const getOffset = (versionIndex: number) =>
    Math.floor((logs.length * versionIndex) / VERSION_COUNT);
  return Array.from({ length: VERSION_COUNT }, (_, versionIndex) => ({
    recipe: {
      ...recipe,
      spices: recipe.spices.map((line, index) =>
        index === 0 ? { ...line, amount: String(versionIndex + 1) } : line,
      ),
    },
    logs: logs.slice(getOffset(versionIndex), getOffset(versionIndex + 1)),
  }));
}

function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[uniformInt(random, 0, items.length - 1)];
  if (item === undefined) throw new RangeError("items must not be empty");
  return item;
}

function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items)
    shuffledItems.splice(uniformInt(random, 0, shuffledItems.length), 0, item);
  return shuffledItems;
}
