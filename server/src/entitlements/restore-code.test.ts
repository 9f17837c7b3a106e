import { expect, test } from "vitest";
import { formatRestoreCode, generateRestoreCode, parseRestoreCode } from "./restore-code.ts";

test("generates codes from the whole Crockford alphabet", () => {
  const characters = new Set(Array.from({ length: 200 }, () => generateRestoreCode()).join(""));

  expect([...characters].sort().join("")).toBe("0123456789ABCDEFGHJKMNPQRSTVWXYZ");
});

test("formats a code in groups of four", () => {
  expect(formatRestoreCode("01AB23CD45EF67G1")).toBe("01AB-23CD-45EF-67G1");
});

test.each([
  ["hyphens", "01AB-23CD-45EF-67G1"],
  ["lower case", "01ab23cd45ef67g1"],
  ["spaces and a line break", " 01AB 23CD 45EF 67G1\n"],
  ["typographic punctuation", "“01AB–23CD—45EF‑67G1”"],
  ["a zero-width space", "\u200B01AB-23CD-45EF-67G1"],
  ["full-width characters", "０１ＡＢー２３ＣＤー４５ＥＦー６７Ｇ１"],
  ["letters that resemble digits", "oIAB-23CD-45EF-67Gl"],
])("parses a code typed with %s", (_name, input) => {
  expect(parseRestoreCode(input)).toBe("01AB23CD45EF67G1");
});

test.each(["01AB-23CD-45EF-67G", "01AB-23CD-45EF-67G11", "01AB-23CD-45EF-67GU"])(
  "rejects %s",
  (input) => {
    expect(parseRestoreCode(input)).toBeUndefined();
  },
);
