import {
  ingredientFormSchema,
  previewGramConversion,
  toIngredientFormValues,
} from "./ingredient-form";

const parseForm = (values) =>
  ingredientFormSchema.safeParse({ ...toIngredientFormValues({ name: "Onion" }), ...values });
const getErrors = (values) =>
  Object.fromEntries(parseForm(values).error.issues.map(({ path, message }) => [path, message]));

test("stores a counted ingredient in grams", () => {
  expect(parseForm({ amount: "1½", unit: "piece" }).data).toEqual({
    name: "Onion",
    grams: "225",
    countsForSalt: true,
  });
});

test("prefers corrected grams to the estimate", () => {
  expect(parseForm({ amount: "2", unit: "piece", grams: "260" }).data.grams).toBe("260");
});

test("ignores a correction once the unit is grams", () => {
  expect(parseForm({ amount: "200", grams: "260" }).data.grams).toBe("200");
});

test("stores an empty amount as a garnish", () => {
  expect(parseForm({ name: "Rose petals", unit: "cup" }).data.grams).toBe("0");
});

test("asks for the grams of an unknown ingredient", () => {
  expect(getErrors({ name: "Jackfruit", amount: "1", unit: "cup" })).toEqual({
    grams: "Dabba doesn't know this weight. Enter it in grams",
  });
});

test("applies the weight limit after conversion", () => {
  expect(getErrors({ amount: "51", unit: "kg" })).toEqual({ amount: "Use 50,000 g or less" });
});

test("reports the name and the amount together", () => {
  expect(getErrors({ name: " ", amount: "1,000" })).toEqual({
    name: "Enter a name",
    amount: "Type 1000 or 1.0",
  });
});

test("returns a saved line unchanged", () => {
  const line = { name: "Ghee", grams: "25/2", countsForSalt: false };
  expect(ingredientFormSchema.parse(toIngredientFormValues(line))).toEqual(line);
});

test("previews a conversion only for a valid amount", () => {
  expect(previewGramConversion({ name: "Onion", amount: "2", unit: "piece" }).grams).toBe("300");
  expect(previewGramConversion({ name: "Onion", amount: "1/", unit: "piece" })).toBeNull();
});
