import { ThemeScope, useThemeColors, useThemeScheme } from "@dabba/ui/theme/theme-scope";
import { type PropsWithChildren, useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { useWindowDimensions } from "react-native";
import type { DevServices } from "./dev-services";
import { DeveloperPanel } from "./developer-panel";
import { PANEL_SHORTCUT_KEY } from "./options";

const PANEL_HASH = "#developer";
const MIN_SIDE_BY_SIDE_WIDTH = 700;

/** The body is the phone column, so it also contains the sheets and dialogs portalled into it. */
const SIDE_BY_SIDE_CSS = `
  html { --margin: max(0px, 50vw - 450px); }
  body { width: 390px; margin-left: var(--margin); contain: strict; }
  body, body ~ div > aside { outline: 1px solid #8884; }
  body ~ div > aside { inset: 0 var(--margin) 0 calc(var(--margin) + 391px); }
`;

const PANEL_ONLY_CSS = `
  body { opacity: 0; }
  body ~ div > aside { inset: 0; }
`;

/** Shows the panel beside the app in a wide window, and on request in place of it in a narrow one. */
export function BrowserFrame({ services, children }: PropsWithChildren<{ services: DevServices }>) {
  const scheme = useThemeScheme();
  const { muted } = useThemeColors();
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const { isOpen, closePanel } = usePanelVisibility();
  const container = usePanelContainer();

  const panel = (
    <aside aria-label="Developer panel" style={{ position: "fixed", display: "flex" }}>
      <style>{`html { background: ${muted}; } ${isWide ? SIDE_BY_SIDE_CSS : PANEL_ONLY_CSS}`}</style>
      <ThemeScope scheme={scheme} className="flex-1">
        <DeveloperPanel services={services} onClose={isWide ? undefined : closePanel} />
      </ThemeScope>
    </aside>
  );

  return (
    <>
      {children}
      {(isWide || isOpen) && createPortal(panel, container)}
    </>
  );
}

/** The container is outside the body, all of which an open sheet or dialog disables. */
function usePanelContainer(): HTMLElement {
  const [container] = useState(() => document.createElement("div"));

  useEffect(() => {
    container.dataset.testid = "developer-panel-container";
    // An open sheet closes on any pointerdown that reaches the document.
    container.onpointerdown = (event) => event.stopPropagation();
    document.documentElement.append(container);
    return () => container.remove();
  }, [container]);

  return container;
}

function usePanelVisibility() {
  const [isOpen, setIsOpen] = useState(location.hash === PANEL_HASH);

  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent) {
      if (key === PANEL_SHORTCUT_KEY) setIsOpen((wasOpen) => !wasOpen);
    }
    function handleNavigate(event: NavigateEvent) {
      if (!event.hashChange || !event.destination.url.endsWith(PANEL_HASH)) return;
      // Cancelling keeps the entry out of the router's history.
      event.preventDefault();
      setIsOpen(true);
    }

    const controller = new AbortController();
    const { signal } = controller;
    // A focused text input stops keydown from bubbling.
    window.addEventListener("keydown", handleKeyDown, { signal, capture: true });
    navigation.addEventListener("navigate", handleNavigate, { signal });
    return () => controller.abort();
  }, []);

  return { isOpen, closePanel: () => setIsOpen(false) };
}
