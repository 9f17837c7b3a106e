import { PagedList } from "@dabba/app/components/paged-list";
import type { BlendListItem } from "@dabba/app/data/blends/list-repository";
import { DisclosureRow } from "@dabba/ui/elements/disclosure-row";
import { FLOATING_ACTION_CLEARANCE } from "@dabba/ui/elements/floating-action-button";
import { useState } from "react";
import { View } from "react-native";
import { BlendCard } from "./blend-card";
import { CookingBanners } from "./cooking-banners";

const ROWS_PER_SCREEN = 5;
const ARCHIVE_HEADING = "archive-heading";

type Row = BlendListItem | typeof ARCHIVE_HEADING;

function buildRows(blends: BlendListItem[], isArchiveExpanded: boolean): Row[] {
  const activeBlends = blends.filter((blend) => !blend.archived);
  const archivedBlends = blends.filter((blend) => blend.archived);
  if (archivedBlends.length === 0) return activeBlends;
  return [...activeBlends, ARCHIVE_HEADING, ...(isArchiveExpanded ? archivedBlends : [])];
}

interface BlendListProps {
  blends: BlendListItem[];
  onEndReached: () => void;
  archivedCount: number;
  /** Search results are one flat list that includes archived blends. */
  search: string;
}

export function BlendList({ blends, onEndReached, archivedCount, search }: BlendListProps) {
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const isSearching = search !== "";
  return (
    <PagedList<Row>
      initialNumToRender={ROWS_PER_SCREEN}
      filterKey={search}
      onEndReached={onEndReached}
      data={isSearching ? blends : buildRows(blends, isArchiveExpanded)}
      bottomPadding={FLOATING_ACTION_CLEARANCE}
      ListHeaderComponent={isSearching ? undefined : CookingBanners}
      keyExtractor={(row) => (row === ARCHIVE_HEADING ? row : row.id)}
      renderItem={({ item: row }) =>
        row === ARCHIVE_HEADING ? (
          <View className="px-5">
            <DisclosureRow
              label="Archived"
              count={archivedCount}
              isExpanded={isArchiveExpanded}
              onChange={setIsArchiveExpanded}
            />
          </View>
        ) : (
          <BlendCard blend={row} />
        )
      }
    />
  );
}
