import { buildSpiceStock } from "../test/builders";
import { formatRestockList } from "./format-restock-list";

test("lists only out-of-stock and aged spices", () => {
  const stock = [
    buildSpiceStock({ name: "Turmeric", openedOn: "2026-06-24" }),
    buildSpiceStock({ name: "Fennel" }),
    buildSpiceStock({ name: "Cumin", inStock: false }),
  ];
  expect(formatRestockList(stock, 180, Date.parse("2027-01-10T12:00"))).toBe(
    "Spices to buy\n- Cumin\n- Turmeric (opened 200 days ago)",
  );
});
