import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { layout, makeStyles, radius, space, useTheme } from "@/theme";
import type { Pin } from "./pins";

/** Its centre is the pin's place: the caption is balanced by as much room above. */
export function PinFace({ text, tone, caption }: Pick<Pin, "text" | "tone" | "caption">): ReactNode {
  const styles = useStyles();
  const { ink, onInk } = useTheme().tones[tone];
  return (
    <View style={[styles.pin, !!caption && styles.captioned]}>
      <View testID="pin-disc" style={[styles.disc, { backgroundColor: ink }]}>
        <Text variant="tag" allowFontScaling={false} style={{ color: onInk }}>
          {text}
        </Text>
      </View>
      {!!caption && (
        <Text variant="micro" allowFontScaling={false} numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

/** The user's own position. */
export function PositionDot(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const CAPTION_HEIGHT = 18;

const useStyles = makeStyles(({ colors, shadows, tones }) => ({
  pin: { minWidth: layout.target, minHeight: layout.target, alignItems: "center", justifyContent: "center" },
  captioned: { paddingTop: CAPTION_HEIGHT },
  disc: {
    minWidth: 34,
    minHeight: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: shadows.card,
  },
  caption: {
    height: CAPTION_HEIGHT,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  halo: { padding: 6, borderRadius: radius.pill, backgroundColor: tones.accent.tint },
  dot: { width: 14, height: 14, borderRadius: radius.pill, backgroundColor: tones.accent.ink },
}));
