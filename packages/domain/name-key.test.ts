import { getNameKey } from "./name-key";

test.each([
  ["Épazote", "épazote"],
  ["E\u0301pazote", "épazote"],
  ["Зира", "зира"],
  ["ｸﾐﾝ", "クミン"],
  [" Garam \u00a0 masala ", "garam masala"],
  ["Süßholz", "süssholz"],
])("gives %j the key %j", (name, expected) => {
  expect(getNameKey(name)).toBe(expected);
});
