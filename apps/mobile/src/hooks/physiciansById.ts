import type { Reader } from "@fieldvisit/device";
import type { Physician } from "@fieldvisit/shared";
import { useDeviceSearch } from "./device";

const physiciansById = async (db: Reader, ids: string[]): Promise<Record<string, Physician>> =>
  Object.fromEntries(await db.byId("physicians", ids));

export const usePhysiciansById = (ids: readonly string[]): Record<string, Physician> =>
  useDeviceSearch(physiciansById, [...new Set(ids)].sort()).data ?? {};
