import { diffCookLogs } from "../diff/diff-cook-logs";
import { formatChange } from "../diff/format-change";
import { buildCookLogContent } from "./builders";

type Overrides = Parameters<typeof buildCookLogContent>[0];

/** Builds two logs from overrides, and returns their diff as the user reads it. */
export function formatDiff(previous: Overrides, current: Overrides) {
  const diff = diffCookLogs(buildCookLogContent(previous), buildCookLogContent(current));
  return {
    rows: diff.changes.map((change) => formatChange(change).text),
    details: diff.changes.map((change) => formatChange(change).detail),
    measuredRows: diff.measuredChanges.map((change) => formatChange(change).text),
  };
}
