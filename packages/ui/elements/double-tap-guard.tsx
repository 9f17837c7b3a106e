import { createContext, type PropsWithChildren, use, useEffect, useState } from "react";
import { Pressable, type PressableProps, View } from "react-native";

const GUARD_DURATION_MS = 450;
const GUARD_SIZE = 56;

interface Position {
  left: number;
  top: number;
}

const SetPositionContext = createContext<((position: Position) => void) | null>(null);

/**
 * Briefly covers the point of each `GuardedPressable` press. Otherwise the second tap of a double
 * tap reaches whichever control the first tap put there, such as Save beneath a closed sheet.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    if (!position) return;
    const timeout = setTimeout(() => setPosition(null), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [position]);

  return (
    <SetPositionContext value={setPosition}>
      {children}
      {position && (
        <View
          collapsable={false}
          style={{ ...position, position: "absolute", width: GUARD_SIZE, height: GUARD_SIZE }}
        />
      )}
    </SetPositionContext>
  );
}

export interface GuardedPressableProps extends PressableProps {
  /** Accepts taps in quick succession, for a control that stays where it is. */
  isRepeatable?: boolean;
}

/** A `Pressable` whose press can replace it, by navigating, closing an overlay or moving its row. */
export function GuardedPressable({ isRepeatable, onPress, ...props }: GuardedPressableProps) {
  const setPosition = use(SetPositionContext);
  return (
    <Pressable
      {...props}
      onPress={(event) => {
        // A press by keyboard or screen reader has no coordinates.
        const { pageX, pageY } = event.nativeEvent;
        if (!isRepeatable && pageX && pageY) {
          setPosition?.({ left: pageX - GUARD_SIZE / 2, top: pageY - GUARD_SIZE / 2 });
        }
        onPress?.(event);
      }}
    />
  );
}
