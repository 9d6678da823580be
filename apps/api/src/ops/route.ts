import { isVisitable, Refusal, replacedStops, type Route } from "@fieldvisit/shared";
import { assertCanSeeRep } from "../lib/scope";
import { loadPhysicians, redirected } from "../store/physicians";
import { loadRoutesOn, loadVisitsOn, putRoute, routeOn } from "../store/routes";
import { assertRepInView, type Batch, type Handler, roles } from "./handler";

function withdraw({ store, viewer }: Batch, route: Route): void {
  assertCanSeeRep(viewer, route.repId);
  if (route.stops.some((stop) => stop.status !== "planned")) {
    throw new Refusal("route_has_visits", "This route already has a visit. Remove its other stops instead");
  }
  store.remove("routes", route.id, route.repId);
}

export const route: Handler<"route"> = {
  may: roles("supervisor", "admin"),

  async load({ store }, upserts, recordIds) {
    const payloads = upserts.map((op) => op.payload);
    await store.routes.load(recordIds);
    await store.users.load(payloads.map((payload) => payload.repId));
    await loadPhysicians(
      store,
      payloads.flatMap((payload) => payload.physicianIds),
    );
    await loadRoutesOn(store, payloads);
    await loadVisitsOn(store, payloads);
  },

  upsert(batch, { recordId, payload: { repId, date, physicianIds } }) {
    const { store } = batch;
    assertRepInView(batch, repId);
    const current = routeOn(store, repId, date);
    const named = store.routes.get(recordId);
    // The op moves the route that it names to another representative or date.
    if (named && named !== current) withdraw(batch, named);

    const stops = current?.stops ?? [];
    const wanted = physicianIds.map((id) => redirected(store, id));
    for (const id of wanted.filter((id) => !stops.some((stop) => stop.physicianId === id))) {
      const physician = store.physicians.get(id);
      if (!physician || !isVisitable(physician, repId)) {
        throw new Refusal(
          "unknown_physician",
          "A route takes approved physicians, and the representative's own pending ones",
        );
      }
    }
    // The day's route goes by the id that its latest sender knows.
    if (current && current !== named) store.remove("routes", current.id, repId);
    putRoute(store, { id: recordId, repId, date, stops: replacedStops(stops, wanted) });
  },

  delete(batch, { recordId }) {
    const existing = batch.store.routes.get(recordId);
    if (existing) withdraw(batch, existing);
  },
};
