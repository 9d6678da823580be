import type { Role } from "@fieldvisit/shared";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import { AdjustmentScreen } from "@/screens/admin/AdjustmentScreen";
import { AllocationScreen } from "@/screens/admin/AllocationScreen";
import { ObjectiveFormScreen } from "@/screens/admin/ObjectiveFormScreen";
import { ProductFormScreen } from "@/screens/admin/ProductFormScreen";
import { PromotionFormScreen } from "@/screens/admin/PromotionFormScreen";
import { RepStockScreen } from "@/screens/admin/RepStockScreen";
import { UserFormScreen } from "@/screens/admin/UserFormScreen";
import { RouteFormScreen } from "@/screens/supervisor/RouteFormScreen";
import { ChangePasswordScreen } from "@/screens/common/ChangePasswordScreen";
import { PhysicianFormScreen } from "@/screens/common/PhysicianFormScreen";
import { PhysicianScreen } from "@/screens/common/PhysicianScreen";
import { RouteMapScreen } from "@/screens/rep/RouteMapScreen";
import { PromotionScreen } from "@/screens/common/PromotionScreen";
import { RefusedRecordScreen } from "@/screens/common/RefusedRecordScreen";
import { VisitDetailScreen } from "@/screens/common/VisitDetailScreen";
import { LogEntryScreen } from "@/screens/rep/LogEntryScreen";
import { SignatureScreen } from "@/screens/rep/SignatureScreen";
import { VisitBriefScreen } from "@/screens/rep/VisitBriefScreen";
import { VisitScreen } from "@/screens/rep/VisitScreen";
import { VisitSummaryScreen } from "@/screens/rep/VisitSummaryScreen";
import { ThreadScreen } from "@/screens/common/ThreadScreen";
import { VisitCorrectionScreen } from "@/screens/rep/VisitCorrectionScreen";
import type { PushedParams, ScreenProps } from "./routes";

interface PushedScreen<Name extends keyof PushedParams> {
  screen: ComponentType<ScreenProps<Name>>;
  /** Every role, unless given. */
  roles?: Role[];
  /** With no visit bar or side bar: the open visit itself, and screens that are turned toward the physician. */
  alone?: boolean;
  options?: NativeStackNavigationOptions;
}

export const PUSHED_SCREENS: { [Name in keyof PushedParams]: PushedScreen<Name> } = {
  // Account
  ChangePassword: { screen: ChangePasswordScreen },

  // The visit
  VisitBrief: { screen: VisitBriefScreen, roles: ["rep"] },
  Visit: { screen: VisitScreen, roles: ["rep"], alone: true },
  // No swipe back: a signature that starts near the edge would be taken for one.
  Signature: { screen: SignatureScreen, roles: ["rep"], alone: true, options: { gestureEnabled: false } },
  VisitSummary: { screen: VisitSummaryScreen, roles: ["rep"] },

  // Promotions, closed visits and refused records
  Promotion: { screen: PromotionScreen, alone: true },
  VisitDetail: { screen: VisitDetailScreen },
  VisitCorrection: { screen: VisitCorrectionScreen },
  RefusedRecord: { screen: RefusedRecordScreen },
  LogEntry: { screen: LogEntryScreen, roles: ["rep"] },

  // Physicians, route map and log
  Physician: { screen: PhysicianScreen },
  PhysicianForm: { screen: PhysicianFormScreen },
  RouteMap: { screen: RouteMapScreen, roles: ["rep"] },

  // Messages and location
  Thread: { screen: ThreadScreen },

  // Supervisor
  RouteForm: { screen: RouteFormScreen, roles: ["supervisor", "admin"] },

  // Administrator
  ProductForm: { screen: ProductFormScreen, roles: ["admin"] },
  PromotionForm: { screen: PromotionFormScreen, roles: ["admin"] },
  UserForm: { screen: UserFormScreen, roles: ["admin"] },
  ObjectiveForm: { screen: ObjectiveFormScreen, roles: ["admin"] },
  RepStock: { screen: RepStockScreen, roles: ["admin"] },
  Allocation: { screen: AllocationScreen, roles: ["admin"] },
  Adjustment: { screen: AdjustmentScreen, roles: ["admin"] },
};
