import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { KitProvider, Screen } from "@/components/ui";
import { i18n } from "@/i18n";
import { fontFiles } from "@/theme";

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // If the fonts fail, the system's typeface still lets a rep work.
  if (!fontsLoaded && !fontError) return null;
  return (
    <KitProvider>
      <StatusBar style="auto" />
      <Screen title={i18n.t("common.appName")} />
    </KitProvider>
  );
}
