import { PagedList } from "@dabba/app/components/paged-list";
import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { formatMonth } from "@dabba/domain/dates/format-date";
import { groupBy } from "@dabba/domain/group-by";
import { Text } from "@dabba/ui/elements/text";
import { memo, useMemo } from "react";
import { LogCard } from "./log-card";

const ROWS_PER_SCREEN = 7;

/** A string is a month heading. */
type Row = LogDetail | string;

function buildRows(logs: LogDetail[]): Row[] {
  const logsByMonth = groupBy(logs, (log) => formatMonth(log.cookedAt));
  return Array.from(logsByMonth).flatMap(([month, monthLogs]) => [month, ...monthLogs]);
}

function renderRow({ item: row }: { item: Row }) {
  if (typeof row !== "string") return <LogCard log={row} />;
  return (
    <Text role="heading" variant="overline" className="px-5 pt-2 pb-3">
      {row}
    </Text>
  );
}

interface LogListProps {
  logs: LogDetail[];
  filterKey: string;
  onEndReached: () => void;
}

export const LogList = memo(function LogList({ logs, ...listProps }: LogListProps) {
  const rows = useMemo(() => buildRows(logs), [logs]);
  return (
    <PagedList<Row>
      initialNumToRender={ROWS_PER_SCREEN}
      {...listProps}
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      renderItem={renderRow}
    />
  );
});
