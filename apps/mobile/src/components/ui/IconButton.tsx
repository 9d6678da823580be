import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { makeStyles, radius, useTheme, type Tone } from "@/theme";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: "card" | "solid" | "soft" | "plain";
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** A 44-point rounded square with an icon; its `label` is spoken, not shown. */
export function IconButton({
  icon: Icon,
  variant = "card",
  tone,
  busy,
  disabled,
  ...rest
}: IconButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const { ink, onInk, tint, onTint } = tones[tone ?? "primary"];
  const [backgroundColor, color] = {
    card: [colors.card, tone ? ink : colors.text],
    solid: [ink, onInk],
    soft: [tint, onTint],
    plain: [undefined, tone ? ink : colors.muted],
  }[variant];
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.square, variant === "card" && styles.card, { backgroundColor }, disabled && styles.disabled]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : <Icon size={20} color={color} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  square: { alignItems: "center", justifyContent: "center", borderRadius: radius.tile },
  card: { borderWidth: 1, borderColor: colors.hairline, boxShadow: shadows.card },
  disabled: { opacity: 0.4 },
}));
