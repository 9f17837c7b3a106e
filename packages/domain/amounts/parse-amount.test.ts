import * as fc from "fast-check";
import { amountSchema } from "../schemas/amount";
import { PROPERTY_OPTIONS } from "../test/arbitraries";
import { parseAmount } from "./parse-amount";

test.each([
  ["1.5", "3/2"],
  ["1,5", "3/2"],
  [".5", "1/2"],
  [",5", "1/2"],
  ["2.", "2"],
  ["0", "0"],
  ["007.50", "15/2"],
  ["1/2", "1/2"],
  ["2/4", "1/2"],
  ["11/2", "11/2"],
  ["1 1/2", "3/2"],
  ["1-1/2", "3/2"],
  ["1–1/2", "3/2"],
  ["1 / 2", "1/2"],
  ["½", "1/2"],
  ["⅓", "1/3"],
  ["1½", "3/2"],
  ["1 ½", "3/2"],
  ["1-½", "3/2"],
  ["2½", "5/2"],
  ["2¹⁄₂", "5/2"],
  ["１．５", "3/2"],
  ["１　１／２", "3/2"],
  [" 1\u00a01/2\n", "3/2"],
  ["0,125", "1/8"],
  ["1,166.5", "2333/2"],
  ["1 000", "1000"],
])("parses %j as %s", (text, amount) => {
  expect(parseAmount(text)).toEqual({ ok: true, amount });
});

test.each([
  "abc",
  "1/0",
  "-1",
  "-1/2",
  "1e3",
  "2 cups",
  ".",
  "1.2.3",
  "1-2",
  "1 2",
  "1 3/2",
  "1.5/2",
  "2²",
  "0x10",
  "½½",
])("rejects %j", (text) => {
  expect(parseAmount(text)).toEqual({ ok: false, message: "Type a number, like 2, 1.5 or ½" });
});

test.each([
  ["1,000", "Type 1000 or 1.0"],
  ["1,500", "Type 1500 or 1.5"],
  ["12,125", "Type 12125 or 12.125"],
])("offers both readings of the ambiguous %j", (text, message) => {
  expect(parseAmount(text)).toEqual({ ok: false, message });
});

test("rejects blank text", () => {
  expect(parseAmount("  ")).toEqual({ ok: false, message: "Enter an amount" });
});

test("rejects oversized text", () => {
  expect(parseAmount("9".repeat(100_000))).toEqual({ ok: false, message: "Type a shorter number" });
});

test("returns a valid amount or a message for any text", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0019 .,/-½⅟²e１") });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseAmount(text);
      if (result.ok) expect(amountSchema.parse(result.amount)).toBe(result.amount);
      else expect(result.message).toMatch(/^(Type|Enter) /);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 3_000 },
  );
});
