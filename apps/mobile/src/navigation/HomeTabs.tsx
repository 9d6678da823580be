import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute, useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useMe } from "@/hooks/device";
import { useNotificationTaps } from "@/hooks/messages";
import { useIsWide } from "@/theme";
import { menuOf } from "./menu";
import { MenuBar, type TabName } from "./MenuBar";
import { MoreScreen } from "./MoreScreen";
import { frameFirst } from "./screenLayout";

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

const menuBar = ({ state, navigation }: BottomTabBarProps): ReactNode => (
  <MenuBar
    names={state.routeNames as TabName[]}
    selected={state.routes[state.index]?.name}
    onSelect={(name) => navigation.navigate(name)}
  />
);

/** The role's tabs. A side bar has room for every section, so it needs no More. */
export function HomeTabs(): ReactNode {
  const { role } = useMe();
  const wide = useIsWide();
  const { tabs, more } = menuOf(role);
  // When a tablet is turned or a window narrowed, the section on screen keeps its tab until it is left.
  const kept = useNavigationState(({ routes: [home] }) =>
    home && !wide ? more.find(({ name }) => name === getFocusedRouteNameFromRoute(home))?.name : undefined,
  );
  useNotificationTaps();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: wide ? "left" : "bottom" }}
      screenLayout={frameFirst}
      tabBar={menuBar}
    >
      {[...tabs, ...more.filter(({ name }) => wide || name === kept)].map(({ name, screen }) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
      {!wide && <Tabs.Screen name="More" component={MoreScreen} />}
    </Tabs.Navigator>
  );
}
