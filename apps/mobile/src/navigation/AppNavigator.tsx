import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/hooks/device";
import { useNavigationTheme } from "@/theme";
import { HomeTabs } from "./HomeTabs";
import { linking } from "./linking";
import { menuOf } from "./menu";
import { PUSHED_SCREENS } from "./pushedScreens";

const Stack = createNativeStackNavigator();

export function AppNavigator(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const pushed = Object.entries(PUSHED_SCREENS).filter(([, { roles }]) => !roles || roles.includes(role));
  return (
    <NavigationContainer
      key={role}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {menuOf(role).more.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} getComponent={screen} />
        ))}
        {pushed.map(([name, { screen, options }]) => (
          <Stack.Screen key={name} name={name} getComponent={screen as () => ComponentType} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
