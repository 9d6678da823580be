import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme, type Tone } from "@/theme";
import { Text } from "./Text";

interface IconTileProps {
  /** An icon, or a character or two: a stop's number, initials. */
  icon: LucideIcon | string;
  tone?: Tone;
  /** The large circle of an empty state or a dialog. */
  round?: boolean;
}

/** A decorative icon on its tone's tint. */
export function IconTile({ icon: Icon, tone = "primary", round }: IconTileProps): ReactNode {
  const { tint, onTint } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.tile, round && styles.round, { backgroundColor: tint }]}>
      {typeof Icon === "string" ? (
        <Text variant="subtitle" style={{ color: onTint }}>
          {Icon}
        </Text>
      ) : (
        <Icon size={round ? 30 : 21} color={onTint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    alignItems: "center",
    justifyContent: "center",
  },
  round: { minWidth: 72, minHeight: 72, borderRadius: radius.pill },
});
