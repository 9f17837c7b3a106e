import type { ClassifiedLine } from "./classify-lines";
import { startsWithNumber } from "./line-patterns";
import { parseItem } from "./parse-item";
import { joinLines } from "./source-lines";

/**
 * Joins an amount that has a line to itself, as in a copied table, to the item below. After an item
 * that has no amount, it may belong to either, so all three stay separate and are flagged.
 */
export function joinLeadingAmounts(lines: ClassifiedLine[]): ClassifiedLine[] {
  const joinedLines: ClassifiedLine[] = [];
  for (const line of lines) {
    const previousLine = joinedLines.at(-1);
    const canJoin = lacksAmount(line) && !lacksAmount(joinedLines.at(-2));
    if (line.role === "item" && canJoin && previousLine && isBareAmount(previousLine)) {
      const joinedLine = joinLines(previousLine, line);
      joinedLines.splice(-1, 1, { ...line, ...joinedLine, item: parseItem(joinedLine.text) });
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

function lacksAmount(line?: ClassifiedLine): boolean {
  return line?.role === "item" && line.item.measures.length === 0;
}

function isBareAmount(line: ClassifiedLine): boolean {
  if (line.role === "item") return line.item.name === "" && startsWithNumber(line.text);
  return line.role === "extraText" && /^\d[\d -]*$/.test(line.text);
}
