import { getFocusedRouteNameFromRoute, useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenAccessory } from "@/components/ui";
import { OpenVisitBar } from "@/components/visit/OpenVisitBar";
import { useMe } from "@/hooks/device";
import { useIsWide } from "@/theme";
import { MenuBar } from "./MenuBar";
import { useAppNavigation } from "./routes";
import { MENUS, SECTIONS } from "./sections";

function SideMenu(): ReactNode {
  const navigation = useAppNavigation();
  const { tabs, more } = MENUS[useMe().role];
  const cameFrom = useNavigationState(({ routes }) =>
    routes.map((route) => getFocusedRouteNameFromRoute(route) ?? route.name).findLast((name) => name in SECTIONS),
  );
  return (
    <MenuBar
      names={[...tabs, ...more]}
      selected={cameFrom ?? tabs[0]}
      onSelect={(screen) => navigation.popTo("Home", { screen })}
    />
  );
}

const visitBar = <OpenVisitBar />;

/** A pushed screen covers the tabs. It keeps the way back to the open visit and, on a wide window, the side bar. */
export function PushedFrame({ children }: { children: ReactNode }): ReactNode {
  const wide = useIsWide();
  return (
    <View style={styles.frame}>
      {wide && <SideMenu />}
      <ScreenAccessory value={wide ? null : visitBar}>{children}</ScreenAccessory>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: "row" } });
