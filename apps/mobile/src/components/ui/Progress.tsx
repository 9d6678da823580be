import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { formatPercent } from "@/i18n";
import { heroBackdrop, radius, useTextLength, useTheme, type Tone } from "@/theme";
import { Text } from "./Text";

interface ProgressProps {
  label: string;
  /** From 0 to 1; more is shown as full. */
  ratio: number;
  tone?: Tone;
}

const capped = (ratio: number): number => Math.min(1, Math.max(0, ratio || 0));

const spoken = (label: string, share: number): ViewProps => ({
  accessible: true,
  role: "progressbar",
  "aria-label": label,
  "aria-valuemin": 0,
  "aria-valuemax": 100,
  "aria-valuenow": Math.round(share * 100),
});

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 8, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring around its percentage (or `figure`), over a one-word `caption`. */
export function ProgressRing({
  label,
  ratio,
  tone = "primary",
  figure,
  caption,
}: ProgressProps & { figure?: string; caption?: string }): ReactNode {
  const { name, colors, tones } = useTheme();
  const size = useTextLength(92);
  const share = capped(ratio);
  return (
    <View {...spoken(label, share)} style={[styles.ring, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" style={styles.arc}>
        <Circle {...RING} stroke={colors.hairline} />
        {share > 0 && (
          <Circle
            {...RING}
            stroke={name === "hero" ? heroBackdrop.ring : tones[tone].ink}
            strokeLinecap="round"
            strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text variant="heading">{figure ?? formatPercent(share)}</Text>
      {!!caption && (
        <Text variant="caption" muted style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

/** A thin bar; its `label` is spoken, not shown. */
export function ProgressBar({ label, ratio, tone = "primary" }: ProgressProps): ReactNode {
  const { colors, tones } = useTheme();
  const share = capped(ratio);
  return (
    <View {...spoken(label, share)} style={[styles.bar, { backgroundColor: colors.well }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", width: "100%", height: "100%" },
  caption: { marginTop: -3 },
  bar: { height: 8, borderRadius: radius.pill },
});
