import { blendFormSchema } from "@dabba/domain/forms/blend-form";
import { useForm } from "react-hook-form";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

/**
 * Metro evaluates a module when one of its exports is first read. These read what launch does not
 * need, but the first form or sheet does.
 */
export const MODULE_LOADERS = [
  () => blendFormSchema,
  () => useForm,
  () => [GestureDetector, usePanGesture],
  () => [KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView],
];
