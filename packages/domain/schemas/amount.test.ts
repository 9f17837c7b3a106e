import { createEnteredAmountSchema } from "./amount";

const schema = createEnteredAmountSchema(1_000);

test("reduces a stored amount to lowest terms", () => {
  expect(schema.parse("8/10")).toBe("4/5");
});

test.each(["", "abc", "1/0", "-1", "1.5", "1e999999999", 1, null])(
  "rejects the stored amount %j without throwing",
  (amount) => {
    expect(schema.safeParse(amount).success).toBe(false);
  },
);
