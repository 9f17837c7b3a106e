import { useDatabase } from "@dabba/app/provider/database";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/**
 * Returns a getter for an id that stays the same until the screen is focused again. As the id of a
 * new record, it makes every tap before the navigation that follows refer to that one record.
 */
export function useIdempotencyKey(): () => string {
  const database = useDatabase();
  const keyRef = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      keyRef.current = null;
    }, []),
  );

  return () => {
    keyRef.current ??= database.createId();
    return keyRef.current;
  };
}
