import type { ReactNode } from "react";
import { Pressable, StyleSheet, type ViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

export interface PressAreaProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
}

/** A view that takes presses, and gives way slightly under the finger. */
export function PressArea({ style, ...rest }: PressAreaProps): ReactNode {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && pressedStyle]} />;
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { opacity: 0.9, transform: [{ scale: 0.98 }] },
});
