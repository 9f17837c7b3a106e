import { getSpiceColor } from "./spice-color";

test.each([
  ["Turmeric", "#F0B01D"],
  ["haldi", "#F0B01D"],
  ["Chilli", "#CF3F2B"],
  ["Cumin", "#A8672F"],
  ["Cumin seeds", "#8A6A3F"],
  ["Cardamom", "#8DB36B"],
])("maps %s to the colour %s", (name, expectedColor) => {
  expect(getSpiceColor(name)).toBe(expectedColor);
});

test("gives an unknown name one colour however it is typed", () => {
  expect(getSpiceColor("Épazote")).toMatch(/^#[0-9A-F]{6}$/);
  expect(getSpiceColor(" ÉPAZOTE ")).toBe(getSpiceColor("épazote"));
});
