import type { ComponentProps, PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClasses } from "../utils/merge-classes";

const FOOTER_PADDING = 12;
/** The footer's height plus space for a field's error, kept clear above the keyboard. */
const FOCUSED_FIELD_OFFSET = 124;

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 48 },
});

/** The root of every screen: the page colour, clear of the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** The scrolling body of a screen without text fields. */
export function ScreenBody(props: ComponentProps<typeof ScrollView>) {
  return <ScrollView contentContainerStyle={styles.content} {...props} />;
}

/** A scrolling body that keeps the focused field above the keyboard and the footer. */
export function ScreenFormBody(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/** Holds a screen's main action above the home bar and the keyboard. */
export function ScreenFooter({ className, children }: PropsWithChildren<{ className?: string }>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className={mergeClasses("gap-3 border-border border-t bg-card px-4", className)}
        style={{ paddingTop: FOOTER_PADDING, paddingBottom: FOOTER_PADDING + bottom }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
