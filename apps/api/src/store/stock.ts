import {
  derivedId,
  isExpired,
  Refusal,
  type StockLot,
  type StockMovement,
  type Visit,
  type VisitFacts,
  withFlag,
} from "@fieldvisit/shared";
import type { Store } from "./store";

const shortfallIdOf = (deliveryId: string): string => derivedId("shortfall", deliveryId);

/** Appends a movement and keeps its lot's sums. The lot is created if the store lacks it, so load it first. */
export function addMovement(store: Store, lot: StockLot, movement: StockMovement): void {
  if (store.movements.get(movement.id)) throw new Refusal("id_taken", "That id belongs to another stock movement");
  const held = store.lots.get(lot.id) ?? { ...lot, qtyOnHand: 0, qtyReceived: 0 };
  const qtyOnHand = held.qtyOnHand + movement.qty;
  if (qtyOnHand < 0) throw new Refusal("insufficient_stock", `Lot ${held.lot} has only ${held.qtyOnHand} on hand`);
  store.movements.put(movement);
  store.lots.put({ ...held, qtyOnHand, qtyReceived: held.qtyReceived + Math.max(0, movement.qty) });
}

/** Loads what judging these deliveries takes. */
export async function loadDeliveries(store: Store, deliveries: Visit["deliveries"]): Promise<void> {
  const lots = await store.lots.load(deliveries.map((line) => line.stockLotId));
  await store.products.load(lots.map((lot) => lot.productId));
  const left = new Map(lots.map((lot) => [lot.id, lot.qtyOnHand]));
  for (const { stockLotId, qty } of deliveries) left.set(stockLotId, (left.get(stockLotId) ?? 0) - qty);
  const mayFallShort = deliveries.filter((line) => (left.get(line.stockLotId) ?? 0) < 0);
  await store.movements.load([
    ...deliveries.map((line) => line.id),
    ...mayFallShort.map((line) => shortfallIdOf(line.id)),
  ]);
}

export const signatureRule =
  (store: Store): VisitFacts["needsSignature"] =>
  (stockLotId) =>
    store.products.get(store.lots.get(stockLotId)?.productId ?? "")?.signatureRequired ?? false;

/** Books a visit's movements. What was handed over is recorded even if the stock has fallen since, with a flag. */
export function bookMovements(store: Store, visit: Visit, movements: StockMovement[]): Visit {
  let booked = visit;
  for (const movement of movements) {
    const lot = store.lots.get(movement.stockLotId);
    if (lot?.repId !== visit.repId) throw new Refusal("unknown_lot", "That lot is not part of your stock");
    if (movement.type === "delivery") {
      if (isExpired(lot, visit.localDate)) throw new Refusal("lot_expired", `Lot ${lot.lot} expired on ${lot.expiry}`);
      if (-movement.qty > lot.qtyReceived) {
        throw new Refusal("quantity_too_large", `You were only ever given ${lot.qtyReceived} of lot ${lot.lot}`);
      }
      const shortfall = -movement.qty - lot.qtyOnHand;
      if (shortfall > 0) {
        const id = shortfallIdOf(movement.id);
        const reason = "Delivered more than was on record";
        addMovement(store, lot, { ...movement, id, type: "adjustment", qty: shortfall, reason });
        booked = withFlag(booked, "stock-shortfall", true);
      }
    }
    addMovement(store, lot, movement);
  }
  return booked;
}
