import { activeReps, allProducts } from "@fieldvisit/device";
import type { Option } from "@/components/ui";
import { useDeviceQuery } from "./device";

export function useRepOptions(): Option[] {
  const reps = useDeviceQuery(activeReps).data ?? [];
  return reps.map(({ id, name, territory }) => ({ value: id, label: name, detail: territory }));
}

/** Active products, and those already chosen. */
export function useProductOptions(chosen: readonly string[] = []): Option[] {
  return (useDeviceQuery(allProducts).data ?? [])
    .filter(({ id, active }) => active || chosen.includes(id))
    .map(({ id, name, presentation }) => ({ value: id, label: name, detail: presentation }));
}
