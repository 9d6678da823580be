import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDevice, useMe } from "@/hooks/device";
import { useIsWide, useNavigationTheme } from "@/theme";
import { createStack } from "./createStack";
import { HomeTabs } from "./HomeTabs";
import { linking } from "./linking";
import { menuOf } from "./menu";
import { PushedFrame } from "./PushedFrame";
import { PUSHED_SCREENS } from "./pushedScreens";
import type { RootParams } from "./routes";
import { frameFirst, pausable } from "./screenLayout";

const Stack = createStack();

const framed = (screen: { children: ReactNode }): ReactElement =>
  pausable({ children: <PushedFrame>{frameFirst(screen)}</PushedFrame> });

export function AppNavigator(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const pushed = Object.entries(PUSHED_SCREENS).filter(([, { roles }]) => !roles || roles.includes(role));
  // A slide would carry the side bar along.
  const animation = useIsWide() ? "fade" : "default";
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
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeTabs} layout={pausable} />
        {menuOf(role).more.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} component={screen} layout={framed} />
        ))}
        {pushed.map(([name, { screen, options, alone }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
            options={options}
            layout={alone ? frameFirst : framed}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
