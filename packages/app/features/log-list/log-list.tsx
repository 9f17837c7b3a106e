import { PagedList } from "@dabba/app/components/paged-list";
import type { LogListItem } from "@dabba/app/data/logs/list-repository";
import type { useLogList } from "@dabba/app/data/logs/queries";
import { formatMonth } from "@dabba/domain/dates/format-date";
import { groupBy } from "@dabba/domain/group-by";
import { Text } from "@dabba/ui/elements/text";
import { useMemo } from "react";
import { LogCard } from "./log-card";

/** A string is a month heading. */
type Row = LogListItem | string;

function buildRows(logs: LogListItem[]): Row[] {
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
  logs: LogListItem[];
  query: ReturnType<typeof useLogList>;
}

export function LogList({ logs, query }: LogListProps) {
  const rows = useMemo(() => buildRows(logs), [logs]);
  return (
    <PagedList<Row>
      query={query}
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={renderRow}
    />
  );
}
