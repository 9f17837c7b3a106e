import { isKnownName } from "./item-name";
import {
  findSectionStart,
  isGroupHeading,
  isMetadata,
  isProse,
  type Section,
  startsWithInstruction,
} from "./line-patterns";
import { stripMarkup } from "./normalize-line";
import { type ParsedItem, parseItem } from "./parse-item";
import { isSalt } from "./read-item";

/** A shorter line was ended by its author, not by wrapping. */
const MIN_WRAPPED_LENGTH = 55;

interface SourceLine {
  sourceText: string;
  /** Without markup. */
  text: string;
}

type LineRole =
  | { role: "item"; item: ParsedItem; heading: string }
  | { role: "name" | "servings" | "heading" | "step" | "extraText" };

export type ClassifiedLine = SourceLine & LineRole;

interface ParserState {
  section: Section;
  /** The latest heading. */
  heading: string;
  hasName: boolean;
  /** The sections whose headings are still to come. The start of any other is inferred. */
  laterSections: Section[];
}

export function splitIntoLines(text: string): SourceLine[] {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.trim())
    .filter((sourceText) => sourceText !== "")
    .map((sourceText) => ({ sourceText, text: stripMarkup(sourceText) }));
}

/** Assigns each line its role in the recipe, and joins the lines of a wrapped step. */
export function classifyLines(lines: SourceLine[], servingsLineIndex: number): ClassifiedLine[] {
  const sectionStarts = lines.map(({ text }) => findSectionStart(text));
  const laterSections = sectionStarts.filter((section) => section !== undefined);
  const state: ParserState = {
    section: "introduction",
    heading: "",
    hasName: false,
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
      previousLine.sourceText += `\n${line.sourceText}`;
      previousLine.text = `${previousLine.text} ${line.text}`.trim();
      continue;
    }

    const role: LineRole = sectionStart ? { role: "heading" } : classifyLine(line.text, state);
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

function classifyLine(text: string, state: ParserState): LineRole {
  const { section, heading, laterSections } = state;
  if (section === "notes" || isMetadata(text)) return { role: "extraText" };
  if (isGroupHeading(text)) return { role: "heading" };

  if (startsWithInstruction(text) && section !== "introduction") return { role: "step" };
  if (isProse(text)) {
    if (section === "introduction") return { role: "extraText" };
    if (section === "steps" || !laterSections.includes("steps")) return { role: "step" };
  }

  const item = parseItem(text);
  if (section === "ingredients" || isUnlistedItem(text, item, state)) {
    return { role: "item", item, heading };
  }
  if (section === "steps") return { role: "step" };
  return { role: state.hasName ? "extraText" : "name" };
}

/** Detects an ingredient line that is not under an ingredients heading. */
function isUnlistedItem(
  text: string,
  { name, measures: [measure] }: ParsedItem,
  state: ParserState,
) {
  const isKnown = isKnownName(name) || isSalt(name);
  if (state.section === "steps") return isKnown && /^\p{N}/u.test(text);
  if (state.laterSections.includes("ingredients")) return isKnown && !!measure;
  return measure
    ? isKnown || measure.unit !== "piece"
    : isKnown && (state.hasName || / to taste/i.test(text));
}

function isContinuation(previousLine: SourceLine, line: SourceLine): boolean {
  const isUnfinished =
    previousLine.text.length >= MIN_WRAPPED_LENGTH && !/[.!?:)]/.test(previousLine.text.slice(-1));
  return (
    isUnfinished &&
    /^[\p{Ll}\d(]/u.test(line.text) &&
    line.sourceText.startsWith(line.text.slice(0, 3))
  );
}
