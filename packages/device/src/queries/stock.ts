import { type Product, type StockLot, unitsIn } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import { loadDraft } from "../visit/OpenVisit";

/** `qtyOnHand` is what is left in the bag: less deliveries not yet sent, and less the open visit's lines. */
export interface RepLot extends StockLot {
  product: Product | undefined;
  qtyBeforeVisit: number;
}

/** A representative's lots, first to expire first. */
export async function repLots(db: Reader, repId: string): Promise<RepLot[]> {
  const lots = await db.list("lots", "WHERE rep_id = ? ORDER BY doc ->> 'expiry', doc ->> 'lot'", repId);
  const products = await db.byId("products", [...new Set(lots.map((lot) => lot.productId))]);
  const inOpenVisit = (await loadDraft(db))?.deliveries ?? [];
  return lots.map((lot) => ({
    ...lot,
    product: products.get(lot.productId),
    qtyBeforeVisit: Math.max(0, lot.qtyOnHand),
    qtyOnHand: Math.max(0, lot.qtyOnHand - unitsIn(inOpenVisit.filter((line) => line.stockLotId === lot.id))),
  }));
}

export type NamedLot = StockLot & { product: Product | undefined };

/** Lots with their products, by lot id. */
export async function namedLots(db: Reader, lotIds: string[]): Promise<Record<string, NamedLot>> {
  const lots = [...(await db.byId("lots", lotIds)).values()];
  const products = await db.byId("products", [...new Set(lots.map((lot) => lot.productId))]);
  return Object.fromEntries(lots.map((lot) => [lot.id, { ...lot, product: products.get(lot.productId) }]));
}
