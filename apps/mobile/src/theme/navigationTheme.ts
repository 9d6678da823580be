import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { useMemo } from "react";
import { useTheme } from "./context";

/** Our colours for `NavigationContainer`, so that no other ground shows between screens. */
export function useNavigationTheme(): NavigationTheme {
  const { name, colors, tones } = useTheme();
  return useMemo(
    () => ({
      dark: name === "dark",
      fonts: DefaultTheme.fonts,
      colors: {
        primary: tones.primary.ink,
        background: colors.ground,
        card: colors.card,
        text: colors.text,
        border: colors.hairline,
        notification: tones.danger.ink,
      },
    }),
    [name, colors, tones],
  );
}
