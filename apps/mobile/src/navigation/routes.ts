import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

/** A place of its own in a role's menu: a tab, or a row under More. */
export type SectionName =
  | "Today"
  | "Physicians"
  | "Inventory"
  | "Messages"
  | "Promotions"
  | "Log"
  | "Team"
  | "Dashboard"
  | "Routes"
  | "Approvals"
  | "Visits"
  | "TeamLog"
  | "Catalog"
  | "Stock"
  | "Users"
  | "Integration"
  | "Objectives"
  | "Settings";

/** Screens pushed over the tabs. Params are strings, since in a browser they live in the address. */
export type PushedParams = {
  // Account
  ChangePassword: undefined;

  // The visit
  VisitBrief: { physicianId: string };
  /** The open visit. With none open and a physician given, it takes a fix and starts one. */
  Visit: { physicianId?: string } | undefined;
  Signature: undefined;
  VisitSummary: { visitId: string };

  // Promotions, closed visits and refused records
  /** Pushed from the Visit screen, it marks itself as presented. From anywhere else it marks nothing. */
  Promotion: { promotionId: string };
  VisitDetail: { visitId: string };
  VisitCorrection: { visitId: string };
  RefusedRecord: { opId: string };
  LogEntry: { entryId: string } | undefined;

  // Physicians, route map and log
  Physician: { physicianId: string };
  PhysicianForm: { physicianId?: string } | undefined;
  RouteMap: { day: string };

  // Messages and location
  Thread: { userId: string };

  // Supervisor
  RouteForm: { repId: string; day: string };

  // Administrator
  ProductForm: { productId: string } | undefined;
  PromotionForm: { promotionId: string } | undefined;
  UserForm: { userId: string } | undefined;
  ObjectiveForm: { objectiveId: string } | undefined;
  RepStock: { repId: string };
  Allocation: { repId: string } | undefined;
  Adjustment: { lotId: string };
};

export type RootParams = PushedParams & Record<SectionName, undefined> & { Home: { screen: SectionName } | undefined };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RootParams>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();
