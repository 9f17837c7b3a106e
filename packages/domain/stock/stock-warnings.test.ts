import { buildSpiceLine, buildSpiceStock } from "../test/builders";
import { countDistinctSpices, findStockWarnings } from "./stock-warnings";

const now = Date.parse("2027-01-10T12:00");
const stock = [
  buildSpiceStock({ name: "Cumin", inStock: false, openedOn: "2025-01-01" }),
  buildSpiceStock({ name: "Turmeric", openedOn: "2026-06-24" }),
  buildSpiceStock({ name: "Fennel" }),
];

test("lists out of stock, then aged, then unregistered", () => {
  const spices = ["Mace", "Fennel", "Turmeric", "Cumin"].map((name) => buildSpiceLine({ name }));
  expect(findStockWarnings(spices, stock, 180, now)).toEqual([
    { kind: "out-of-stock", key: "cumin", name: "Cumin" },
    { kind: "aged", key: "turmeric", name: "Turmeric", ageDays: 200 },
    { kind: "unregistered", key: "mace", name: "Mace" },
  ]);
});

test.each([
  ["a name", [{ name: "Mace" }, { name: "mace", phase: "finishing" }]],
  ["a stock record", [{ name: "Cumin" }, { name: "Jeera", stockId: "Cumin" }]],
  ["a name but not a stockId", [{ name: "Jeera" }, { name: "Jeera", stockId: "Cumin" }]],
])("treats lines that share %s as one spice", (_, lines) => {
  const spices = lines.map(buildSpiceLine);
  expect(findStockWarnings(spices, stock, 180, now)).toHaveLength(1);
  expect(countDistinctSpices(spices, stock)).toBe(1);
});
