import { buildIngredientLine, buildRecipe, buildSpiceLine, buildStep } from "../test/builders";
import { getMessages } from "../test/get-messages";
import {
  blendDraftSchema,
  blendFormSchema,
  formatDuplicateName,
  hasFormChanges,
  hasRecipeChanges,
  NEW_BLEND_FORM_VALUES,
  previewSalt,
  toBlendFormValues,
} from "./blend-form";

const values = { ...NEW_BLEND_FORM_VALUES, name: "Keema", spices: [buildSpiceLine()] };

test("starts a blend with 2 servings and 0.8% salt", () => {
  expect(blendFormSchema.parse(values)).toMatchObject({ baseServings: 2, saltPercent: "4/5" });
});

test("requires a name and a spice", () => {
  expect(getMessages(blendFormSchema, NEW_BLEND_FORM_VALUES)).toEqual({
    name: "Enter a name",
    spices: "Add at least one spice",
  });
});

test.each([
  ["saltPercent", "Enter a percentage", ""],
  ["saltPercent", "Use 3% or less", "3.1"],
  ["baseServings", "Choose 1 to 20 servings", 21],
  ["spices", "A blend can have up to 100 spices", Array(101).fill(buildSpiceLine())],
  ["ingredients", "A blend can have up to 100 ingredients", Array(101).fill(buildIngredientLine())],
  ["steps", "A blend can have up to 100 steps", Array(101).fill(buildStep())],
])("rejects %s with %j", (field, expected, value) => {
  expect(getMessages(blendFormSchema, { ...values, [field]: value })).toEqual({
    [field]: expected,
  });
});

test("round-trips an unedited recipe", () => {
  const recipe = { ...buildRecipe({ saltPercent: "133/100" }), name: "Keema" };
  expect(blendFormSchema.parse(toBlendFormValues(recipe))).toEqual(recipe);
});

test("keeps unfinished text in a draft", () => {
  const draft = { ...NEW_BLEND_FORM_VALUES, name: "Keema ", saltPercent: "1/" };
  expect(blendDraftSchema.parse(draft)).toEqual(draft);
});

test("previews salt from a typed percentage", () => {
  const ingredients = [buildIngredientLine({ grams: "175" })];
  expect(previewSalt({ saltPercent: "1,4", ingredients })).toMatchObject({ saltGrams: "5/2" });
});

test("previews no salt for an invalid percentage", () => {
  expect(previewSalt({ saltPercent: "8", ingredients: [buildIngredientLine()] })).toBeNull();
});

test("detects no change in another spelling of the same percentage", () => {
  expect(hasFormChanges({ ...values, saltPercent: ",80" }, values)).toBe(false);
});

test("counts a new name as a change of the form but not of the recipe", () => {
  const renamedValues = { ...values, name: "Keema matar" };
  expect(hasFormChanges(renamedValues, values)).toBe(true);
  expect(hasRecipeChanges(renamedValues, values)).toBe(false);
});

test("marks the name of a duplicate only if the result is a valid name", () => {
  expect(formatDuplicateName("Keema")).toBe("Keema copy");
  expect(formatDuplicateName("a".repeat(56))).toHaveLength(56);
});

test.each(["1%", "1 % ", "１％"])("accepts the salt percentage %j", (saltPercent) => {
  expect(blendFormSchema.parse({ ...values, saltPercent }).saltPercent).toBe("1");
});

test("rejects a name of zero-width characters", () => {
  expect(getMessages(blendFormSchema, { ...values, name: "\u200B" })).toEqual({
    name: "Enter a name",
  });
});
