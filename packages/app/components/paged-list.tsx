import { useRef } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { ScrollToTop } from "./scroll-to-top";
import { useChangeEffect } from "./use-change-effect";

/** In screens: the visible one, and two on either side. */
const WINDOW_SIZE = 5;

interface PagedListProps<Row> extends FlatListProps<Row> {
  /** The rows that fill the screen. Later ones mount after the first paint. */
  initialNumToRender: number;
  onEndReached: () => void;
  /** Identifies the search and filter. When it changes, the list returns to its top. */
  filterKey: string;
  bottomPadding?: number;
}

/** A virtualized list of cards. `onEndReached` is called a screen before its end. */
export function PagedList<Row>({ filterKey, bottomPadding = 16, ...props }: PagedListProps<Row>) {
  const listRef = useRef<FlatList<Row>>(null);
  useChangeEffect(filterKey, () => listRef.current?.scrollToOffset({ offset: 0, animated: false }));

  return (
    <>
      <ScrollToTop scrollRef={listRef} />
      <FlatList
        ref={listRef}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: bottomPadding }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Android's default can leave rows missing, and `windowSize` already bounds their number.
        removeClippedSubviews={false}
        windowSize={WINDOW_SIZE}
        onEndReachedThreshold={1}
        {...props}
      />
    </>
  );
}
