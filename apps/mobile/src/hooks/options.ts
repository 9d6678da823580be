import { activeReps, allProducts, type Reader } from "@fieldvisit/device";
import type { User } from "@fieldvisit/shared";
import type { Option } from "@/components/ui";
import { useDeviceQuery } from "./device";

async function repsWith(db: Reader, chosenId = ""): Promise<User[]> {
  const [reps, chosen] = [await activeReps(db), await db.get("users", chosenId)];
  return chosen && !reps.some(({ id }) => id === chosenId) ? [chosen, ...reps] : reps;
}

/** Active representatives, and the one that a form opened with, who may have left since. */
export function useRepOptions(chosenId?: string): Option[] {
  const reps = useDeviceQuery(repsWith, chosenId).data ?? [];
  return reps.map(({ id, name, territory }) => ({ value: id, label: name, detail: territory }));
}

/** Active products, and those already chosen. */
export function useProductOptions(chosen: readonly string[] = []): Option[] {
  return (useDeviceQuery(allProducts).data ?? [])
    .filter(({ id, active }) => active || chosen.includes(id))
    .map(({ id, name, presentation }) => ({ value: id, label: name, detail: presentation }));
}
