import { useSettings } from "@dabba/app/data/settings/queries";
import type { PropsWithChildren } from "react";
import { GuideScreen } from "./screen";

/**
 * Renders the guide instead of `children` until `settings.guideDone` is set. Unlike a redirect, it
 * has no transition and leaves the tabs' route at the bottom of the stack.
 */
export function FirstRunGuard({ children }: PropsWithChildren) {
  return useSettings().data?.guideDone === false ? <GuideScreen isFirstRun /> : children;
}
