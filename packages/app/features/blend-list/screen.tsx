import { NoResultsPanel } from "@dabba/app/components/no-results-panel";
import { QueryContent } from "@dabba/app/components/query-content";
import { useBlendList, useBlendTotals } from "@dabba/app/data/blends/queries";
import { formatCount } from "@dabba/domain/format-count";
import { FloatingActionButton } from "@dabba/ui/elements/floating-action-button";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { Screen } from "@dabba/ui/elements/screen";
import { ScreenTitle } from "@dabba/ui/elements/screen-title";
import { SearchField } from "@dabba/ui/elements/search-field";
import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { BlendList } from "./blend-list";
import { BlendListEmptyState } from "./empty-state";
import { BlendListSkeleton } from "./skeleton";
import { TemplateSheet } from "./template-sheet";

/** The number of cards that fit on a screen. */
const MAX_BLEND_COUNT_WITHOUT_SEARCH = 4;

function openNewBlend() {
  router.navigate("/editor");
}

export function BlendListScreen() {
  const [searchText, setSearchText] = useState("");
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
  const { blendCount = 0, logCount = 0, archivedCount = 0 } = useBlendTotals().data ?? {};
  const hasBlends = blendCount > 0;
  const hasSearchField = blendCount > MAX_BLEND_COUNT_WITHOUT_SEARCH;
  const search = hasSearchField ? searchText.trim() : "";
  const { query: blendsQuery, loadNextPage } = useBlendList(search);
  const openTemplates = () => setIsTemplateSheetOpen(true);
  const totalsText = `${formatCount(blendCount, "blend")} · ${formatCount(logCount, "cook")}`;

  return (
    <Screen>
      <ScreenTitle
        title="Blends"
        subtitle={hasBlends ? totalsText : undefined}
        action={
          hasBlends && (
            <IconButton
              icon={BookOpen}
              label="Start from a classic"
              variant="secondary"
              onPress={openTemplates}
            />
          )
        }
      />
      {hasSearchField && (
        <View className="px-4 pb-2">
          <SearchField label="Search blends" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <QueryContent query={blendsQuery} subject="your blends" skeleton={<BlendListSkeleton />}>
        {(blends) => {
          if (blends.length > 0) {
            return (
              <BlendList
                blends={blends}
                onEndReached={loadNextPage}
                archivedCount={archivedCount}
                search={search}
              />
            );
          }
          return hasSearchField ? (
            <NoResultsPanel subject="blends" onReset={() => setSearchText("")} />
          ) : (
            <BlendListEmptyState onCreate={openNewBlend} onOpenTemplates={openTemplates} />
          );
        }}
      </QueryContent>
      {hasBlends && <FloatingActionButton icon={Plus} label="New blend" onPress={openNewBlend} />}
      {isTemplateSheetOpen && <TemplateSheet onClose={() => setIsTemplateSheetOpen(false)} />}
    </Screen>
  );
}
