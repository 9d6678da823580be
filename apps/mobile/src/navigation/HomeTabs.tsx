import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute, useNavigationState } from "@react-navigation/native";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabBar, tabOptions, useTabScreenOptions } from "@/components/ui";
import { OpenVisitBar } from "@/components/visit/OpenVisitBar";
import { useMe } from "@/hooks/device";
import { useNotificationTaps } from "@/hooks/messages";
import { useIsWide } from "@/theme";
import { menuOf, useWaitingCounts } from "./menu";
import { MoreScreen } from "./MoreScreen";
import type { SectionName } from "./routes";
import { frameFirst } from "./screenLayout";

const Tabs = createBottomTabNavigator<Record<SectionName | "More", undefined>>();

/** The role's tabs. A side bar has room for every section, so it needs no More. */
export function HomeTabs(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const wide = useIsWide();
  const counts = useWaitingCounts(role);
  const { tabs, more } = menuOf(role);
  // When a tablet is turned or a window narrowed, the section on screen keeps its tab until it is left.
  const kept = useNavigationState(({ routes: [home] }) =>
    home && !wide ? more.find(({ name }) => name === getFocusedRouteNameFromRoute(home))?.name : undefined,
  );
  useNotificationTaps();
  const waitingUnderMore = more.reduce((sum, { name }) => sum + (counts[name] ?? 0), 0);
  return (
    <Tabs.Navigator
      screenOptions={useTabScreenOptions()}
      screenLayout={frameFirst}
      tabBar={(props) => <TabBar {...props} accessory={<OpenVisitBar />} />}
    >
      {[...tabs, ...more.filter(({ name }) => wide || name === kept)].map(({ name, icon, screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={screen}
          options={tabOptions(t(`sections.${name}`), icon, counts[name])}
        />
      ))}
      {!wide && (
        <Tabs.Screen
          name="More"
          component={MoreScreen}
          options={tabOptions(t("sections.More"), LayoutGrid, waitingUnderMore)}
        />
      )}
    </Tabs.Navigator>
  );
}
