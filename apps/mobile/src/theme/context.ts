import { createContext, use } from "react";
import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";
import { layout } from "./metrics";
import { darkTheme, lightTheme, type Theme } from "./themes";

export const ThemeContext = createContext(lightTheme);

/** The colours in force: the system's scheme, or the hero's inside a hero card. */
export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that returns themed styles. They are built once per theme, not once per component. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built: Partial<Record<Theme["name"], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (built[theme.name] ??= StyleSheet.create(build(theme)));
  };
}

/** Whether the window is wide enough for the side bar. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wide;
}

/** Light or dark, as the system is set. */
export function useSystemTheme(): Theme {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}
