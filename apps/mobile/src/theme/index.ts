export { makeStyles, ThemeContext, useIsWide, useSystemTheme, useTheme } from "./context";
export { layout, motion, radius, space } from "./metrics";
export { useNavigationTheme } from "./navigationTheme";
export { useTextLength } from "./textLength";
export { heroBackdrop, heroTheme, type Theme, type Tone } from "./themes";
export { fontFiles, inputText, typeScale, type TextVariant } from "./typography";
