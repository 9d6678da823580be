import { earlier, emptyLot, lotIdOf, officeMovement, type Payload, Refusal, type StockLot } from "@fieldvisit/shared";
import { addMovement } from "../store/stock";
import { assertRepInView, type Batch, type Handler, roles } from "./handler";

function lotOf(batch: Batch, payload: Payload<"stockMovement">): StockLot {
  if (payload.type === "adjustment") {
    const lot = batch.store.lots.get(payload.stockLotId);
    if (!lot) throw new Refusal("unknown_lot", "This lot is not on record");
    return lot;
  }
  assertRepInView(batch, payload.repId);
  if (!batch.store.products.get(payload.productId))
    throw new Refusal("unknown_product", "Choose a product from the catalog");
  return emptyLot(payload);
}

export const stockMovement: Handler<"stockMovement"> = {
  may: roles("admin"),

  async load({ store }, upserts, recordIds) {
    const payloads = upserts.map((op) => op.payload);
    const allocations = payloads.filter((payload) => payload.type === "allocation");
    await store.movements.load(recordIds);
    await store.users.load(allocations.map((allocation) => allocation.repId));
    await store.products.load(allocations.map((allocation) => allocation.productId));
    await store.lots.load(
      payloads.map((payload) => (payload.type === "allocation" ? lotIdOf(payload) : payload.stockLotId)),
    );
  },

  upsert(batch, { recordId, payload, createdAt }) {
    const { store } = batch;
    const lot = lotOf(batch, payload);
    const existing = store.movements.get(recordId);
    if (existing?.stockLotId === lot.id && existing.type === payload.type && existing.qty === payload.qty) return;
    addMovement(store, lot, officeMovement(recordId, lot, payload, earlier(createdAt, store.now)));
  },
};
