import { failedCount, pendingPhysicianCount, type Query, unreadCount } from "@fieldvisit/device";
import type { Role } from "@fieldvisit/shared";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Package from "lucide-react-native/icons/package";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Settings from "lucide-react-native/icons/settings";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import UserCheck from "lucide-react-native/icons/user-check";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Route from "lucide-react-native/icons/route";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Pill from "lucide-react-native/icons/pill";
import Boxes from "lucide-react-native/icons/boxes";
import Users from "lucide-react-native/icons/users";
import Target from "lucide-react-native/icons/target";
import type { ComponentType } from "react";
import { CatalogScreen } from "@/screens/admin/CatalogScreen";
import { StockScreen } from "@/screens/admin/StockScreen";
import { UsersScreen } from "@/screens/admin/UsersScreen";
import { ObjectivesScreen } from "@/screens/admin/ObjectivesScreen";
import { DashboardScreen } from "@/screens/supervisor/DashboardScreen";
import { RoutesScreen } from "@/screens/supervisor/RoutesScreen";
import { VisitsScreen } from "@/screens/supervisor/VisitsScreen";
import { IntegrationScreen } from "@/screens/admin/IntegrationScreen";
import { PhysiciansScreen } from "@/screens/common/PhysiciansScreen";
import { MessagesScreen } from "@/screens/common/MessagesScreen";
import { SettingsScreen } from "@/screens/common/SettingsScreen";
import { InventoryScreen } from "@/screens/rep/InventoryScreen";
import { LogScreen } from "@/screens/rep/LogScreen";
import { PromotionsScreen } from "@/screens/rep/PromotionsScreen";
import { TodayScreen } from "@/screens/rep/TodayScreen";
import { ApprovalsScreen } from "@/screens/supervisor/ApprovalsScreen";
import { TeamScreen } from "@/screens/supervisor/TeamScreen";
import { TeamLogScreen } from "@/screens/supervisor/TeamLogScreen";
import type { SectionName } from "./routes";

export interface Section {
  icon: LucideIcon;
  screen: ComponentType;
  /** How many things wait there. */
  count?: Query<[], number>;
}

export const SECTIONS: Record<SectionName, Section> = {
  // The visit
  Today: { icon: CalendarCheck, screen: TodayScreen },

  // Physicians, inventory, promotions and log
  Inventory: { icon: Package, screen: InventoryScreen },
  Promotions: { icon: Megaphone, screen: PromotionsScreen },
  Log: { icon: NotebookPen, screen: LogScreen },
  Physicians: { icon: Stethoscope, screen: PhysiciansScreen },

  // Messages
  Messages: { icon: MessageCircle, screen: MessagesScreen, count: unreadCount },

  // Supervisor
  Dashboard: { icon: ChartColumn, screen: DashboardScreen },
  Routes: { icon: Route, screen: RoutesScreen },
  Visits: { icon: ClipboardList, screen: VisitsScreen },
  Team: { icon: MapPinned, screen: TeamScreen },
  TeamLog: { icon: NotebookPen, screen: TeamLogScreen },
  Approvals: { icon: UserCheck, screen: ApprovalsScreen, count: pendingPhysicianCount },

  // Administrator
  Catalog: { icon: Pill, screen: CatalogScreen },
  Stock: { icon: Boxes, screen: StockScreen },
  Users: { icon: Users, screen: UsersScreen },
  Objectives: { icon: Target, screen: ObjectivesScreen },
  Integration: { icon: ArrowLeftRight, screen: IntegrationScreen },

  // Everyone
  Settings: { icon: Settings, screen: SettingsScreen, count: failedCount },
};

const TEAM: SectionName[] = ["Approvals", "Visits", "TeamLog"];

export const MENUS: Record<Role, { tabs: SectionName[]; more: SectionName[] }> = {
  rep: { tabs: ["Today", "Physicians", "Inventory", "Messages"], more: ["Promotions", "Log", "Settings"] },
  supervisor: { tabs: ["Team", "Dashboard", "Routes", "Messages"], more: [...TEAM, "Physicians", "Settings"] },
  admin: {
    tabs: ["Catalog", "Stock", "Users", "Integration"],
    more: ["Objectives", "Physicians", "Messages", "Team", "Dashboard", "Routes", ...TEAM, "Settings"],
  },
};
