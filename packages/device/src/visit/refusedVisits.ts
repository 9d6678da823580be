import { type Delivery, everDelivered, type Payload } from "@fieldvisit/shared";
import { sampleChanges } from "./closedVisits";
import { routeIdFor, type VisitTools } from "./OpenVisit";

interface Refused<Content> {
  id: string;
  recordId: string;
  payload: Content;
}

export interface VisitAmendment {
  physicianId: string;
  deliveries: Delivery[];
}

/** A signature stands for one physician and those very lines. */
export function voidsSignature(payload: Payload<"visit">, { physicianId, deliveries }: VisitAmendment): boolean {
  if (payload.status !== "completed" || !payload.receipt) return false;
  const { voidDeliveryIds, add } = sampleChanges(payload.deliveries, deliveries);
  return physicianId !== payload.physicianId || voidDeliveryIds.length + add.length > 0;
}

/** Puts right what the server refused in a closed visit. Its times, fix and notes stay as recorded. */
export async function amendRefusedVisit(
  { store, queue }: VisitTools,
  { id, payload }: Refused<Payload<"visit">>,
  amendment: VisitAmendment,
): Promise<void> {
  const routeId = await store.read((db) => routeIdFor(db, amendment.physicianId, payload.localDate));
  const unsigned = voidsSignature(payload, amendment) && { receipt: null };
  await queue.amend(id, "visit", { ...payload, ...amendment, routeId, ...unsigned });
}

/** Also stops voiding any line that the visit no longer has, as happens when the visit itself was amended. */
export async function amendRefusedCorrection(
  { store, queue }: VisitTools,
  { id, recordId, payload }: Refused<Payload<"visitCorrection">>,
  amendment: Pick<Payload<"visitCorrection">, "deliveries" | "outcome" | "reason">,
): Promise<void> {
  const visit = await store.read((db) => db.get("visits", recordId));
  const isKnown = (lineId: string): boolean => !visit || everDelivered(visit).some((line) => line.id === lineId);
  await queue.amend(id, "visitCorrection", {
    ...payload,
    ...amendment,
    voidDeliveryIds: payload.voidDeliveryIds.filter(isKnown),
  });
}
