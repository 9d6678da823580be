import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenAccessory } from "@/components/ui";
import { OpenVisitBar } from "@/components/visit/OpenVisitBar";
import { useDevice, useMe } from "@/hooks/device";
import { useNavigationTheme } from "@/theme";
import { HomeTabs } from "./HomeTabs";
import { linking } from "./linking";
import { menuOf } from "./menu";
import { PUSHED_SCREENS } from "./pushedScreens";
import type { RootParams } from "./routes";
import { frameFirst } from "./screenLayout";

const Stack = createNativeStackNavigator();

const visitBar = <OpenVisitBar />;
const withVisitBar = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenAccessory value={visitBar}>{frameFirst({ children })}</ScreenAccessory>
);

export function AppNavigator(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const pushed = Object.entries(PUSHED_SCREENS).filter(([, { roles }]) => !roles || roles.includes(role));
  const { visit } = useDevice();
  const container = useNavigationContainerRef<RootParams>();
  const reopenVisit = (): void => {
    const atHome = container.getRootState()?.routes.length === 1;
    if (atHome && role === "rep" && visit.state.getState().draft) container.navigate("Visit");
  };
  return (
    <NavigationContainer
      ref={container}
      onReady={reopenVisit}
      key={role}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {menuOf(role).more.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} getComponent={screen} layout={withVisitBar} />
        ))}
        {pushed.map(([name, { screen, options, noVisitBar }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={screen as () => ComponentType}
            options={options}
            layout={noVisitBar ? frameFirst : withVisitBar}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
