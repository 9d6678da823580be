import type { Role } from "@fieldvisit/shared";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import { ChangePasswordScreen } from "@/screens/common/ChangePasswordScreen";
import { PromotionScreen } from "@/screens/common/PromotionScreen";
import { VisitDetailScreen } from "@/screens/common/VisitDetailScreen";
import { LogEntryScreen } from "@/screens/rep/LogEntryScreen";
import type { PushedParams, ScreenProps } from "./routes";

interface PushedScreen<Name extends keyof PushedParams> {
  /** A function, so that a screen's code first runs when it is opened. */
  screen: () => ComponentType<ScreenProps<Name>>;
  /** Every role, unless given. */
  roles?: Role[];
  options?: NativeStackNavigationOptions;
}

export const PUSHED_SCREENS: { [Name in keyof PushedParams]: PushedScreen<Name> } = {
  // Account
  ChangePassword: { screen: () => ChangePasswordScreen },

  // The visit

  // Promotions, closed visits and refused records
  Promotion: { screen: () => PromotionScreen },
  VisitDetail: { screen: () => VisitDetailScreen },
  LogEntry: { screen: () => LogEntryScreen, roles: ["rep"] },

  // Physicians, route map and log

  // Messages and location

  // Supervisor

  // Administrator
};
