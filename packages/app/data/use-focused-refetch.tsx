import { hashKey, type QueryKey, useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect, useRef } from "react";

/**
 * Returns the `enabled` option with which a query refetches only while the calling screen is
 * focused, and catches up when it is shown again. `useIsFocused` would re-render a screen as it is
 * covered, and `subscribed: false` would let its data, and with it its state, be garbage collected.
 */
export function useFocusedRefetch(queryKey: QueryKey) {
  const navigation = useNavigation();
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
