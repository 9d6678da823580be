import { SIGNATURE_BOX } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme";

export const SIGNATURE_ASPECT = SIGNATURE_BOX.width / SIGNATURE_BOX.height;

/** Draws an SVG path in `SIGNATURE_BOX` over the whole of its parent. */
export function SignatureInk({ path }: { path: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
      style={StyleSheet.absoluteFill}
    >
      <Path d={path} fill="none" stroke={colors.text} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
