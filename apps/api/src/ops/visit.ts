import {
  ALREADY_CLOSED,
  deliveriesAtClose,
  type Delivery,
  deliveryMovement,
  isClosed,
  Refusal,
  type Visit,
  visitFromPayload,
  withFlag,
} from "@fieldvisit/shared";
import { canSeePhysician } from "../lib/scope";
import { loadPhysicians, redirected } from "../store/physicians";
import { loadRoutesOf, refreshStop } from "../store/routes";
import { bookMovements, loadDeliveries, signatureRule } from "../store/stock";
import { assertOwn, type Handler } from "./handler";

const idsOf = (deliveries: Delivery[]): string =>
  deliveries
    .map((line) => line.id)
    .sort()
    .join();

function assertSameClose(closed: Visit, deliveries: Delivery[]): void {
  if (idsOf(deliveriesAtClose(closed)) !== idsOf(deliveries)) {
    throw new Refusal(ALREADY_CLOSED, "This visit was closed with other samples. Correct it instead");
  }
}

export const visit: Handler<"visit"> = {
  may: (viewer) => viewer.hasBeenRep,

  async load({ store, viewer }, upserts, recordIds) {
    const payloads = upserts.map((op) => op.payload);
    const existing = await store.visits.load(recordIds);
    await store.loadRemovals(upserts.filter((op) => !isClosed(op.payload)).map((op) => op.recordId));
    await loadPhysicians(
      store,
      payloads.map((payload) => payload.physicianId),
    );
    await loadDeliveries(
      store,
      payloads.flatMap((payload) => payload.deliveries),
    );
    await loadRoutesOf(
      store,
      [...existing, ...payloads].map(({ localDate }) => ({ repId: viewer.id, localDate })),
    );
  },

  upsert({ store, viewer, skewed }, { recordId, payload }) {
    const existing = store.visits.get(recordId);
    assertOwn(viewer, existing);
    // A visit only moves forward: in progress, discarded, closed.
    if (existing && isClosed(existing)) {
      if (isClosed(payload)) assertSameClose(existing, payload.deliveries);
      return;
    }
    if (!isClosed(payload) && store.removalsOf("visits", recordId, viewer.id).length > 0) return;

    const physician = store.physicians.get(redirected(store, payload.physicianId));
    if (!physician || (physician.status === "pending" && physician.createdBy !== viewer.id)) {
      throw new Refusal(
        "unknown_physician",
        "This physician is not on record, or is someone else's and awaits approval",
      );
    }
    // A distance would tell where a physician is whom this user may not see.
    const known = canSeePhysician(viewer, physician) ? physician : undefined;
    const facts = { physician: known, needsSignature: signatureRule(store) };
    const recorded = withFlag(
      { ...visitFromPayload(recordId, viewer.id, payload, facts), physicianId: physician.id },
      "clock-skew",
      skewed || Boolean(existing?.flags.includes("clock-skew")),
    );
    const at = recorded.endedAt ?? recorded.startedAt;
    const movements = recorded.deliveries.map((line) => deliveryMovement(recorded, line, at));
    store.visits.put(bookMovements(store, recorded, movements));
    refreshStop(store, recorded);
    if (existing) refreshStop(store, existing);
  },

  delete({ store, viewer }, { recordId }) {
    const existing = store.visits.get(recordId);
    assertOwn(viewer, existing);
    if (existing && isClosed(existing)) return;
    store.remove("visits", recordId, viewer.id);
    if (existing) refreshStop(store, existing);
  },
};
