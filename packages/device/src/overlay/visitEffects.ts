import { correctVisit, type Delivery, deliveryMovement, isClosed, visitFromPayload } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import { type Effect, existing } from "./effect";
import type { Overlay } from "./Overlay";

/** Tells, for the lots of these deliveries, whether the physician must sign. */
export async function signatureRule(db: Reader, deliveries: Delivery[]): Promise<(stockLotId: string) => boolean> {
  if (deliveries.length === 0) return () => false;
  const lots = await db.rows<{ id: string }>(
    ["lots", "products"],
    `SELECT lots.id FROM json_each(?) line
     JOIN lots ON lots.id = line.value ->> 'stockLotId' JOIN products ON products.id = lots.doc ->> 'productId'
     WHERE products.doc ->> 'signatureRequired'`,
    JSON.stringify(deliveries),
  );
  return (stockLotId) => lots.some((lot) => lot.id === stockLotId);
}

export const visitEffect: Effect<"visit"> = async (overlay, { recordId, payload }) => {
  const { db } = overlay;
  const visit = visitFromPayload(recordId, db.userId, payload, {
    physician: await db.get("physicians", payload.physicianId),
    needsSignature: await signatureRule(db, payload.deliveries),
  });
  const stored = await db.get("visits", recordId);
  if (!stored || !isClosed(stored)) await overlay.put("visits", visit);
  await overlay.moveStock(
    visit.deliveries.map((line) => deliveryMovement(visit, line, visit.endedAt ?? visit.startedAt)),
  );
};

export const visitCorrectionEffect: Effect<"visitCorrection"> = async (overlay, { id, recordId, payload }) => {
  // First, because the samples are gone even if another device has since made the rest impossible.
  const owner = { id: recordId, repId: overlay.db.userId };
  await overlay.moveStock(payload.deliveries.map((line) => deliveryMovement(owner, line, payload.updatedAt)));

  const stored = await existing(overlay, "visits", recordId);
  const needsSignature = await signatureRule(overlay.db, [...stored.deliveries, ...payload.deliveries]);
  const { visit, movements } = correctVisit(stored, id, payload, needsSignature);
  await overlay.put("visits", visit);
  await overlay.moveStock(movements);
};

export async function discardVisitEffect(overlay: Overlay, id: string): Promise<void> {
  const stored = await overlay.db.get("visits", id);
  if (stored && !isClosed(stored)) await overlay.delete("visits", id);
}
