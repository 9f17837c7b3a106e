import {
  buildImportedRecipe,
  confirmServings,
  insertEntry,
  listUnresolvedEntries,
  replaceEntry,
  setEntrySkipped,
} from "./edit-review";
import { importRecipe } from "./import-recipe";

const { review } = importRecipe("1 tsp cumin\n2-3 onions", []);
const onionLine = { name: "Onions", grams: "400", countsForSalt: true };

test("leaves an unresolved entry out of the recipe", () => {
  expect(listUnresolvedEntries(review)).toMatchObject([{ id: 1, sourceText: "2-3 onions" }]);
  expect(buildImportedRecipe(review).ingredients).toEqual([]);
});

test("imports the line that replaces a doubtful entry", () => {
  const fixedReview = replaceEntry(review, 1, { kind: "ingredient", line: onionLine });
  expect(listUnresolvedEntries(fixedReview)).toEqual([]);
  expect(buildImportedRecipe(fixedReview).ingredients).toEqual([onionLine]);
});

test("resolves a doubtful entry that is skipped", () => {
  expect(listUnresolvedEntries(setEntrySkipped(review, 1, true))).toEqual([]);
});

test("omits a skipped entry until it is restored", () => {
  const skippedReview = setEntrySkipped(review, 0, true);
  expect(buildImportedRecipe(skippedReview).spices).toEqual([]);
  expect(buildImportedRecipe(setEntrySkipped(skippedReview, 0, false)).spices).toHaveLength(1);
});

test("clears the doubt about servings once they are confirmed", () => {
  expect(confirmServings(review, 6)).toMatchObject({ servings: 6, servingsDoubt: null });
});

test("inserts a line under a new id and leaves its source entry unresolved", () => {
  const { entries } = insertEntry(review, 1, { kind: "ingredient", line: onionLine });
  expect(entries).toMatchObject([
    { id: 0 },
    { id: 2, kind: "ingredient", sourceText: "2-3 onions" },
    { id: 1, kind: "doubtful" },
  ]);
});
