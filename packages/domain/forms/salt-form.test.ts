import { getMessages } from "../test/get-messages";
import { saltFormSchema } from "./salt-form";

test.each([
  ["0", "0"],
  ["7,5", "15/2"],
  ["2.25", "23/10"],
])("parses %j to 0.1 g", (saltGrams, expected) => {
  expect(saltFormSchema.parse({ saltGrams })).toEqual({ saltGrams: expected });
});

test("rejects more than 1,000 g", () => {
  expect(getMessages(saltFormSchema, { saltGrams: "1001" })).toEqual({
    saltGrams: "Use 1,000 g or less",
  });
});
