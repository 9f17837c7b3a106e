import { PortalHost } from "@rn-primitives/portal";
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
} from "react";
import { View } from "react-native";

interface LayerHandle {
  hostName: string;
  setOverlayCount: Dispatch<SetStateAction<number>>;
}

const LAYER_CONTEXTS = {
  sheet: createContext<LayerHandle | null>(null),
  dialog: createContext<LayerHandle | null>(null),
};

type LayerName = keyof typeof LAYER_CONTEXTS;

/**
 * Draws the sheets of its descendants above them, and their dialogs above those. Each stack screen
 * has its own host, because iOS presents a modal screen above any host at the root.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  return (
    <OverlayLayer name="dialog">
      <OverlayLayer name="sheet">{children}</OverlayLayer>
    </OverlayLayer>
  );
}

function OverlayLayer({ name, children }: PropsWithChildren<{ name: LayerName }>) {
  const LayerContext = LAYER_CONTEXTS[name];
  const hostName = useId();
  const [overlayCount, setOverlayCount] = useState(0);
  const handle = useMemo(() => ({ hostName, setOverlayCount }), [hostName]);
  return (
    <LayerContext value={handle}>
      {/* TalkBack ignores an overlay's `aria-modal`, so the covered content is hidden explicitly. */}
      <View
        collapsable={false}
        importantForAccessibility={overlayCount > 0 ? "no-hide-descendants" : "auto"}
        className="flex-1"
      >
        {children}
      </View>
      <PortalHost name={hostName} />
    </LayerContext>
  );
}

/** Registers the calling overlay with its layer, and returns the name of that layer's portal host. */
export function useOverlayLayer(name: LayerName): string | undefined {
  const handle = use(LAYER_CONTEXTS[name]);
  useEffect(() => {
    handle?.setOverlayCount((count) => count + 1);
    return () => handle?.setOverlayCount((count) => count - 1);
  }, [handle]);
  return handle?.hostName;
}
