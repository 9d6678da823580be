import type { Reader } from "@fieldvisit/device";
import type { Role } from "@fieldvisit/shared";
import { useDeviceQuery } from "@/hooks/device";
import type { SectionName } from "./routes";
import { MENUS, type Section, SECTIONS } from "./sections";

export type MenuEntry = Section & { name: SectionName };
export type Counts = Partial<Record<SectionName, number>>;

const entries = (names: SectionName[]): MenuEntry[] => names.map((name) => ({ ...SECTIONS[name], name }));

export const menuOf = (role: Role): { tabs: MenuEntry[]; more: MenuEntry[] } => ({
  tabs: entries(MENUS[role].tabs),
  more: entries(MENUS[role].more),
});

async function waitingCounts(db: Reader, role: Role): Promise<Counts> {
  const counts: Counts = {};
  for (const { name, count } of Object.values(menuOf(role)).flat()) if (count) counts[name] = await count(db);
  return counts;
}

export const useWaitingCounts = (role: Role): Counts => useDeviceQuery(waitingCounts, role).data ?? {};
