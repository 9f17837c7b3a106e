import "./global.css";
import { AppProvider } from "@dabba/app/provider";
import type { Services } from "@dabba/app/services/services";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, Fragment, type PropsWithChildren } from "react";

const routeContext = require.context("./app");

/** Starts the app on `services`. `Frame` renders inside the providers and around the screens. */
export function registerApp(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppProvider services={services}>
      <Frame>
        <ExpoRoot context={routeContext} />
      </Frame>
    </AppProvider>
  ));
}
