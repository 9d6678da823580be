import {
  type DeletableEntity,
  emptyLot,
  type Entity,
  newPhysician,
  officeMovement,
  permittedEdit,
  Refusal,
  reorderedStops,
  replacedStops,
  reviewedPhysician,
} from "@fieldvisit/shared";
import { type Effect, existing } from "./effect";
import type { Overlay } from "./Overlay";
import { discardVisitEffect, visitCorrectionEffect, visitEffect } from "./visitEffects";

export const upsertEffects: { [E in Entity]: Effect<E> } = {
  visit: visitEffect,
  visitCorrection: visitCorrectionEffect,

  async physician(overlay, { recordId, payload }) {
    const author = await overlay.db.me();
    const stored = await overlay.db.get("physicians", recordId);
    await overlay.put(
      "physicians",
      stored ? { ...stored, ...permittedEdit(stored, author.role, payload) } : newPhysician(recordId, author, payload),
    );
  },

  async physicianReview(overlay, { recordId, payload }) {
    await overlay.put("physicians", reviewedPhysician(await existing(overlay, "physicians", recordId), payload));
  },

  async route(overlay, { recordId, payload: { repId, date, physicianIds } }) {
    const [stored] = await overlay.db.list("routes", "WHERE day = ? AND rep_id = ?", date, repId);
    const stops = replacedStops(stored?.stops ?? [], physicianIds);
    if (stored && stored.id !== recordId) await overlay.delete("routes", stored.id);
    await overlay.put("routes", { id: recordId, repId, date, stops });
  },

  async routeOrder(overlay, { recordId, payload }) {
    const route = await existing(overlay, "routes", recordId);
    await overlay.put("routes", { ...route, stops: reorderedStops(route.stops, payload.physicianIds) });
  },

  logEntry: (overlay, { recordId, payload }) =>
    overlay.put("logEntries", { id: recordId, repId: overlay.db.userId, ...payload }),

  async message(overlay, { recordId, createdAt, payload }) {
    if (await overlay.db.get("messages", recordId)) return;
    await overlay.put("messages", { id: recordId, fromUserId: overlay.db.userId, ...payload, createdAt, readAt: null });
  },

  async messageRead(overlay, { recordId, createdAt, payload }) {
    const last = await existing(overlay, "messages", payload.upTo);
    const clause = "WHERE from_id = ? AND to_id = ? AND created_at <= ? AND read_at IS NULL";
    const unread = await overlay.db.list("messages", clause, recordId, overlay.db.userId, last.createdAt);
    await overlay.put("messages", ...unread.map((message) => ({ ...message, readAt: createdAt })));
  },

  // Positions are sent, and never shown from the device store.
  ping: () => Promise.resolve(),

  async product(overlay, { recordId, payload }) {
    const externalId = (await overlay.db.get("products", recordId))?.externalId ?? null;
    await overlay.put("products", { id: recordId, externalId, ...payload });
  },

  promotion: (overlay, { recordId, payload }) =>
    overlay.put("promotions", { id: recordId, ...payload, materialUrl: payload.materialUrl ?? null }),

  objective: (overlay, { recordId, payload }) => overlay.put("objectives", { id: recordId, ...payload }),

  async stockMovement(overlay, { recordId, createdAt, payload }) {
    const lot = payload.type === "allocation" ? emptyLot(payload) : await existing(overlay, "lots", payload.stockLotId);
    if (payload.qty < -lot.qtyOnHand) throw new Refusal("below_zero", "This would take the lot below zero");
    if (!(await overlay.db.get("lots", lot.id))) await overlay.put("lots", lot);
    await overlay.moveStock([officeMovement(recordId, lot, payload, createdAt)]);
  },
};

export const deleteEffects: Record<DeletableEntity, (overlay: Overlay, recordId: string) => Promise<void>> = {
  visit: discardVisitEffect,
  async route(overlay, id) {
    const route = await overlay.db.get("routes", id);
    if (route?.stops.some((stop) => stop.status !== "planned")) {
      throw new Refusal("route_has_visits", "A route that has a visit cannot be deleted");
    }
    await overlay.delete("routes", id);
  },
  logEntry: (overlay, id) => overlay.delete("logEntries", id),
  promotion: (overlay, id) => overlay.delete("promotions", id),
  objective: (overlay, id) => overlay.delete("objectives", id),
};
