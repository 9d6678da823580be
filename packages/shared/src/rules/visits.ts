import type { Physician, Visit, VisitFlag } from "../schemas/records";
import type { VisitPayload } from "../schemas/visitPayloads";
import { distanceM, locationOf, type Point } from "./geo";

export const OFF_SITE_M = 300;
export const LOW_ACCURACY_M = 100;
/** A fix this good starts the visit without asking. */
export const GOOD_FIX_M = 50;
export const FIX_PATIENCE_MS = 15_000;
export const STALE_FIX_MS = 2 * 60_000;
export const LEFT_OPEN_MS = 4 * 3_600_000;
export const CLOCK_SKEW_MS = 5 * 60_000;

/** What a visit is judged against. Each side supplies it from its own store. */
export interface VisitFacts {
  physician: Pick<Physician, "lat" | "lng"> | undefined;
  needsSignature: (stockLotId: string) => boolean;
}

const msBetween = (from: string, to: string): number => Date.parse(to) - Date.parse(from);

export const isLeftOpen = (startedAt: string, until: string): boolean => msBetween(startedAt, until) > LEFT_OPEN_MS;

export const isClosed = (visit: Pick<Visit, "status">): boolean => visit.status !== "in_progress";

export function distanceToPhysician(position: Point, physician: VisitFacts["physician"]): number | null {
  const office = locationOf(physician);
  return office && Math.round(distanceM(position, office));
}

/** The flags that follow from where and how a visit started. */
export function fixFlags(
  start: Pick<Visit, "startedAt" | "fixAt" | "accuracyM" | "mocked" | "distanceFromPhysicianM">,
): VisitFlag[] {
  const flags: VisitFlag[] = [];
  if (start.distanceFromPhysicianM === null) flags.push("no-physician-location");
  else if (start.distanceFromPhysicianM > OFF_SITE_M) flags.push("off-site");
  if ((start.accuracyM ?? 0) > LOW_ACCURACY_M) flags.push("low-accuracy");
  if (start.fixAt && msBetween(start.fixAt, start.startedAt) > STALE_FIX_MS) flags.push("stale-fix");
  if (start.mocked) flags.push("mock-location");
  return flags;
}

export function lacksSignature(
  visit: Pick<Visit, "receipt" | "deliveries">,
  needsSignature: VisitFacts["needsSignature"],
): boolean {
  return !visit.receipt && visit.deliveries.some((delivery) => needsSignature(delivery.stockLotId));
}

export function withFlag(visit: Visit, flag: VisitFlag, raised: boolean): Visit {
  if (visit.flags.includes(flag) === raised) return visit;
  return { ...visit, flags: raised ? [...visit.flags, flag] : visit.flags.filter((other) => other !== flag) };
}

/** The record that a visit op makes, with every flag that a device can know. */
export function visitFromPayload(id: string, repId: string, payload: VisitPayload, facts: VisitFacts): Visit {
  const completed = payload.status === "completed" ? payload : null;
  const { startLat: lat, startLng: lng } = payload;
  const position = lat == null || lng == null ? null : { lat, lng };
  const visit: Visit = {
    id,
    repId,
    physicianId: payload.physicianId,
    routeId: payload.routeId ?? null,
    status: payload.status,
    localDate: payload.localDate,
    startedAt: payload.startedAt,
    endedAt: completed?.endedAt ?? null,
    startLat: position?.lat ?? null,
    startLng: position?.lng ?? null,
    accuracyM: payload.accuracyM ?? null,
    fixAt: payload.fixAt ?? null,
    mocked: payload.mocked,
    distanceFromPhysicianM: position && distanceToPhysician(position, facts.physician),
    outcome: completed?.outcome ?? null,
    productIdsPresented: payload.productIdsPresented,
    promotionIds: payload.promotionIds,
    note: payload.note,
    nextStep: payload.nextStep ?? "",
    missReason: payload.status === "missed" ? payload.missReason : null,
    deliveries: completed?.deliveries ?? [],
    receipt: completed?.receipt ?? null,
    corrections: [],
    flags: [],
  };
  if (position) visit.flags.push(...fixFlags(visit));
  if (visit.endedAt && isLeftOpen(visit.startedAt, visit.endedAt)) visit.flags.push("left-open");
  if (lacksSignature(visit, facts.needsSignature)) visit.flags.push("unsigned");
  return visit;
}
