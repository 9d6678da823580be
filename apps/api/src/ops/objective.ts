import { assertRepInView, type Handler, roles } from "./handler";

export const objective: Handler<"objective"> = {
  may: roles("admin"),

  async load({ store }, upserts, recordIds) {
    await store.objectives.load(recordIds);
    await store.users.load(upserts.map((op) => op.payload.repId));
  },

  upsert(batch, { recordId, payload }) {
    const { store } = batch;
    assertRepInView(batch, payload.repId);
    const existing = store.objectives.get(recordId);
    if (existing && existing.repId !== payload.repId) store.remove("objectives", recordId, existing.repId);
    store.objectives.put({ ...payload, id: recordId });
  },

  delete({ store }, { recordId }) {
    const existing = store.objectives.get(recordId);
    if (existing) store.remove("objectives", recordId, existing.repId);
  },
};
