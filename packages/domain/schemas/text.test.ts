import { countCharacters } from "../model/text";
import { createTextSchema } from "./text";

test("counts an emoji as one character", () => {
  expect(countCharacters("a🍛")).toBe(2);
});

test("limits text by code points, after trimming", () => {
  expect(createTextSchema(2).parse(" 🍛🍛 ")).toBe("🍛🍛");
  expect(createTextSchema(2).safeParse("🍛🍛a").success).toBe(false);
});
