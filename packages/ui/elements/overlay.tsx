import * as Dialog from "@rn-primitives/dialog";
import { type PropsWithChildren, useId } from "react";
import type { ColorScheme } from "../theme/colors";
import { ThemeScope, useThemeScheme } from "../theme/theme-scope";
import { KeyboardDismisser } from "./keyboard-dismisser";
import { useOverlayLayer } from "./overlay-host";

interface OverlayProps {
  /** Defaults to the scheme of the screen. */
  scheme?: ColorScheme;
  /** Called by Android's back button. */
  onClose: () => void;
}

/** A modal layer that covers its screen while it is mounted. It needs one `OverlayTitle`. */
export function Overlay({ scheme, onClose, children }: PropsWithChildren<OverlayProps>) {
  const screenScheme = useThemeScheme();
  const hostName = useOverlayLayer("sheet");
  // The portal host sets no keys, so an overlay that replaces another would inherit its state.
  const contentKey = useId();
  return (
    <Dialog.Root open onOpenChange={onClose} className="absolute">
      <KeyboardDismisser />
      <Dialog.Portal hostName={hostName}>
        <Dialog.Content
          key={contentKey}
          // By default it claims every touch, and no scroll view scrolls inside a touch responder.
          onStartShouldSetResponder={undefined}
          className="absolute inset-0 overflow-hidden"
        >
          <ThemeScope scheme={scheme ?? screenScheme} className="flex-1">
            {children}
          </ThemeScope>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}

/** Makes its one `Text` child the accessible name of the overlay. */
export function OverlayTitle({ children }: PropsWithChildren) {
  return <Dialog.Title asChild>{children}</Dialog.Title>;
}
