import { physicians } from "@fieldvisit/db";
import { newPhysician, permittedEdit, Refusal } from "@fieldvisit/shared";
import { canSeePhysician } from "../lib/scope";
import { addPhysician, editPhysician, loadPhysicians, redirected } from "../store/physicians";
import { assertExternalIdUnique, type Handler, loadByExternalId } from "./handler";

export const physician: Handler<"physician"> = {
  may: () => true,

  async load({ store }, upserts, recordIds) {
    await loadPhysicians(store, recordIds);
    await loadByExternalId(store.physicians, physicians.externalId, upserts);
  },

  upsert({ store, viewer }, { recordId, payload }) {
    const existing = store.physicians.get(redirected(store, recordId));
    if (!existing) addPhysician(store, newPhysician(recordId, viewer, payload));
    else if (!canSeePhysician(viewer, existing)) throw new Refusal("forbidden", "Someone else added this physician");
    else editPhysician(store, existing, permittedEdit(existing, viewer.role, payload), payload.updatedAt);
    assertExternalIdUnique(store.physicians, payload.externalId);
  },
};
