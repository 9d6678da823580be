import { routes, visits } from "@fieldvisit/db";
import { physicianRecord, Refusal, replacedStops, reviewedPhysician } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import { assertCanSeeRep } from "../lib/scope";
import { isAnyOf } from "../lib/sql";
import { loadRoutesOf, loadVisitsOn, putRoute, refreshStop } from "../store/routes";
import type { Store } from "../store/store";
import { type Handler, roles } from "./handler";

function moveVisitsAndStops(store: Store, fromId: string, toId: string): void {
  const moved = store.visits.all().filter((visit) => visit.physicianId === fromId);
  for (const visit of moved) store.visits.put({ ...visit, physicianId: toId });
  for (const route of store.routes.all()) {
    const physicianIds = route.stops.map((stop) => stop.physicianId);
    if (!physicianIds.includes(fromId)) continue;
    putRoute(store, {
      ...route,
      stops: replacedStops(
        [],
        physicianIds.map((id) => (id === fromId ? toId : id)),
      ),
    });
  }
  for (const visit of moved) refreshStop(store, { ...visit, physicianId: toId });
}

export const physicianReview: Handler<"physicianReview"> = {
  may: roles("supervisor", "admin"),

  async load({ store }, upserts, recordIds) {
    await store.physicians.load([...recordIds, ...upserts.map((op) => op.payload.mergeInto)]);
    const duplicates = upserts
      .filter((op) => op.payload.decision === "merge")
      .flatMap((op) => store.physicians.get(op.recordId) ?? [])
      .filter((physician) => physician.status === "pending");
    if (duplicates.length === 0) return;

    const ids = duplicates.map((physician) => physician.id);
    await loadRoutesOf(store, await store.visits.loadWhere(isAnyOf(visits.physicianId, ids)));
    // A pending physician can only be on the routes of whoever added them.
    const stopped = sql`${isAnyOf(
      routes.repId,
      duplicates.map((physician) => physician.createdBy),
    )} and exists
      (select from jsonb_array_elements(${routes.stops}) stop where ${isAnyOf(sql`stop ->> 'physicianId'`, ids)})`;
    await loadVisitsOn(store, await store.routes.loadWhere(stopped));
  },

  upsert({ store, viewer }, { recordId, payload }) {
    const pending = store.physicians.get(recordId);
    if (!pending) throw new Refusal("unknown_physician", "This physician is not on record");
    if (pending.status !== "approved") assertCanSeeRep(viewer, pending.createdBy);
    const reviewed = reviewedPhysician(pending, payload);
    if (reviewed.mergedInto) {
      if (store.physicians.get(reviewed.mergedInto)?.status !== "approved") {
        throw new Refusal("merge_target", "Choose an approved physician to merge into");
      }
      moveVisitsAndStops(store, recordId, reviewed.mergedInto);
    }
    store.physicians.put({ ...pending, ...reviewed });
    store.news.reviewed.push(physicianRecord.parse(reviewed));
  },
};
