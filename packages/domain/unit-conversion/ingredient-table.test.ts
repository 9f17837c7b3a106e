import { INGREDIENT_ROWS } from "./ingredient-rows";
import { getDefaultCountsForSalt, matchIngredient, suggestIngredients } from "./ingredient-table";

test("matches every name in the table to its own row", () => {
  const mismatchedNames = INGREDIENT_ROWS.flatMap(([name, , , otherNames]) =>
    [name, ...otherNames].filter((other) => matchIngredient(other)?.item.name !== name),
  );
  expect(mismatchedNames).toEqual([]);
});

test.each(["Oil", "Coconut oil", "Oil for frying", "desi GHEE", "Clarified butter"])(
  "does not count %s toward salt",
  (name) => {
    expect(getDefaultCountsForSalt(name)).toBe(false);
  },
);

test.each(["Water", "Butter", "Boiled eggs", "Jackfruit", ""])("counts %j toward salt", (name) => {
  expect(getDefaultCountsForSalt(name)).toBe(true);
});

test("suggests an ingredient by another of its names", () => {
  expect(suggestIngredients("eggpl")).toEqual([
    { name: "Aubergine", unit: "piece", countsForSalt: true },
  ]);
});

test("suggests the most common ingredients for an empty query", () => {
  const names = suggestIngredients("").map(({ name }) => name);
  expect(names.slice(0, 3)).toEqual(["Onion", "Tomato", "Garlic"]);
});

test.each([
  ["onions", "Onion"],
  ["Tomatoes", "Tomato"],
])("suggests the singular of %j first", (query, expected) => {
  expect(suggestIngredients(query)[0].name).toBe(expected);
});
