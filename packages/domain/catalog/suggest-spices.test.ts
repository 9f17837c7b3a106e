import { suggestSpices, suggestStockNames } from "./suggest-spices";

const listNames = (query, stock, phase) =>
  suggestSpices(query, stock, phase).map((suggestion) => suggestion.name);

test("fills in the usual amount, unit and phase", () => {
  expect(suggestSpices("hing", [], "powder")).toMatchObject([
    { name: "Asafoetida", amount: "1", unit: "pinch", phase: "tempering", stockId: null },
  ]);
});

test("puts the form that is usual in the phase first", () => {
  expect(listNames("cum", [], "tempering")[0]).toBe("Cumin seeds");
  expect(listNames("cum", [], "powder")[0]).toBe("Cumin");
});

test("lists stock before the catalog", () => {
  const stock = [{ id: "1", name: "Wild turmeric", inStock: true }];
  expect(listNames("turm", stock, "powder")).toEqual(["Wild turmeric", "Turmeric"]);
});

test("lists a stocked spice once, under its name in stock", () => {
  const stock = [{ id: "1", name: "Haldi", inStock: false }];
  expect(suggestSpices("turm", stock, "powder")).toMatchObject([
    { name: "Haldi", amount: "1/2", stockId: "1", inStock: false },
  ]);
});

test("gives a stocked spice outside the catalog the requested phase", () => {
  const stock = [{ id: "1", name: "クミン", inStock: true }];
  expect(suggestSpices("ｸﾐ", stock, "finishing")).toMatchObject([
    { name: "クミン", amount: "1", unit: "tsp", phase: "finishing" },
  ]);
});

test("lists the phase's common spices for an empty query", () => {
  expect(listNames(" ", [], "powder").slice(0, 3)).toEqual(["Turmeric", "Cumin", "Coriander"]);
});

test("suggests nothing for an unknown name", () => {
  expect(listNames("xyz", [], "powder")).toEqual([]);
});

test("suggests the catalog name of a new stock item from an alias", () => {
  expect(suggestStockNames("haldi", [])).toEqual(["Turmeric"]);
});

test("suggests no stock name that is registered under an alias", () => {
  expect(suggestStockNames("turm", [{ id: "1", name: "Haldi", inStock: true }])).toEqual([]);
});
