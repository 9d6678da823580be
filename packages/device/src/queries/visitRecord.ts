import type { Physician, User, Visit } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import { type NamedLot, namedLots } from "./stock";

export const storedVisit = (db: Reader, id: string): Promise<Visit | undefined> => db.get("visits", id);

type VisitReferences = Pick<Visit, "physicianId" | "repId" | "productIdsPresented" | "promotionIds"> & {
  lotIds: string[];
};

export interface VisitNames {
  physician: Physician | undefined;
  rep: User | undefined;
  /** In the order presented. One that has since been deleted is null. */
  products: (string | null)[];
  promotions: (string | null)[];
  lots: Record<string, NamedLot>;
}

/** What a visit's ids stand for. The visit itself may have come from the server. */
export async function visitNames(db: Reader, visit: VisitReferences): Promise<VisitNames> {
  const products = await db.byId("products", visit.productIdsPresented);
  const promotions = await db.byId("promotions", visit.promotionIds);
  return {
    physician: await db.get("physicians", visit.physicianId),
    rep: await db.get("users", visit.repId),
    products: visit.productIdsPresented.map((id) => products.get(id)?.name ?? null),
    promotions: visit.promotionIds.map((id) => promotions.get(id)?.title ?? null),
    lots: await namedLots(db, visit.lotIds),
  };
}
