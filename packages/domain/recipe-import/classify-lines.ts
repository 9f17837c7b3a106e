import { isKnownName, parseItemName } from "./item-name";
import {
  findSectionStart,
  isGroupHeading,
  isMetadata,
  isProse,
  type Section,
  startsWithInstruction,
  startsWithNumber,
} from "./line-patterns";
import { type ParsedItem, parseItem } from "./parse-item";
import { isContinuation, joinLines, type SourceLine } from "./source-lines";

type LineRole =
  | { role: "item"; item: ParsedItem; heading: string }
  | { role: "name" | "servings" | "heading" | "step" | "extraText" };

export type ClassifiedLine = SourceLine & LineRole;

interface ParserState {
  section: Section;
  /** The latest heading. */
  heading: string;
  hasName: boolean;
  hasStepsHeading: boolean;
  /** The sections whose headings are still to come. The start of any other is inferred. */
  laterSections: Section[];
}

/** Assigns each line its role in the recipe, and joins the lines of a wrapped step. */
export function classifyLines(lines: SourceLine[], servingsLineIndex: number): ClassifiedLine[] {
  const sectionStarts = lines.map(({ text }) => findSectionStart(text));
  const laterSections = sectionStarts.filter((section) => section !== undefined);
  const state: ParserState = {
    section: "introduction",
    heading: "",
    hasName: false,
    hasStepsHeading: laterSections.includes("steps"),
    laterSections,
  };
  const classifiedLines: ClassifiedLine[] = [];

  for (const [index, line] of lines.entries()) {
    const previousLine = classifiedLines.at(-1);
    const sectionStart = sectionStarts[index];
    if (sectionStart) {
      state.section = sectionStart;
      laterSections.shift();
    } else if (previousLine?.role === "step" && isContinuation(previousLine, line)) {
      Object.assign(previousLine, joinLines(previousLine, line));
      continue;
    }

    const role: LineRole = sectionStart
      ? { role: "heading" }
      : classifyLine(line, state, previousLine);
    updateState(state, role, line.text);
    const isServings = index === servingsLineIndex && role.role === "extraText";
    classifiedLines.push({ ...line, ...(isServings ? { role: "servings" } : role) });
  }
  return classifiedLines;
}

function updateState(state: ParserState, { role }: LineRole, text: string): void {
  if (role === "name") state.hasName = true;
  if (role === "heading") state.heading = text;
  if (role === "item" && state.section === "introduction") state.section = "ingredients";
  if (role === "step" && !state.laterSections.includes("steps")) state.section = "steps";
}

function classifyLine(
  line: SourceLine,
  state: ParserState,
  previousLine?: ClassifiedLine,
): LineRole {
  const { section, heading } = state;
  const { text, sourceText } = line;
  if (section === "notes" || isMetadata(text)) return { role: "extraText" };

  // The title "Dal tadka" would otherwise match a group heading.
  const canBeName = section === "introduction" && !state.hasName && !/^for |:$/i.test(text);
  if (!canBeName && (isGroupHeading(text) || /^#+ /.test(sourceText))) return { role: "heading" };
  if (section === "introduction" && isProse(text)) return { role: "extraText" };
  if (section !== "introduction" && isStep(line, state, previousLine)) return { role: "step" };

  const item = parseItem(text);
  if (section === "ingredients" || isUnlistedItem(item, state))
    return { role: "item", item, heading };
  if (section === "steps") return { role: "step" };
  return { role: canBeName ? "name" : "extraText" };
}

function isStep(
  { text, sourceText }: SourceLine,
  state: ParserState,
  previousLine?: ClassifiedLine,
): boolean {
  if (!state.hasStepsHeading && isNameFirstItem(text)) return false;
  if (state.section === "steps") return !startsWithNumber(text);
  if (state.laterSections.includes("steps")) return startsWithInstruction(text) && isProse(text);
  const startsNumberedList =
    previousLine?.role === "item" && /^(?:1[.)] |step 1\b)/i.test(sourceText);
  return startsNumberedList || startsWithInstruction(text) || isProse(text);
}

/** Detects "Cumin - 1 tsp", but not "Add 1 tsp cumin" or "Oil in a pan, then 1 tsp cumin". */
function isNameFirstItem(text: string): boolean {
  const [prefix] = /^\P{N}{1,40}(?=\p{N})/u.exec(text) ?? [];
  if (!prefix) return false;
  const { name, note } = parseItemName(prefix);
  const hasClause = /^[^(]*\w/.test(note);
  return !hasClause && isKnownName(name) && isKnownName(parseItem(text).name);
}

/** Detects an ingredient line that is not under an ingredients heading. */
function isUnlistedItem(
  { name, note, measures: [measure] }: ParsedItem,
  state: ParserState,
): boolean {
  const isListNext =
    state.section === "introduction" && !state.laterSections.includes("ingredients");
  if (isKnownName(name)) return !!measure || (isListNext && (state.hasName || /taste/i.test(note)));
  return !!measure && measure.unit !== "piece" && (isListNext || note === "");
}
