import { randomUUID } from "node:crypto";
import { physicians } from "@fieldvisit/db";
import { field, locationOf, newPhysician } from "@fieldvisit/shared";
import { addPhysician, editPhysician } from "../../store/physicians";
import { changesTo, identityCheck, loadByCode, missingName } from "./codes";
import { physicianColumns, type PhysicianValues } from "./columns";
import { CellError, eachLine, type Importer } from "./importer";

export const physicianImporter: Importer<PhysicianValues> = {
  columns: physicianColumns,

  async apply(run, lines) {
    const { store, viewer } = run;
    const codes = lines.map((line) => line.values.externalId);
    const find = await loadByCode(store.physicians, physicians.externalId, codes);
    const identityError = await identityCheck(store, physicians.externalId, lines);

    eachLine(run, lines, (line) => {
      const { externalId, lat, lng, ...details } = line.values;
      const known = find(externalId);
      const error = identityError(line, known);
      if (error) return error;
      if (typeof lat !== typeof lng) return new CellError(lat === undefined ? "lat" : "lng", field.HALF_A_LOCATION);
      const location = locationOf({ lat, lng });

      if (!known) {
        if (!details.name) return missingName;
        const payload = { specialty: "", ...details, ...location, externalId, updatedAt: store.now };
        addPhysician(store, newPhysician(randomUUID(), viewer, payload));
        return "create";
      }
      const changes = changesTo(known, { ...details, ...location });
      if (!changes) return "keep";
      // A location is one fact, so both of its halves take the new time.
      editPhysician(
        store,
        known,
        "lat" in changes || "lng" in changes ? { ...changes, ...location } : changes,
        store.now,
      );
      return "update";
    });
  },
};
