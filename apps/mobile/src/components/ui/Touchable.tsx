import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { haptics } from "@/lib/haptics";
import { layout } from "@/theme";
import { spaceKeyProps } from "./spaceKey";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything tappable: 44 points or more, a slight scale and a haptic. A button unless given a `role`. */
export function Touchable({ label, role = "button", onPress, disabled, style, ...rest }: TouchableProps): ReactNode {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;
  const press = (): void => {
    haptics.tap();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...(role !== "button" && !disabled && spaceKeyProps(press))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.target, minWidth: layout.target },
  dimmed: { opacity: 0.8 },
  scaled: { opacity: 0.9, transform: [{ scale: 0.98 }] },
});
