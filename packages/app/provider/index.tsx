import type { Services } from "@dabba/app/services/services";
import { DoubleTapGuard } from "@dabba/ui/elements/double-tap-guard";
import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { BillingProvider } from "./billing";
import { DatabasePrefetch, DatabaseProvider } from "./database";
import { FeedbackQueueProvider } from "./feedback-queue";
import { FontProvider } from "./fonts";
import { QueryProvider } from "./query";
import { ServicesContext } from "./services";
import { ThemeProvider } from "./theme";
import { ToastHost } from "./toasts";
import { TodayProvider } from "./today";

export function AppProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryProvider>
              <DatabasePrefetch />
              <FontProvider>
                <DatabaseProvider>
                  <ThemeProvider>
                    <BillingProvider>
                      <FeedbackQueueProvider>
                        <TodayProvider>
                          <DoubleTapGuard>{children}</DoubleTapGuard>
                        </TodayProvider>
                      </FeedbackQueueProvider>
                    </BillingProvider>
                    <ToastHost />
                  </ThemeProvider>
                </DatabaseProvider>
              </FontProvider>
            </QueryProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
