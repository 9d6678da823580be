import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { KitProvider } from "@/components/ui";
import { Root } from "@/navigation/Root";
import { fontFiles } from "@/theme";

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // If the fonts fail, the system's typeface still lets a rep work.
  if (!fontsLoaded && !fontError) return null;
  return (
    <KitProvider>
      <StatusBar style="auto" />
      <Root />
    </KitProvider>
  );
}
