import { dayOf, type Delivery, later, type Outcome, Refusal, unitsIn } from "@fieldvisit/shared";
import { repLots } from "../queries/stock";
import { upsertOf } from "../queue/Queue";
import { assertDeliverable } from "./draft";
import { routeIdFor, type VisitTools } from "./OpenVisit";

export interface CorrectionInput {
  note?: string;
  nextStep?: string;
  outcome?: Outcome;
  reason?: string;
  voidDeliveryIds?: string[];
  add?: { stockLotId: string; qty: number }[];
}

/** A line is never edited: one whose lot or quantity has changed is voided, and added again as it should be. */
export function sampleChanges(
  before: readonly Delivery[],
  after: readonly Delivery[],
): { voidDeliveryIds: string[]; add: Delivery[] } {
  const missingFrom =
    (lines: readonly Delivery[]) =>
    (line: Delivery): boolean =>
      !lines.some(({ id, stockLotId, qty }) => id === line.id && stockLotId === line.stockLotId && qty === line.qty);
  return {
    voidDeliveryIds: before.filter(missingFrom(after)).map((line) => line.id),
    add: after.filter(missingFrom(before)),
  };
}

/** A stop that was never started needs no fix. The caller makes `visitId` once, so that a second tap adds nothing. */
export function recordMissed(
  tools: VisitTools,
  visitId: string,
  physicianId: string,
  missReason: string,
): Promise<void> {
  return tools.queue.commit(async (db) => {
    if (await db.get("visits", visitId)) return null;
    if (!(await db.get("physicians", physicianId))) {
      throw new Refusal("not_found", "This physician is no longer on this device. Sync and try again");
    }
    const now = tools.clock.now();
    const localDate = dayOf(now);
    const routeId = await routeIdFor(db, physicianId, localDate);
    const startedAt = now.toISOString();
    return upsertOf("visit", visitId, { status: "missed", physicianId, routeId, localDate, startedAt, missReason });
  });
}

export function correctClosedVisit(
  tools: VisitTools,
  visitId: string,
  { add = [], ...input }: CorrectionInput,
): Promise<void> {
  return tools.queue.commit(async (db) => {
    const visit = await db.get("visits", visitId);
    if (visit?.repId !== db.userId) throw new Refusal("not_found", "Only your own visits can be corrected");
    const voided = visit.deliveries.filter((line) => input.voidDeliveryIds?.includes(line.id));
    if (voided.length < (input.voidDeliveryIds?.length ?? 0)) {
      throw new Refusal("already_corrected", "These samples have already been corrected. Open the visit again");
    }

    const lots = add.length > 0 ? await repLots(db, db.userId) : [];
    for (const { stockLotId } of add) {
      const lot = lots.find((candidate) => candidate.id === stockLotId);
      if (!lot) throw new Refusal("not_found", "This lot is not in your stock");
      const unitsOf = (lines: typeof add): number => unitsIn(lines.filter((line) => line.stockLotId === stockLotId));
      // Judged on the visit's own day: the samples changed hands then.
      assertDeliverable(lot, unitsOf(add), lot.qtyOnHand + unitsOf(voided), visit.localDate);
    }

    // Never before a correction that this device has seen, or a clock set back would make the new one lose.
    const updatedAt = visit.corrections
      .map((correction) => correction.at)
      .reduce(later, tools.clock.now().toISOString());
    const deliveries = add.map((line) => ({ ...line, id: tools.newId() }));
    return upsertOf("visitCorrection", visitId, { ...input, updatedAt, deliveries });
  });
}
