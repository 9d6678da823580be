import type { BottomTabBarProps, BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { makeStyles, radius, space, useIsWide, useTextLength, useTheme } from "@/theme";
import { CountBadge } from "./Pill";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A tab's options: its title, its icon, and a count of what waits there. */
export function tabOptions(title: string, Icon: LucideIcon, count = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: count,
    tabBarIcon: ({ color, size, focused }) => <Icon color={color} size={size} strokeWidth={focused ? 2.25 : 1.75} />,
  };
}

/** The tab navigator's `screenOptions`: they move the bar to the side on a wide window. */
export function useTabScreenOptions(): BottomTabNavigationOptions {
  return { headerShown: false, tabBarPosition: useIsWide() ? "left" : "bottom" };
}

/** `tabBar={(props) => <TabBar {...props} />}`: a floating bar, or a side bar from 900 wide. `accessory` sits above the bar, or at the side bar's foot. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  accessory,
}: BottomTabBarProps & { accessory?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const wide = useIsWide();
  const sideWidth = useTextLength(248);

  const tabs = state.routes.map((route, index) => {
    const { title = "", tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
    const focused = state.index === index;
    const color = focused ? tones.primary.onTint : colors.muted;
    const waiting = Number(tabBarBadge ?? 0);
    const open = (): void => {
      const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={focused}
        label={waiting > 0 ? t("kit.tabWithCount", { label: title, waiting }) : title}
        onPress={open}
        style={wide ? [styles.sideTab, focused && styles.active] : styles.tab}
      >
        <View style={!wide && [styles.iconPill, focused && styles.active]}>
          {tabBarIcon?.({ focused, color, size: 22 })}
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
            {tabs}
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
        {tabs}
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
