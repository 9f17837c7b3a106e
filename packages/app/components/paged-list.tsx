import { useRef } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { ScrollToTop } from "./scroll-to-top";

/** In screens: the visible one, and two on either side. */
const WINDOW_SIZE = 5;

interface PagedListProps<Row> extends FlatListProps<Row> {
  /** The rows that fill the screen. Later ones mount after the first paint. */
  initialNumToRender: number;
  onEndReached: () => void;
  bottomPadding?: number;
}

/** A virtualized list of cards. `onEndReached` is called a screen before its end. */
export function PagedList<Row>({ bottomPadding = 16, ...props }: PagedListProps<Row>) {
  const listRef = useRef<FlatList<Row>>(null);
  return (
    <>
      <ScrollToTop scrollRef={listRef} />
      <FlatList
        ref={listRef}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: bottomPadding }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={WINDOW_SIZE}
        onEndReachedThreshold={1}
        {...props}
      />
    </>
  );
}
