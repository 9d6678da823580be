import { randomUUID } from "node:crypto";
import { products } from "@fieldvisit/db";
import { changesTo, identityCheck, loadByCode, missingName } from "./codes";
import { productColumns, type ProductValues } from "./columns";
import { eachLine, type Importer } from "./importer";

const DEFAULTS = { presentation: "", active: true, signatureRequired: false };

export const productImporter: Importer<ProductValues> = {
  columns: productColumns,

  async apply(run, lines) {
    const { store } = run;
    const codes = lines.map((line) => line.values.externalId);
    const find = await loadByCode(store.products, products.externalId, codes);
    const identityError = await identityCheck(store, products.externalId, lines);

    eachLine(run, lines, (line) => {
      const { externalId, ...details } = line.values;
      const known = find(externalId);
      const error = identityError(line, known);
      if (error) return error;

      if (!known) {
        if (!details.name) return missingName;
        store.products.put({ ...DEFAULTS, ...details, id: randomUUID(), name: details.name, externalId });
        return "create";
      }
      const changes = changesTo(known, details);
      if (!changes) return "keep";
      store.products.put({ ...known, ...changes });
      return "update";
    });
  },
};
