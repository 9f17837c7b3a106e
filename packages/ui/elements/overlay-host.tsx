import { PortalHost } from "@rn-primitives/portal";
import { createContext, type PropsWithChildren, use, useId } from "react";

const HostNameContext = createContext<string | undefined>(undefined);

/**
 * Draws the sheets and dialogs of its descendants above them. Each stack screen has its own host,
 * because iOS presents a modal screen above any host at the root.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const hostName = useId();
  return (
    <HostNameContext value={hostName}>
      {children}
      <PortalHost name={hostName} />
    </HostNameContext>
  );
}

export function useOverlayHostName(): string | undefined {
  return use(HostNameContext);
}
