import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children in a column, a `gap` apart. */
export function Stack({ gap = "md", style, ...rest }: StackProps): ReactNode {
  return <View {...rest} style={[{ gap: space[gap] }, style]} />;
}

/** Children in a line that wraps when it must; `spread` pushes them to both ends. */
export function Inline({ gap = "sm", spread, style, ...rest }: StackProps & { spread?: boolean }): ReactNode {
  return <View {...rest} style={[styles.line, spread && styles.spread, { gap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  spread: { justifyContent: "space-between" },
});
