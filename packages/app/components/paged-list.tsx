import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef } from "react";

interface PagedListProps<Row> extends FlashListProps<Row> {
  query: { hasNextPage: boolean; fetchNextPage: (options: { cancelRefetch: boolean }) => unknown };
  bottomPadding?: number;
}

/** A list of cards that reads the next page of `query` when its end comes near. */
export function PagedList<Row>({ query, bottomPadding = 16, ...props }: PagedListProps<Row>) {
  const { hasNextPage, fetchNextPage } = query;
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ paddingTop: 4, paddingBottom: bottomPadding }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first row is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      {...props}
    />
  );
}
