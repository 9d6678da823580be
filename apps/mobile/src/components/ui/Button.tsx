import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, useTheme, type Tone } from "@/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A button that a component draws for its owner. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface ButtonProps extends Action {
  variant?: "solid" | "soft" | "plain";
  tone?: Tone;
  /** 56 high, for a screen's main action. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone is ambiguous. It must contain the label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A pill button that fills its column. It turns white inside a hero card, and ignores presses while `busy`. */
export function Button({
  label,
  icon: Icon,
  variant = "solid",
  tone = "primary",
  large,
  busy,
  disabled,
  spokenLabel,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { colors, tones, shadows } = useTheme();
  const { ink, onInk, tint, onTint } = tones[tone];
  const [fill, enabledColor] = { solid: [ink, onInk], soft: [tint, onTint], plain: [undefined, ink] }[variant];
  const color = disabled ? colors.muted : enabledColor;
  const glows = variant === "solid" && tone === "primary" && !disabled;
  return (
    <Touchable
      {...rest}
      label={spokenLabel ?? label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.pill,
        large && styles.large,
        { backgroundColor: disabled && fill ? colors.well : fill },
        glows && { boxShadow: shadows.glow },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={large ? 20 : 18} strokeWidth={2.25} color={color} />
      )}
      <Text variant={large ? "subtitle" : "label"} centered style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  large: { minHeight: 56 },
});
