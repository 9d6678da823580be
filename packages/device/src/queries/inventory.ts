import { isExpired, type Product, type StockMovement } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import { inNameOrder } from "./order";
import { type NamedLot, namedLots, type RepLot, repLots } from "./stock";

export interface ProductStock {
  productId: string;
  product: Product | undefined;
  units: number;
  /** First to expire first, with the empty ones last. */
  lots: RepLot[];
}

/** A representative's stock, in order of product name. Lots that are both empty and expired would only pile up. */
export async function stockByProduct(db: Reader, repId: string, day: string): Promise<ProductStock[]> {
  const byProduct = new Map<string, RepLot[]>();
  const lots = (await repLots(db, repId))
    .filter((lot) => lot.qtyOnHand > 0 || !isExpired(lot, day))
    .sort((a, b) => Number(a.qtyOnHand === 0) - Number(b.qtyOnHand === 0));
  for (const lot of lots) byProduct.set(lot.productId, [...(byProduct.get(lot.productId) ?? []), lot]);
  const stock = [...byProduct].map(([productId, own]) => ({
    productId,
    product: own[0]?.product,
    units: own.reduce((sum, lot) => sum + lot.qtyOnHand, 0),
    lots: own,
  }));
  return inNameOrder(stock, ({ product }) => product?.name ?? "");
}

interface StockEvent {
  movement: StockMovement;
  lot: NamedLot | undefined;
  physicianName: string | undefined;
}

/** Newest first. */
export async function stockHistory(
  db: Reader,
  { repId, limit }: { repId: string; limit: number },
): Promise<StockEvent[]> {
  const movements = await db.list("movements", "WHERE rep_id = ? ORDER BY at DESC LIMIT ?", repId, limit);
  const lots = await namedLots(db, [...new Set(movements.map((movement) => movement.stockLotId))]);
  const visited = await db.rows<{ id: string; name: string }>(
    ["visits", "physicians"],
    `SELECT visits.id, physicians.doc ->> 'name' AS name FROM json_each(?) named
     JOIN visits ON visits.id = named.value JOIN physicians ON physicians.id = visits.physician_id`,
    JSON.stringify(movements.flatMap((movement) => movement.visitId ?? [])),
  );
  const names = new Map(visited.map(({ id, name }) => [id, name]));
  return movements.map((movement) => ({
    movement,
    lot: lots[movement.stockLotId],
    physicianName: names.get(movement.visitId ?? ""),
  }));
}
