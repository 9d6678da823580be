import { useWindowDimensions } from "react-native";

/** A font size or line height. Phones apply the user's text size to these themselves. */
export const textLength = (points: number): number => points;

/** A width or height that grows with the user's text size, for a box that must hold text. */
export function useTextLength(points: number): number {
  return points * useWindowDimensions().fontScale;
}
