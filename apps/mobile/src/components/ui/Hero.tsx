import { LinearGradient } from "expo-linear-gradient";
import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { heroBackdrop, heroTheme, radius, space, ThemeContext, useTextLength, useTheme } from "@/theme";
import { Inline } from "./Stack";
import { Text } from "./Text";

interface HeroProps {
  overline: string;
  title: string;
  subtitle?: string;
  /** At the right of the title: usually a `ProgressRing`. */
  aside?: ReactNode;
  children?: ReactNode;
}

const GLOW = 150;

/** The gradient card that opens a main screen. Kit parts inside it recolour themselves, and a `Card` becomes the frosted panel. */
export function Hero({ overline, title, subtitle, aside, children }: HeroProps): ReactNode {
  const { shadows } = useTheme();
  const glowId = useId();
  const flexBasis = useTextLength(136);
  return (
    <View style={[styles.hero, { boxShadow: shadows.raised }]}>
      <LinearGradient
        aria-hidden
        colors={heroBackdrop.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.backdrop}
      >
        <View style={styles.veil} />
        <Svg width={GLOW * 2} height={GLOW * 2} style={styles.glow}>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0.25} stopColor={heroBackdrop.glow} stopOpacity={heroBackdrop.glowOpacity} />
              <Stop offset={1} stopColor={heroBackdrop.glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={GLOW} cy={GLOW} r={GLOW} fill={`url(#${glowId})`} />
        </Svg>
      </LinearGradient>
      <ThemeContext value={heroTheme}>
        <Inline gap="md">
          <View style={[styles.titles, { flexBasis }]}>
            <Text variant="overline" muted>
              {overline}
            </Text>
            <Text variant="headline" role="heading" aria-level={2}>
              {title}
            </Text>
            {!!subtitle && <Text muted>{subtitle}</Text>}
          </View>
          {aside}
        </Inline>
        {children}
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.xl, gap: space.lg, borderRadius: radius.hero, backgroundColor: heroBackdrop.gradient[1] },
  backdrop: { position: "absolute", inset: 0, borderRadius: radius.hero, overflow: "hidden" },
  veil: { position: "absolute", inset: 0, backgroundColor: heroBackdrop.veil },
  glow: { position: "absolute", top: -GLOW + space.xl, right: -GLOW + space.xxxl },
  titles: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
