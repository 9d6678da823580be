import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { makeStyles, typeScale, useTheme, type TextVariant, type Tone } from "@/theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  muted?: boolean;
  centered?: boolean;
}

/** All text: a `variant` of the type scale, in the text colour, `muted`, or a `tone`. */
export function Text({ variant = "body", tone, muted, centered, style, ...rest }: TextProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "micro" ? 1.2 : 2}
      {...rest}
      style={[
        typeScale[variant],
        muted ? styles.muted : styles.plain,
        tone && { color: tones[tone].ink },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plain: { color: colors.text, flexShrink: 1, maxWidth: "100%" },
  muted: { color: colors.muted, flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
}));
