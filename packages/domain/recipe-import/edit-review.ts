import { blendFormSchema, NEW_BLEND_FORM_VALUES } from "../forms/blend-form";
import { MAX_LINE_COUNT, type NamedRecipe } from "../model/recipe";
import { sortSpicesByPhase } from "../recipe/group-spices-by-phase";
import type { ImportEntry, ImportedLine, ImportReview } from "./review";

/**
 * Marks the entries beyond each list's limit as not imported. Doubtful and skipped entries count,
 * so that fixing or restoring one never displaces another.
 */
export function applyListLimits(entries: ImportEntry[]): ImportEntry[] {
  const lineCounts = { spice: 0, ingredient: 0, step: 0 };
  return entries.map((entry) => {
    const list = entry.kind === "doubtful" ? entry.draft.target : entry.kind;
    if (list !== "spice" && list !== "ingredient" && list !== "step") return entry;

    lineCounts[list] += entry.kind === "step" ? entry.steps.length : 1;
    if (lineCounts[list] <= MAX_LINE_COUNT) return entry;
    const { id, sourceText } = entry;
    return { id, sourceText, isSkipped: false, kind: "notImported", reason: "listFull" };
  });
}

/** Replaces any entry with the line that the user entered for it. */
export function replaceEntry(review: ImportReview, id: number, line: ImportedLine): ImportReview {
  const entries = review.entries.map((entry) =>
    entry.id === id ? { ...line, id, sourceText: entry.sourceText, isSkipped: false } : entry,
  );
  return { ...review, entries: applyListLimits(entries) };
}

/** Inserts `line` before the entry `id`, whose text lists more than one item. */
export function insertEntry(review: ImportReview, id: number, line: ImportedLine): ImportReview {
  const entries = review.entries.flatMap((entry) => {
    if (entry.id !== id) return entry;
    const { sourceText } = entry;
    return [{ ...line, id: review.entries.length, sourceText, isSkipped: false }, entry];
  });
  return { ...review, entries: applyListLimits(entries) };
}

export function setEntrySkipped(
  review: ImportReview,
  id: number,
  isSkipped: boolean,
): ImportReview {
  const entries = review.entries.map((entry) =>
    entry.id === id ? { ...entry, isSkipped } : entry,
  );
  return { ...review, entries };
}

export function confirmServings(review: ImportReview, servings: number): ImportReview {
  return { ...review, servings, servingsDoubt: null };
}

/** Lists the doubtful entries that the user has neither fixed nor skipped. */
export function listUnresolvedEntries({ entries }: ImportReview) {
  return entries.filter((entry) => entry.kind === "doubtful").filter((entry) => !entry.isSkipped);
}

/**
 * Collects the certain entries into an editor draft. Its name and spice list can be empty; every
 * other limit of the model holds.
 */
export function buildImportedRecipe(review: ImportReview): NamedRecipe {
  const entries = review.entries.filter((entry) => !entry.isSkipped);
  const spices = entries.flatMap((entry) => (entry.kind === "spice" ? [entry.line] : []));
  return {
    name: review.name,
    baseServings: review.servings,
    saltPercent: blendFormSchema.shape.saltPercent.parse(NEW_BLEND_FORM_VALUES.saltPercent),
    spices: sortSpicesByPhase(spices),
    ingredients: entries.flatMap((entry) => (entry.kind === "ingredient" ? [entry.line] : [])),
    steps: entries.flatMap((entry) => (entry.kind === "step" ? entry.steps : [])),
  };
}
