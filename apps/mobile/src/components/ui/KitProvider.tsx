import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { i18n } from "@/i18n";
import { ThemeContext, useSystemTheme } from "@/theme";
import { ErrorBoundary } from "./ErrorBoundary";
import { OverlayHost } from "./OverlayHost";

/** All that the kit needs around it, in the app and in tests. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={useSystemTheme()}>
            <ErrorBoundary>{children}</ErrorBoundary>
            <OverlayHost />
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
