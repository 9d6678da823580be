import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { Outfit_800ExtraBold } from "@expo-google-fonts/outfit/800ExtraBold";
import { StyleSheet, type TextStyle } from "react-native";
import { textLength } from "./textLength";

export const fontFiles = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
  Outfit_800ExtraBold,
};

const face = (fontFamily: keyof typeof fontFiles, size: number, line: number, letterSpacing = 0): TextStyle => ({
  fontFamily,
  fontSize: textLength(size),
  lineHeight: textLength(line),
  letterSpacing,
});

export const typeScale = StyleSheet.create({
  display: face("Outfit_800ExtraBold", 36, 42, -0.8),
  headline: face("Outfit_700Bold", 28, 34, -0.5),
  heading: face("Outfit_700Bold", 22, 28, -0.3),
  title: face("Outfit_700Bold", 20, 26, -0.2),
  subtitle: face("Outfit_600SemiBold", 17, 22),
  label: face("Outfit_600SemiBold", 15, 20),
  body: face("Outfit_400Regular", 15, 22),
  detail: face("Outfit_400Regular", 13, 18, 0.1),
  caption: face("Outfit_500Medium", 12, 16, 0.1),
  tag: face("Outfit_600SemiBold", 12, 16, 0.2),
  overline: { ...face("Outfit_700Bold", 12, 16, 1.2), textTransform: "uppercase" },
  /** Tab labels and counts, which have no room to grow in a browser. */
  micro: { fontFamily: "Outfit_600SemiBold", fontSize: 11, lineHeight: 14 },
});

/** At 16, below which Safari zooms the page on focus; with no line height, which shifts text in iOS inputs. */
export const inputText: TextStyle = { fontFamily: "Outfit_400Regular", fontSize: textLength(16) };

export type TextVariant = keyof typeof typeScale;
