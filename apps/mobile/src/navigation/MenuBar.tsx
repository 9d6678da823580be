import type { LucideIcon } from "lucide-react-native";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabBar } from "@/components/ui";
import { OpenVisitBar } from "@/components/visit/OpenVisitBar";
import { useMe } from "@/hooks/device";
import { menuOf, useWaitingCounts } from "./menu";
import type { SectionName } from "./routes";
import { SECTIONS } from "./sections";

export type TabName = SectionName | "More";

interface MenuBarProps<Name> {
  names: Name[];
  selected: string | undefined;
  onSelect: (name: Name) => void;
}

/** The bar of sections, with what waits in each. */
export function MenuBar<Name extends TabName>({ names, selected, onSelect }: MenuBarProps<Name>): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const counts = useWaitingCounts(role);
  const underMore = menuOf(role).more.reduce((sum, { name }) => sum + (counts[name] ?? 0), 0);
  const faceOf = (name: TabName): { title: string; icon: LucideIcon; waiting: number } => ({
    title: t(`sections.${name}`),
    icon: name === "More" ? LayoutGrid : SECTIONS[name].icon,
    waiting: name === "More" ? underMore : (counts[name] ?? 0),
  });
  const tabs = names.map((name) => ({ name, ...faceOf(name) }));
  return <TabBar tabs={tabs} selected={selected} onSelect={onSelect} accessory={<OpenVisitBar />} />;
}
