import { spiceLineSchema } from "../schemas/recipe";
import { findCatalogSpice, SPICE_CATALOG } from "./spice-catalog";

test.each([
  ["jeera", "Cumin seeds"],
  ["  HALDI ", "Turmeric"],
  ["hing", "Asafoetida"],
  ["Kasoori  methi", "Kasuri methi"],
  ["chili", "Chilli powder"],
  ["coriander seeds", "Coriander seeds"],
  ["ground coriander", "Coriander"],
  ["fresh coriander", "Coriander leaves"],
])("finds %j as %s", (name, expectedName) => {
  expect(findCatalogSpice(name)?.name).toBe(expectedName);
});

test("finds nothing for part of a name", () => {
  expect(findCatalogSpice("turm")).toBeUndefined();
});

test("has no name that two spices share", () => {
  const sharedNames = SPICE_CATALOG.flatMap((spice) =>
    [spice.name, ...spice.otherNames].filter((name) => findCatalogSpice(name) !== spice),
  );
  expect(sharedNames).toEqual([]);
});

test("has a valid default line and colour for every spice", () => {
  const invalidSpices = SPICE_CATALOG.filter(
    (spice) =>
      !spiceLineSchema.safeParse({ ...spice, stockId: null }).success ||
      !/^#[0-9A-F]{6}$/.test(spice.color),
  );
  expect(invalidSpices).toEqual([]);
});
