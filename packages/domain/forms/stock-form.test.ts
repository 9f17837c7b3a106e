import { buildSpiceStock } from "../test/builders";
import { getMessages } from "../test/get-messages";
import { createStockFormSchema } from "./stock-form";

const stockFormSchema = createStockFormSchema([]);
const values = { name: " Cumin ", inStock: true, openedOn: "2027-01-10", note: " " };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 59) }));
afterEach(() => jest.useRealTimers());

test("accepts today, and stores a blank note as null", () => {
  expect(stockFormSchema.parse(values)).toEqual({
    name: "Cumin",
    inStock: true,
    openedOn: "2027-01-10",
    note: null,
  });
});

test.each([
  ["2027-01-11", "Choose today or an earlier date"],
  ["2026-02-30", "Choose a date"],
])("rejects the opened date %s", (openedOn, expected) => {
  expect(getMessages(stockFormSchema, { ...values, openedOn })).toEqual({ openedOn: expected });
});

test.each([
  ["rejects the name of another item", undefined, { name: "This spice is already in your stock" }],
  ["accepts the name of the edited item", "1", {}],
])("%s", (_title, editedId, expected) => {
  const schema = createStockFormSchema([buildSpiceStock({ id: "1", name: "CUMIN" })], editedId);
  expect(getMessages(schema, values)).toEqual(expected);
});
