import { earlier, later, type PayloadInput, Refusal } from "@fieldvisit/shared";
import type { VisitDraft } from "./draft";

type VisitInput = PayloadInput<"visit">;

export function startPayload(draft: VisitDraft): Extract<VisitInput, { status: "in_progress" }> {
  const { physicianId, routeId, localDate, startedAt, distanceFromPhysicianM, fix } = draft;
  return {
    status: "in_progress",
    ...{ physicianId, routeId, localDate, startedAt, distanceFromPhysicianM },
    ...{ startLat: fix.lat, startLng: fix.lng, accuracyM: fix.accuracyM, fixAt: fix.at, mocked: fix.mocked },
  };
}

/** The end is kept between the start and now, whatever the clock has done meanwhile. */
export function completedPayload(draft: VisitDraft, endedAt: string, now: string): VisitInput {
  const { outcome, productIdsPresented, deliveries, receipt, note, nextStep } = draft;
  if (!outcome) throw new Refusal("outcome_required", "Choose an outcome");
  return {
    ...startPayload(draft),
    ...{ outcome, productIdsPresented, deliveries, receipt, note, nextStep },
    status: "completed",
    endedAt: later(draft.startedAt, earlier(endedAt, now)),
    promotionIds: draft.promotions.map((shown) => shown.id),
  };
}

export function missedPayload(draft: VisitDraft, missReason: string): VisitInput {
  const { deliveries, note, nextStep } = draft;
  return { ...startPayload(draft), status: "missed", missReason, deliveries, note, nextStep };
}
