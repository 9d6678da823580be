import { MAX_LIST_LENGTH } from "../limits";
import type { Correction, StockMovement, Visit } from "../schemas/records";
import type { Delivery, VisitCorrectionPayload } from "../schemas/visitPayloads";
import { Refusal } from "../wire/errors";
import { deliveryMovement, reversalMovement } from "./stock";
import { isClosed, lacksSignature, type VisitFacts, withFlag } from "./visits";

const CORRECTABLE = ["note", "nextStep", "outcome"] as const;

export interface CorrectedVisit {
  visit: Visit;
  /** Reversals first, so that what a void gives back can be delivered again. */
  movements: StockMovement[];
}

/** Voided lines too. */
export const everDelivered = (visit: Visit): Delivery[] => [
  ...visit.deliveries,
  ...visit.corrections.flatMap((correction) => correction.voided),
];

/** The lines that the visit was closed with, which are the ones on its receipt. */
export function deliveriesAtClose(visit: Visit): Delivery[] {
  const added = new Set(visit.corrections.flatMap((correction) => correction.added.map((line) => line.id)));
  return everDelivered(visit).filter((line) => !added.has(line.id));
}

/** One that repeats a field's value is kept too, since its time is what an older correction loses to. */
function winningChanges(visit: Visit, payload: VisitCorrectionPayload): Correction["changes"] {
  return CORRECTABLE.flatMap((field) => {
    const to = payload[field];
    const from = visit[field] ?? "";
    const lost = visit.corrections.some(
      (other) => other.at > payload.updatedAt && other.changes.some((change) => change.field === field),
    );
    return to === undefined || lost ? [] : [{ field, from, to }];
  });
}

/** Adds a correction to a closed visit. Applying the same one twice changes nothing. */
export function correctVisit(
  visit: Visit,
  correctionId: string,
  payload: VisitCorrectionPayload,
  needsSignature: VisitFacts["needsSignature"],
): CorrectedVisit {
  if (visit.corrections.some((correction) => correction.id === correctionId)) return { visit, movements: [] };
  if (!isClosed(visit)) throw new Refusal("visit_not_closed", "Only a closed visit can be corrected");
  if (visit.status === "missed" && (payload.outcome || payload.deliveries.length > 0)) {
    throw new Refusal("visit_missed", "A missed visit has no outcome and no samples");
  }
  const known = new Set(everDelivered(visit).map((line) => line.id));
  if (payload.voidDeliveryIds.some((id) => !known.has(id))) {
    throw new Refusal("unknown_delivery", "That delivery is not part of this visit");
  }
  if (payload.deliveries.some((line) => payload.voidDeliveryIds.includes(line.id))) {
    throw new Refusal("id_taken", "A delivery that replaces a voided one needs an id of its own");
  }

  const correction: Correction = {
    id: correctionId,
    at: payload.updatedAt,
    reason: payload.reason || null,
    changes: winningChanges(visit, payload),
    voided: visit.deliveries.filter((line) => payload.voidDeliveryIds.includes(line.id)),
    added: payload.deliveries.filter((line) => !known.has(line.id)),
  };
  const movements = [
    ...correction.voided.map((line) => reversalMovement(visit, line, correction.at, correction.reason)),
    ...correction.added.map((line) => deliveryMovement(visit, line, correction.at)),
  ];
  if (correction.changes.length + movements.length === 0) return { visit, movements };

  let next: Visit = {
    ...visit,
    ...Object.fromEntries(correction.changes.map((change) => [change.field, change.to])),
    deliveries: [...visit.deliveries.filter((line) => !correction.voided.includes(line)), ...correction.added],
    corrections: [...visit.corrections, correction],
  };
  if (next.outcome === "absent" && next.deliveries.length > 0) {
    throw new Refusal("samples_while_absent", "Samples cannot be delivered to an absent physician");
  }
  if (next.deliveries.length > MAX_LIST_LENGTH) {
    throw new Refusal("too_many_deliveries", `A visit has at most ${MAX_LIST_LENGTH} deliveries`);
  }
  if (movements.length > 0) {
    next = withFlag(withFlag(next, "corrected", true), "unsigned", lacksSignature(next, needsSignature));
  }
  return { visit: next, movements };
}
