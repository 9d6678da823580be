import type { Payload } from "../schemas/payloads";
import type { StockLot, StockMovement, Visit } from "../schemas/records";
import type { Delivery } from "../schemas/visitPayloads";
import { daysFrom } from "./calendar";
import { derivedId, lotIdOf } from "./ids";

export const EXPIRY_WARNING_DAYS = 30;

type Dated = Pick<StockLot, "expiry">;
type Allocation = Extract<Payload<"stockMovement">, { type: "allocation" }>;
export type LotBlock = "expired" | "empty";

/** A lot is good through its expiry day. */
export const isExpired = (lot: Dated, day: string): boolean => lot.expiry < day;

export const isExpiringSoon = (lot: Dated, day: string): boolean =>
  !isExpired(lot, day) && daysFrom(day, lot.expiry) <= EXPIRY_WARNING_DAYS;

/** Why nothing can be delivered from a lot, or null if something can. */
export function lotBlock(lot: Pick<StockLot, "expiry" | "qtyOnHand">, day: string): LotBlock | null {
  if (isExpired(lot, day)) return "expired";
  return lot.qtyOnHand > 0 ? null : "empty";
}

export const unitsIn = (lines: readonly { qty: number }[]): number => lines.reduce((sum, line) => sum + line.qty, 0);

export function emptyLot({ repId, productId, lot, expiry }: Allocation): StockLot {
  return { id: lotIdOf({ repId, productId, lot, expiry }), productId, repId, lot, expiry, qtyOnHand: 0 };
}

/** The movement of an allocation or an adjustment. */
export function officeMovement(
  id: string,
  lot: StockLot,
  payload: Payload<"stockMovement">,
  at: string,
): StockMovement {
  const reason = payload.type === "adjustment" ? payload.reason : null;
  return { id, stockLotId: lot.id, repId: lot.repId, type: payload.type, qty: payload.qty, visitId: null, reason, at };
}

/** A delivery and its movement share one id, which is how a device tells that the server has counted it. */
export function deliveryMovement(
  visit: Pick<Visit, "id" | "repId">,
  { id, stockLotId, qty }: Delivery,
  at: string,
): StockMovement {
  return { id, stockLotId, repId: visit.repId, type: "delivery", qty: -qty, visitId: visit.id, reason: null, at };
}

export const reversalIdOf = (deliveryId: string): string => derivedId("reversal", deliveryId);

export function reversalMovement(visit: Visit, voided: Delivery, at: string, reason: string | null): StockMovement {
  return {
    ...deliveryMovement(visit, voided, at),
    id: reversalIdOf(voided.id),
    type: "adjustment",
    qty: voided.qty,
    reason,
  };
}
