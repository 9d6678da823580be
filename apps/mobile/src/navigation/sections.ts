import { pendingPhysicianCount, type Query, unreadCount } from "@fieldvisit/device";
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
import type { ComponentType } from "react";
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
import type { SectionName } from "./routes";

interface Section {
  icon: LucideIcon;
  screen: () => ComponentType;
  /** How many things wait there. */
  count?: Query<[], number>;
}

export const SECTIONS: Partial<Record<SectionName, Section>> = {
  // The visit
  Today: { icon: CalendarCheck, screen: () => TodayScreen },

  // Physicians, inventory, promotions and log
  Inventory: { icon: Package, screen: () => InventoryScreen },
  Promotions: { icon: Megaphone, screen: () => PromotionsScreen },
  Log: { icon: NotebookPen, screen: () => LogScreen },
  Physicians: { icon: Stethoscope, screen: () => PhysiciansScreen },

  // Messages
  Messages: { icon: MessageCircle, screen: () => MessagesScreen, count: unreadCount },

  // Supervisor
  Team: { icon: MapPinned, screen: () => TeamScreen },
  Approvals: { icon: UserCheck, screen: () => ApprovalsScreen, count: pendingPhysicianCount },

  // Administrator
  Integration: { icon: ArrowLeftRight, screen: () => IntegrationScreen },

  // Everyone
  Settings: { icon: Settings, screen: () => SettingsScreen },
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
