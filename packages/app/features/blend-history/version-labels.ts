import type { VersionHistoryItem } from "@dabba/app/data/blend-history/repository";
import { formatChangeSummary } from "@dabba/domain/diff/format-change";

export const OLDEST_VERSION_TEXT = "Where it started";
export const UNCHANGED_TEXT = "Same amounts and steps";

export function summarizeVersion({ diff }: VersionHistoryItem): string {
  if (!diff) return OLDEST_VERSION_TEXT;
  return diff.changes.length === 0 ? UNCHANGED_TEXT : formatChangeSummary(diff.changes);
}
