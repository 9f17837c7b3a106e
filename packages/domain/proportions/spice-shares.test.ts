import { buildSpiceLine } from "../test/builders";
import { calculateSpiceShares, formatSharePercent } from "./spice-shares";

test("sums a name across phases and units", () => {
  const spices = [
    buildSpiceLine({ name: "Cumin", phase: "tempering" }),
    buildSpiceLine({ name: "Chilli" }),
    buildSpiceLine({ name: "CUMIN", unit: "tbsp" }),
  ];
  expect(calculateSpiceShares(spices)).toEqual({
    shares: [
      { key: "cumin", name: "Cumin", grams: "8", fraction: 0.8 },
      { key: "chilli", name: "Chilli", grams: "2", fraction: 0.2 },
    ],
    totalGrams: "10",
    pieces: [],
  });
});

test("puts the largest share first and keeps list order for ties", () => {
  const { shares } = calculateSpiceShares([
    buildSpiceLine({ name: "Turmeric" }),
    buildSpiceLine({ name: "Chilli" }),
    buildSpiceLine({ name: "Cumin", amount: "2" }),
  ]);
  expect(shares.map((share) => share.name)).toEqual(["Cumin", "Turmeric", "Chilli"]);
});

test("lists pieces separately, without a share", () => {
  const clove = buildSpiceLine({ name: "Clove", amount: "2", unit: "piece" });
  expect(calculateSpiceShares([clove, clove])).toEqual({
    shares: [],
    totalGrams: "0",
    pieces: [{ key: "clove", name: "Clove", amount: "4" }],
  });
});

test.each([
  [0.3, "30%"],
  [0.145, "15%"],
  [0.004, "< 1%"],
  [0.996, "> 99%"],
  [1, "100%"],
])("formats a share of %d as %s", (fraction, expected) => {
  expect(formatSharePercent(fraction)).toBe(expected);
});
