import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { KitProvider } from "@/components/ui";
import { Root } from "@/navigation/Root";
import { restoreSession } from "@/stores/session";
import { fontFiles } from "@/theme";

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // The database opens while the fonts load.
  useEffect(() => void restoreSession(), []);
  // If the fonts fail, the system's typeface still lets a rep work.
  if (!fontsLoaded && !fontError) return null;
  return (
    <KitProvider>
      <StatusBar style="auto" />
      <Root />
    </KitProvider>
  );
}
