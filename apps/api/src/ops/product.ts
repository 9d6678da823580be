import { products } from "@fieldvisit/db";
import { assertExternalIdUnique, type Handler, loadByExternalId, roles } from "./handler";

export const product: Handler<"product"> = {
  may: roles("admin"),

  async load({ store }, upserts, recordIds) {
    await store.products.load(recordIds);
    await loadByExternalId(store.products, products.externalId, upserts);
  },

  upsert({ store }, { recordId, payload }) {
    const { externalId = store.products.get(recordId)?.externalId ?? null } = payload;
    store.products.put({ ...payload, id: recordId, externalId });
    assertExternalIdUnique(store.products, externalId);
  },
};
