import { buildSpiceLine } from "../test/builders";
import { calculateSpiceRatio } from "./spice-ratio";

function formatRatio(...quantities) {
  const spices = quantities.map((quantity, index) => {
    const [amount, unit] = quantity.split(" ");
    return buildSpiceLine({ name: `Spice ${index}`, amount, unit });
  });
  return calculateSpiceRatio(spices)
    .map((term) => term.value)
    .join(" : ");
}

test("reduces gram equivalents to the simplest integers", () => {
  expect(formatRatio("6 g", "4 g", "1 tsp")).toBe("3 : 2 : 1");
});

test("keeps integers up to a term of 99", () => {
  expect(formatRatio("99 g", "1 g")).toBe("99 : 1");
});

test("uses decimals if a term exceeds 99", () => {
  expect(formatRatio("2 tbsp", "1 tsp", "1 pinch")).toBe("40.0 : 6.7 : 1.0");
});

test("uses decimals if a term rounds to 0", () => {
  expect(formatRatio("1 tsp", "1/25 g")).toBe("50.0 : 1.0");
});

test("uses decimals if every term rounds to 0", () => {
  expect(formatRatio("1/25 g", "1/50 g")).toBe("2.0 : 1.0");
});

test("has no ratio for pieces only", () => {
  expect(calculateSpiceRatio([buildSpiceLine({ unit: "piece" })])).toEqual([]);
});
