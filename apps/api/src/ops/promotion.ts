import { Refusal } from "@fieldvisit/shared";
import { type Handler, roles } from "./handler";

export const promotion: Handler<"promotion"> = {
  may: roles("admin"),

  async load({ store }, upserts, recordIds) {
    await store.promotions.load(recordIds);
    await store.products.load(upserts.flatMap((op) => op.payload.productIds));
  },

  upsert({ store }, { recordId, payload }) {
    if (payload.productIds.some((id) => !store.products.get(id))) {
      throw new Refusal("unknown_product", "One of the promotion's products is not in the catalog");
    }
    store.promotions.put({ ...payload, id: recordId, materialUrl: payload.materialUrl ?? null });
  },

  delete({ store }, { recordId }) {
    if (store.promotions.get(recordId)) store.remove("promotions", recordId, null);
  },
};
