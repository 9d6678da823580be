import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { haptics } from "@/lib/haptics";
import { layout } from "@/theme";
import { PressArea, type PressAreaProps } from "./PressArea";

interface TouchableProps extends PressAreaProps {
  /** What a screen reader says. */
  label: string;
}

/** The base of everything tappable: 44 points or more, a slight scale and a haptic. A button unless given a `role`. */
export function Touchable({ label, role = "button", onPress, style, ...rest }: TouchableProps): ReactNode {
  const press = (): void => {
    haptics.tap();
    onPress();
  };
  return <PressArea {...rest} role={role} aria-label={label} onPress={press} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({ target: { minHeight: layout.target, minWidth: layout.target } });
