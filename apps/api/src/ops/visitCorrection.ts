import { correctVisit, earlier, Refusal, reversalIdOf } from "@fieldvisit/shared";
import { bookMovements, loadDeliveries, signatureRule } from "../store/stock";
import { assertOwn, type Handler } from "./handler";

export const visitCorrection: Handler<"visitCorrection"> = {
  may: (viewer) => viewer.hasBeenRep,

  async load({ store }, upserts, recordIds) {
    const visits = await store.visits.load(recordIds);
    await store.movements.load(upserts.flatMap((op) => op.payload.voidDeliveryIds.map(reversalIdOf)));
    await loadDeliveries(
      store,
      [...visits, ...upserts.map((op) => op.payload)].flatMap(({ deliveries }) => deliveries),
    );
  },

  upsert({ store, viewer }, { id, recordId, payload }) {
    const existing = store.visits.get(recordId);
    if (!existing) throw new Refusal("unknown_visit", "This visit has not reached the server yet");
    assertOwn(viewer, existing);
    const correction = { ...payload, updatedAt: earlier(payload.updatedAt, store.now) };
    const { visit, movements } = correctVisit(existing, id, correction, signatureRule(store));
    if (visit !== existing) store.visits.put(bookMovements(store, visit, movements));
  },
};
