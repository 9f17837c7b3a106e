import { match } from "ts-pattern";
import type { StockSpice } from "../catalog/suggest-spices";
import { formatCount } from "../format-count";
import { type ClassifiedLine, classifyLines } from "./classify-lines";
import { applyListLimits } from "./edit-review";
import { joinLeadingAmounts } from "./join-leading-amounts";
import { toLineName } from "./normalize-line";
import { readItem } from "./read-item";
import { readServings } from "./read-servings";
import { readSteps } from "./read-steps";
import type { ImportReview, LineOutcome } from "./review";
import { splitIntoLines } from "./source-lines";

const MAX_TEXT_LENGTH = 20_000;

type ImportResult = { ok: true; review: ImportReview } | { ok: false; message: string };

/** Reads pasted recipe text into a review that accounts for each of its non-blank lines. */
export function importRecipe(text: string, stock: readonly StockSpice[]): ImportResult {
  if (text.length > MAX_TEXT_LENGTH) {
    const limit = formatCount(MAX_TEXT_LENGTH, "character");
    return { ok: false, message: `That is over ${limit}. Paste only the recipe` };
  }
  const lines = splitIntoLines(text);
  if (lines.length === 0) return { ok: false, message: "Paste a recipe first" };

  const { lineIndex, ...servings } = readServings(lines.map((line) => line.text));
  const classifiedLines = joinLeadingAmounts(classifyLines(lines, lineIndex));
  const title = classifiedLines.find((line) => line.role === "name")?.text ?? "";
  const entries = classifiedLines.map((line, id) => ({
    id,
    sourceText: line.sourceText,
    isSkipped: false,
    ...readLine(line, stock),
  }));
  const name = toLineName(title.replace(/^(?:title|recipe): |[ (,–-]{1,3}serves\b.*/gi, ""));
  return { ok: true, review: { name, ...servings, entries: applyListLimits(entries) } };
}

function readLine(line: ClassifiedLine, stock: readonly StockSpice[]): LineOutcome {
  return match<ClassifiedLine, LineOutcome>(line)
    .with({ role: "item" }, ({ item, heading }) => readItem(item, heading, stock))
    .with({ role: "step" }, ({ text }) => ({ kind: "step", steps: readSteps(text) }))
    .with({ role: "extraText" }, () => ({ kind: "notImported", reason: "extraText" }))
    .with({ role: "name" }, { role: "servings" }, { role: "heading" }, ({ role }) => ({
      kind: role,
    }))
    .exhaustive();
}
