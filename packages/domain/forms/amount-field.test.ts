import { ingredientLineSchema } from "../schemas/recipe";
import { createAmountFieldSchema } from "./amount-field";

const schema = createAmountFieldSchema({
  schema: ingredientLineSchema.shape.grams,
  emptyAmount: "0",
});

test("gives emptyAmount for blank text", () => {
  expect(schema.parse(" ")).toBe("0");
});

test("applies the model's rule to the parsed amount", () => {
  expect(schema.safeParse("50001").error.issues[0].message).toBe("Use 50,000 g or less");
});
