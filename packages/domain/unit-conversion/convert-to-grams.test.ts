import { convertToGrams } from "./convert-to-grams";

test.each([
  ["1/3", "g", "1/3"],
  ["3/2", "kg", "1500"],
  ["14", "oz", "397"],
  ["1/2", "lb", "227"],
])("converts %s %s of any ingredient with no estimate", (amount, unit, grams) => {
  expect(convertToGrams({ name: "Jackfruit", amount, unit })).toEqual({
    grams,
    estimateText: null,
  });
});

test("returns the grams with the text of the estimate", () => {
  expect(convertToGrams({ name: "Onion", amount: "2", unit: "piece" })).toEqual({
    grams: "300",
    estimateText: "2 onions ≈ 300 g",
  });
});

test.each([
  ["1/2", "piece", "Large red onion, sliced", "½ large onion ≈ 113 g"],
  ["3", "piece", "cloves of garlic", "3 garlic cloves ≈ 12 g"],
  ["2", "piece", "GREEN CHILIES", "2 chillies ≈ 10 g"],
  ["2", "piece", "green onions", "2 spring onions ≈ 30 g"],
  ["3/2", "cup", "Water", "1½ cups ≈ 360 g"],
  ["250", "ml", "Chicken stock", "250 ml ≈ 250 g"],
  ["400", "ml", "Chopped tomatoes", "400 ml ≈ 400 g"],
  ["2", "piece", "Large eggs", "2 eggs ≈ 100 g"],
  ["2", "tbsp", "Mustard oil", "2 tbsp ≈ 28 g"],
  ["1", "tsp", "Sugar", "1 tsp ≈ 4.2 g"],
  ["2", "can", "Coconut milk", "2 cans ≈ 800 g"],
  ["1/16", "tsp", "Mint", "1/16 tsp ≈ 0.1 g"],
])("estimates %s %s of %s", (amount, unit, name, expectedText) => {
  expect(convertToGrams({ name, amount, unit })?.estimateText).toBe(expectedText);
});

test.each([
  ["cup", "Jackfruit"],
  ["piece", "Pearl onions"],
  ["piece", "Garlic bulb"],
  ["piece", "Chicken"],
  ["tbsp", "Milk powder"],
  ["can", "Onion"],
])("does not guess a %s of %s", (unit, name) => {
  expect(convertToGrams({ name, amount: "1", unit })).toBeNull();
});
