import { buildSpiceLine } from "../test/builders";
import { getMessages } from "../test/get-messages";
import { spiceLineFormSchema, toSpiceLineFormValues } from "./spice-line-form";

test.each(["⅓", "1½", "0.3", "1000"])("reopens %s tsp as typed", (amount) => {
  const line = spiceLineFormSchema.parse(buildSpiceLine({ amount }));
  expect(toSpiceLineFormValues(line).amount).toBe(amount);
});

test.each([
  ["", "Enter an amount"],
  ["0", "Use more than 0"],
  ["1000.5", "Use 1,000 or less"],
  ["1,000", "Type 1000 or 1.0"],
  ["0.3333333333", "Use fewer digits"],
])("rejects the amount %j", (amount, expected) => {
  expect(getMessages(spiceLineFormSchema, buildSpiceLine({ amount }))).toEqual({
    amount: expected,
  });
});

test("rejects a name over 60 characters", () => {
  const values = buildSpiceLine({ name: "a".repeat(61) });
  expect(getMessages(spiceLineFormSchema, values)).toEqual({ name: "Use 60 characters or fewer" });
});
