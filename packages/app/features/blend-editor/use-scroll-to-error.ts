import { useEffect, useRef } from "react";
import { useFormState } from "react-hook-form";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useAnimatedRef } from "react-native-reanimated";
import type { BlendForm } from "./blend-form";

/** Each field that can be invalid with the section that shows it, from the top of the screen. */
const FIELD_SECTIONS = [
  { field: "name", section: "details" },
  { field: "saltPercent", section: "details" },
  { field: "spices", section: "spices" },
  { field: "ingredients", section: "ingredients" },
  { field: "steps", section: "steps" },
] as const;

type SectionName = (typeof FIELD_SECTIONS)[number]["section"];

export type ScrollRef = ReturnType<typeof useScrollToError>["scrollRef"];

/** Scrolls to the first section with an error after each submit. */
export function useScrollToError(form: BlendForm) {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const offsetsRef = useRef<Partial<Record<SectionName, number>>>({});
  const { submitCount } = useFormState({ control: form.control });

  useEffect(() => {
    if (submitCount === 0) return;
    const section = FIELD_SECTIONS.find(({ field }) => form.getFieldState(field).invalid)?.section;
    if (section) scrollRef.current?.scrollTo({ y: offsetsRef.current[section] });
  }, [submitCount, form, scrollRef]);

  function createLayoutHandler(section: SectionName) {
    return ({ nativeEvent }: LayoutChangeEvent) => {
      offsetsRef.current[section] = nativeEvent.layout.y;
    };
  }

  return { scrollRef, createLayoutHandler };
}
