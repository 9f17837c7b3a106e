import { router } from "expo-router";

/** Closes the current screen. One opened by a link has no history, so it goes to Blend List. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
