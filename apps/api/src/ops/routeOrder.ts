import { Refusal, reorderedStops } from "@fieldvisit/shared";
import { redirected } from "../store/physicians";
import { assertOwn, type Handler, roles } from "./handler";

export const routeOrder: Handler<"routeOrder"> = {
  may: roles("rep"),

  async load({ store }, upserts, recordIds) {
    await store.routes.load(recordIds);
    await store.loadRemovals(recordIds);
    await store.physicians.load(upserts.flatMap((op) => op.payload.physicianIds));
  },

  upsert({ store, viewer }, { recordId, payload }) {
    const route = store.routes.get(recordId);
    // Withdrawn while the phone was offline: there is nothing left to order, and nothing for the user to mend.
    if (route?.repId !== viewer.id && store.removalsOf("routes", recordId, viewer.id).length > 0) return;
    if (!route) throw new Refusal("unknown_route", "This route is not on record");
    assertOwn(viewer, route);
    const physicianIds = payload.physicianIds.map((id) => redirected(store, id));
    store.routes.put({ ...route, stops: reorderedStops(route.stops, physicianIds) });
  },
};
