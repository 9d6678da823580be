import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius, space, useIsWide, useTextLength, useTheme } from "@/theme";
import { CountBadge } from "./Pill";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Tab<Name> {
  name: Name;
  title: string;
  icon: LucideIcon;
  /** How many things wait there. */
  waiting: number;
}

interface TabBarProps<Name> {
  tabs: Tab<Name>[];
  selected: string | undefined;
  onSelect: (name: Name) => void;
  /** Sits above the bar, or at the side bar's foot. */
  accessory?: ReactNode;
}

/** A floating bar, or a side bar from 900 wide. */
export function TabBar<Name extends string>({ tabs, selected, onSelect, accessory }: TabBarProps<Name>): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const sideWidth = useTextLength(248);

  const buttons = tabs.map(({ name, title, icon: Icon, waiting }) => {
    const focused = name === selected;
    const color = focused ? tones.primary.onTint : colors.muted;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={focused}
        label={waiting > 0 ? t("kit.tabWithCount", { label: title, waiting }) : title}
        onPress={() => onSelect(name)}
        style={wide ? [styles.sideTab, focused && styles.active] : styles.tab}
      >
        <View style={!wide && [styles.iconPill, focused && styles.active]}>
          <Icon color={color} size={22} strokeWidth={focused ? 2.25 : 1.75} />
        </View>
        <Text variant={wide ? "label" : "micro"} numberOfLines={1} style={[wide && styles.fill, { color }]}>
          {title}
        </Text>
        <View style={!wide && styles.badge}>
          <CountBadge count={waiting} />
        </View>
      </Touchable>
    );
  });

  if (wide) {
    return (
      <View
        role="navigation"
        style={[
          styles.side,
          {
            width: sideWidth,
            paddingTop: insets.top + space.xxxl,
            paddingBottom: insets.bottom + space.lg,
            marginLeft: insets.left,
          },
        ]}
      >
        <Text variant="heading" tone="primary" style={styles.brand}>
          {t("common.appName")}
        </Text>
        <ScrollView>
          <View role="tablist" style={styles.sideTabs}>
            {buttons}
          </View>
        </ScrollView>
        {accessory}
      </View>
    );
  }
  return (
    <View
      role="navigation"
      style={[
        styles.dock,
        {
          paddingBottom: Math.max(insets.bottom, space.sm),
          paddingLeft: insets.left + space.sm,
          paddingRight: insets.right + space.sm,
        },
      ]}
    >
      {accessory}
      <View role="tablist" style={styles.bar}>
        {buttons}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, shadows }) => ({
  fill: { flex: 1 },
  dock: { gap: space.sm, paddingTop: space.xs, backgroundColor: colors.ground },
  bar: {
    flexDirection: "row",
    padding: space.xs,
    borderRadius: radius.hero - space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: space.xs, borderRadius: radius.card },
  // Clips, or Android can draw a background that is added later with square corners.
  iconPill: {
    width: 52,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    overflow: "hidden",
  },
  active: { backgroundColor: tones.primary.tint },
  badge: { position: "absolute", top: 0, left: "50%", marginLeft: space.xs },
  side: {
    maxWidth: "34%",
    gap: space.xl,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  brand: { flexShrink: 0, paddingHorizontal: space.xl },
  sideTabs: { padding: space.xs },
  sideTab: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
  },
}));
