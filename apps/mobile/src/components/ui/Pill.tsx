import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme, type Tone } from "@/theme";
import { Text } from "./Text";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A coloured dot in place of an icon, for a live state. */
  dot?: boolean;
}

/** A status in a word or two, on its tone's tint. Put it in an `Inline` to keep it from stretching. */
export function Pill({ label, tone = "neutral", icon: Icon, dot }: PillProps): ReactNode {
  const { tint, onTint } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {dot && <View style={[styles.dot, { backgroundColor: onTint }]} />}
      {Icon && <Icon size={13} strokeWidth={2.5} color={onTint} />}
      <Text variant="tag" style={{ color: onTint }}>
        {label}
      </Text>
    </View>
  );
}

/** A count of what waits, or nothing at zero. It is not spoken: put the count in its control's label. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { ink, onInk } = useTheme().tones.accent;
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: ink }]}>
      <Text variant="micro" numberOfLines={1} style={{ color: onInk }}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.card,
  },
  dot: { width: 6, height: 6, marginRight: 2, borderRadius: radius.pill },
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
