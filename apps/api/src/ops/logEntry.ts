import { earlier, later } from "@fieldvisit/shared";
import { assertOwn, type Handler, roles } from "./handler";

export const logEntry: Handler<"logEntry"> = {
  may: roles("rep"),

  async load({ store }, _upserts, recordIds) {
    await store.logEntries.load(recordIds);
    await store.loadRemovals(recordIds);
  },

  upsert({ store, viewer }, { recordId, payload }) {
    const existing = store.logEntries.get(recordId);
    assertOwn(viewer, existing);
    const updatedAt = earlier(payload.updatedAt, store.now);
    const lost = existing
      ? updatedAt < existing.updatedAt
      : store.removalsOf("logEntries", recordId, viewer.id).some((removal) => updatedAt <= removal.at);
    if (!lost) store.logEntries.put({ ...payload, id: recordId, repId: viewer.id, updatedAt });
  },

  delete({ store, viewer }, { recordId, createdAt }) {
    const existing = store.logEntries.get(recordId);
    assertOwn(viewer, existing);
    store.remove("logEntries", recordId, viewer.id, later(earlier(createdAt, store.now), existing?.updatedAt ?? ""));
  },
};
