import { NoResultsPanel } from "@dabba/app/components/no-results-panel";
import { QueryContent } from "@dabba/app/components/query-content";
import { useEntitlement } from "@dabba/app/data/entitlement/queries";
import { useUsage } from "@dabba/app/data/limits/queries";
import { useCookedBlends, useLogList } from "@dabba/app/data/logs/queries";
import { formatCount } from "@dabba/domain/format-count";
import { FREE_LOG_LIMIT } from "@dabba/domain/limits";
import { Screen } from "@dabba/ui/elements/screen";
import { ScreenTitle } from "@dabba/ui/elements/screen-title";
import { SearchField } from "@dabba/ui/elements/search-field";
import { useState } from "react";
import { View } from "react-native";
import { BlendFilter } from "./blend-filter";
import { LogListEmptyState } from "./empty-state";
import { LogList } from "./log-list";
import { LogListSkeleton } from "./skeleton";

function describeUsage(logCount: number, isPro: boolean): string {
  return isPro || logCount > FREE_LOG_LIMIT
    ? formatCount(logCount, "log")
    : `${logCount} of ${FREE_LOG_LIMIT} free logs used`;
}

export function LogListScreen() {
  const [searchText, setSearchText] = useState("");
  const [selectedBlendId, setSelectedBlendId] = useState<string | null>(null);
  const logCount = useUsage().data?.logCount ?? 0;
  const isPro = useEntitlement().data?.isPro ?? false;
  const { data: blends } = useCookedBlends();
  // The filter lapses when its blend, or that blend's last log, is deleted.
  const blendId = blends?.find((blend) => blend.id === selectedBlendId)?.id ?? null;
  const search = searchText.trim();
  const { query: logsQuery, loadNextPage } = useLogList({ blendId, search });
  const hasLogs = logCount > 0;

  function resetFilters() {
    setSearchText("");
    setSelectedBlendId(null);
  }

  return (
    <Screen>
      <ScreenTitle title="Logs" subtitle={hasLogs ? describeUsage(logCount, isPro) : undefined} />
      {hasLogs && (
        <View className="gap-2 px-4">
          <SearchField
            label="Search notes and spices"
            value={searchText}
            onChangeText={setSearchText}
          />
          {blends && !logsQuery.isPending && (
            <BlendFilter blends={blends} blendId={blendId} onChange={setSelectedBlendId} />
          )}
        </View>
      )}
      <QueryContent query={logsQuery} subject="your logs" skeleton={<LogListSkeleton />}>
        {(logs) => {
          if (logs.length > 0)
            return (
              <LogList logs={logs} filterKey={`${blendId}:${search}`} onEndReached={loadNextPage} />
            );
          return hasLogs ? (
            <NoResultsPanel subject="logs" onReset={resetFilters} />
          ) : (
            <LogListEmptyState />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
