import { earlier, later, type Physician, type PhysicianEdit } from "@fieldvisit/shared";
import type { Store } from "./store";
import type { Stored } from "./tables";

/** Loads these physicians, and those that they were merged into. */
export async function loadPhysicians(store: Store, ids: (string | null | undefined)[]): Promise<void> {
  const found = await store.physicians.load(ids);
  await store.physicians.load(found.map((physician) => physician.mergedInto));
}

/** The id that now stands for a physician. A merge is always into an approved one, so there are no chains. */
export const redirected = (store: Store, id: string): string => store.physicians.get(id)?.mergedInto ?? id;

export function addPhysician(store: Store, physician: Physician): void {
  const at = earlier(physician.updatedAt, store.now);
  store.physicians.put({ ...physician, updatedAt: at, createdAt: at, fieldTimes: {} });
}

/** For each field the later edit wins, and on a tie the later arrival. */
export function editPhysician(
  store: Store,
  physician: Stored["physicians"],
  edit: PhysicianEdit,
  madeAt: string,
): void {
  const at = earlier(madeAt, store.now);
  const fields = Object.keys(edit) as (keyof PhysicianEdit)[];
  const winning = fields.filter((field) => at >= (physician.fieldTimes[field] ?? physician.createdAt));
  if (winning.length === 0) return;
  store.physicians.put({
    ...physician,
    ...Object.fromEntries(winning.map((field) => [field, edit[field]])),
    fieldTimes: { ...physician.fieldTimes, ...Object.fromEntries(winning.map((field) => [field, at])) },
    updatedAt: later(physician.updatedAt, at),
  });
}
