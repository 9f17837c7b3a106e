import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClasses } from "../utils/merge-classes";
import { Overlay, OverlayTitle } from "./overlay";
import { Text } from "./text";
import { useFocusedInputScroll } from "./use-focused-input-scroll";
import { useSheetMotion } from "./use-sheet-motion";

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: { flexShrink: 1 },
});

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called on a downward drag, a scrim tap and Android's back button. */
  onClose: () => void;
}

/**
 * A bottom sheet as high as its content. It is open while it is mounted.
 *
 * On a phone, `children` render in a portal: they receive new props one commit late and see no
 * context of the screen. Keep the state of a text field in a component inside the sheet.
 */
export function Sheet({ title, subtitle, onClose, children }: PropsWithChildren<SheetProps>) {
  return (
    <Overlay onClose={onClose}>
      <SheetPanel title={title} subtitle={subtitle} onClose={onClose}>
        {children}
      </SheetPanel>
    </Overlay>
  );
}

function SheetPanel({ title, subtitle, onClose, children }: PropsWithChildren<SheetProps>) {
  const { top, bottom } = useSafeAreaInsets();
  const { dragGesture, scrimStyle, panelStyle } = useSheetMotion(onClose);
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={onClose}
          className="flex-1 bg-scrim outline-none"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.container, { paddingTop: top + 12 }]}
      >
        <Animated.View style={[styles.panel, panelStyle]}>
          <View className="shrink rounded-t-3xl bg-background" style={{ paddingBottom: bottom }}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-5 pt-2 pb-2">
                <View className="mb-4 h-[5px] w-[38px] self-center rounded-full bg-input opacity-50" />
                <OverlayTitle>
                  <Text role="heading" variant="section">
                    {title}
                  </Text>
                </OverlayTitle>
                {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

/** A sheet's scrolling content, with `footer` buttons in a row that stays above the keyboard. */
export function SheetBody({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const scrollProps = useFocusedInputScroll();
  return (
    <>
      <ScrollView
        {...scrollProps}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        className="shrink grow-0"
        contentContainerClassName={mergeClasses("gap-3 px-4 pt-1", footer ? "pb-2" : "pb-4")}
      >
        {children}
      </ScrollView>
      {footer && <View className="flex-row flex-wrap gap-3 px-4 pt-2.5 pb-4">{footer}</View>}
    </>
  );
}
