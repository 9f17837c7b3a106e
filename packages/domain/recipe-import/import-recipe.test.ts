import * as fc from "fast-check";
import { recipeSchema, spiceLineSchema } from "../schemas/recipe";
import { createTextSchema } from "../schemas/text";
import { buildImportedRecipe } from "./edit-review";
import { importRecipe } from "./import-recipe";

const RECIPE_LINES = [
  "Weeknight dal",
  "We cook this on most Mondays, and it never lasts until Tuesday.",
  "Serves 4",
  "Ingredients",
  "- 200 g red lentils",
  "- ½ tsp turmeric",
  "- 1 tsp salt",
  "For the tadka:",
  "- 1 tsp chilli powder",
  "To finish",
  "- 1 tsp garam masala",
  "Method",
  "1. Simmer for 20 minutes",
  "Notes",
  "Use 2 tsp chilli for more heat.",
];

const getReview = (lines) => importRecipe(lines.join("\n"), []).review;
const listKinds = (lines) => getReview(lines).entries.map(({ kind }) => kind);

test("turns a recipe into a blend", () => {
  expect(buildImportedRecipe(getReview(RECIPE_LINES))).toEqual({
    name: "Weeknight dal",
    baseServings: 4,
    saltPercent: "4/5",
    spices: [
      { name: "Chilli powder", amount: "1", unit: "tsp", phase: "tempering", stockId: null },
      { name: "Turmeric", amount: "1/2", unit: "tsp", phase: "powder", stockId: null },
      { name: "Garam masala", amount: "1", unit: "tsp", phase: "finishing", stockId: null },
    ],
    ingredients: [{ name: "Red lentils", grams: "200", countsForSalt: true }],
    steps: [{ text: "Simmer for 20 minutes", minutes: 20 }],
  });
});

test("reads CRLF, blank lines and non-breaking spaces like clean text", () => {
  const text = `\uFEFF${RECIPE_LINES.join(" \r\n\r\n").replaceAll(" ", "\u00A0")}`;
  expect(buildImportedRecipe(getReview([text]))).toEqual(
    buildImportedRecipe(getReview(RECIPE_LINES)),
  );
});

describe("without headings", () => {
  test("starts the steps at an instruction", () => {
    expect(listKinds(["dal 1 cup", "haldi 1 tsp", "boil 25 min", "it should be soft"])).toEqual([
      "ingredient",
      "spice",
      "step",
      "step",
    ]);
  });

  test("starts the steps at a numbered list", () => {
    expect(listKinds(["4 eggs", "1. Eggs go in for 8 min"])).toEqual(["ingredient", "step"]);
  });

  test("does not classify a long item that ends in a period as a step", () => {
    expect(listKinds(["4 eggs", "Cumin powder - 1 and a half tsp."])).toEqual([
      "ingredient",
      "spice",
    ]);
  });

  test("reads an item that follows an instruction", () => {
    expect(listKinds(["Rice - 1 cup", "Add 2 cups water to it", "Jeera - 1 tsp"])).toEqual([
      "ingredient",
      "step",
      "spice",
    ]);
  });

  test("keeps a step that starts with an ingredient's name", () => {
    expect(listKinds(["dal 1 cup", "boil 25 min", "oil in a pan, add 1 tsp cumin"])[2]).toBe(
      "step",
    );
  });

  test("does not classify a title as a tempering heading", () => {
    const recipe = buildImportedRecipe(getReview(["Dal tadka", "1 tsp turmeric"]));
    expect(recipe).toMatchObject({ name: "Dal tadka", spices: [{ phase: "powder" }] });
  });
});

test.each([
  "US Customary - Metric",
  "1x2x3x",
  "▢",
  "Cook Mode",
  "4.9 from 120 votes",
  "01:25 Making the gravy",
  "Follow me on Instagram",
])("does not import the page control %j", (line) => {
  expect(listKinds(["Ingredients", line])).toEqual(["heading", "notImported"]);
});

test("does not classify a short step as a cooking time", () => {
  expect(listKinds(["Method", "Cook 5 minutes"])).toEqual(["heading", "step"]);
});

test("does not classify a listed spice that starts with a verb as a step", () => {
  expect(listKinds(["Ingredients", "Roast cumin powder - 1 tsp", "Method"])[1]).toBe("spice");
});

test("keeps a step that starts with a name and amount under a steps heading", () => {
  expect(listKinds(["Method", "Oil 2 tbsp, heat it well"])).toEqual(["heading", "step"]);
});

test("reads the servings at the top of the list", () => {
  expect(listKinds(["Ingredients", "For 4 people"])).toEqual(["heading", "servings"]);
});

test("joins an amount to the item on the next line", () => {
  const review = getReview(["Ingredients", "½", "tsp. ground cumin", "200 g", "Paneer"]);
  expect(buildImportedRecipe(review)).toMatchObject({
    spices: [{ name: "Cumin", amount: "1/2", unit: "tsp" }],
    ingredients: [{ name: "Paneer", grams: "200" }],
  });
});

test("does not join an amount that may belong to the item above it", () => {
  expect(listKinds(["Ingredients", "Cumin", "1 tsp", "Turmeric", "½ tsp"]).slice(1)).toEqual(
    Array(4).fill("doubtful"),
  );
});

test("joins a step that was wrapped", () => {
  const firstLine = "Heat the oil in a wide, heavy pan and fry the onions for about";
  expect(buildImportedRecipe(getReview(["Method", firstLine, "ten minutes."])).steps).toEqual([
    { text: `${firstLine} ten minutes.`, minutes: 10 },
  ]);
});

test.each([
  ["🍽️ Servings:5", 5, null],
  ["Servings\n6", 6, null],
  ["Keema (serves four)", 4, null],
  ["Yield: 3 servings", 3, null],
  ["Serves 4–6", 4, "range"],
  ["Serves 50", 20, "outOfRange"],
  ["Makes 3 cups", 2, "missing"],
  ["Serving: 1 cup | Calories: 289", 2, "missing"],
])("reads %j as %i servings with doubt %j", (line, servings, servingsDoubt) => {
  expect(getReview([line])).toMatchObject({ servings, servingsDoubt });
});

test("marks the lines beyond a list's limit", () => {
  const { entries } = getReview(Array(101).fill("1 tsp cumin"));
  expect(entries.slice(99)).toMatchObject([{ kind: "spice" }, { reason: "listFull" }]);
});

test("refuses text over 20,000 characters", () => {
  expect(importRecipe("a".repeat(20_000), []).ok).toBe(true);
  expect(importRecipe("a".repeat(20_001), [])).toEqual({
    ok: false,
    message: "That is over 20,000 characters. Paste only the recipe",
  });
});

test("refuses blank text", () => {
  expect(importRecipe(" \n", [])).toEqual({ ok: false, message: "Paste a recipe first" });
});

describe("for arbitrary text", () => {
  const token = fc.oneof(
    fc.constantFrom(...RECIPE_LINES.map((line) => `\n${line}`)),
    fc.constantFrom(
      ..."0 1 2/3 1/0 ½ 1,5 1e9 - x ( ) , or tsp g cup can inch cumin onion".split(" "),
    ),
    fc.constantFrom(" ", " ", "\n", "\r\n", "9".repeat(40), "stir ".repeat(70)),
    fc.string({ unit: "binary", maxLength: 4 }),
  );
  const arbitraryText = fc
    .array(token, { maxLength: 60, size: "max" })
    .map((tokens) => tokens.join(""))
    .filter((text) => text.trim() !== "");
  const options = { seed: 6, numRuns: 500 };

  test("accounts for every non-blank line", () => {
    const property = fc.property(arbitraryText, (text) => {
      const sourceLines = getReview([text]).entries.flatMap(({ sourceText }) =>
        sourceText.split("\n"),
      );
      expect(sourceLines).toEqual(text.match(/\S(?:.*\S)?/g));
    });
    fc.assert(property, options);
  });

  test("stays within the model's limits", () => {
    const draftSchema = recipeSchema.extend({
      name: createTextSchema(60),
      spices: spiceLineSchema.array().max(100),
    });
    const property = fc.property(arbitraryText, (text) => {
      expect(draftSchema.safeParse(buildImportedRecipe(getReview([text]))).error).toBeUndefined();
    });
    fc.assert(property, options);
  });
});
