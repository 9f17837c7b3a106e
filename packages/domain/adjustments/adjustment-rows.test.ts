import { buildCookLogContent, buildSaltAdjustment, buildSpiceAdjustment } from "../test/builders";
import { listAdjustmentRows } from "./adjustment-rows";

const { snapshot } = buildCookLogContent({ servings: 4 });

test("uses the planned line if there is no adjustment", () => {
  expect(listAdjustmentRows(snapshot, []).spices).toMatchObject([
    { key: "spice:0", planned: { amount: "2" }, actual: { amount: "2" }, adjustment: null },
  ]);
});

test("keeps the key and planned amount of a changed line", () => {
  const adjustment = buildSpiceAdjustment(0, { amount: "3" });
  expect(listAdjustmentRows(snapshot, [adjustment]).spices).toMatchObject([
    { key: "spice:0", planned: { amount: "2" }, actual: { amount: "3" }, adjustment },
  ]);
});

test("keeps the row of an omitted line", () => {
  expect(listAdjustmentRows(snapshot, [buildSpiceAdjustment(0, null)]).spices).toMatchObject([
    { key: "spice:0", line: { name: "Cumin" }, phase: "powder", actual: null },
  ]);
});

test("appends an added line", () => {
  const adjustment = { ...buildSpiceAdjustment(null, { name: "Mace" }), id: "a1" };
  expect(listAdjustmentRows(snapshot, [adjustment]).spices).toMatchObject([
    { key: "spice:0" },
    { key: "spice:added:a1", lineIndex: null, planned: null, actual: { name: "Mace" } },
  ]);
});

test("gives planned and actual salt", () => {
  expect(listAdjustmentRows(snapshot, [buildSaltAdjustment("8")]).salt).toMatchObject({
    planned: "6",
    actual: "8",
  });
});
