import { hashKey, type QueryKey, useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { createContext, type PropsWithChildren, use, useEffect, useRef } from "react";

interface FocusSource {
  isFocused(): boolean;
  addListener(event: "focus" | "blur", listener: () => void): () => void;
}

const GroupNavigationContext = createContext<FocusSource | null>(null);

/** Makes the screens of a nested navigator refetch together, so a hidden one is fresh when selected. */
export function RefetchGroup({ children }: PropsWithChildren) {
  return <GroupNavigationContext value={useNavigation()}>{children}</GroupNavigationContext>;
}

/**
 * Returns the `enabled` option with which a query refetches only while the calling screen is
 * focused, and on regaining focus if it was invalidated. `useIsFocused` would re-render a screen as
 * it is covered, and `subscribed: false` would let its data, and its state, be garbage collected.
 */
export function useFocusedRefetch(queryKey: QueryKey) {
  const screenNavigation = useNavigation<FocusSource>();
  const navigation = use(GroupNavigationContext) ?? screenNavigation;
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  const isFocusedRef = useRef(true);

  useEffect(() => {
    isFocusedRef.current = navigation.isFocused();
    const removeBlurListener = navigation.addListener("blur", () => {
      isFocusedRef.current = false;
    });
    const removeFocusListener = navigation.addListener("focus", () => {
      isFocusedRef.current = true;
      void queryClient.refetchQueries(
        { predicate: (query) => query.queryHash === queryHash && query.state.isInvalidated },
        { cancelRefetch: false },
      );
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation, queryClient, queryHash]);

  // A screen that mounts in the background still makes its first read.
  return (query: { state: { data: unknown } }) =>
    isFocusedRef.current || query.state.data === undefined;
}
