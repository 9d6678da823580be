import { randomUUID } from "node:crypto";
import { importedAllocations, users } from "@fieldvisit/db";
import { emptyLot, type Payload, officeMovement, type StockLot } from "@fieldvisit/shared";
import { isAnyOf } from "../../lib/sql";
import { addMovement } from "../../store/stock";
import type { Store } from "../../store/store";
import { insertAll } from "../../store/tables";
import { quoted } from "../findings";
import { identityCheck, loadProducts } from "./codes";
import { allocationColumns, type AllocationValues } from "./columns";
import { CellError, eachLine, type Importer } from "./importer";
import type { Line } from "./lines";

type Imported = typeof importedAllocations.$inferSelect;

interface Allocation {
  payload: Extract<Payload<"stockMovement">, { type: "allocation" }>;
  lot: StockLot;
}

type ResolvedLine = Line<AllocationValues> & { allocation: Allocation | CellError };

async function resolve(store: Store, lines: Line<AllocationValues>[]): Promise<ResolvedLine[]> {
  const emails = [...new Set(lines.map((line) => line.values.repEmail))];
  const reps = new Map((await store.users.loadWhere(isAnyOf(users.email, emails))).map((user) => [user.email, user]));
  const findProduct = await loadProducts(
    store,
    lines.map((line) => line.values.product),
  );

  const allocationOf = ({ repEmail, product: code, lot, expiry, qty }: AllocationValues): Allocation | CellError => {
    const rep = reps.get(repEmail);
    const product = findProduct(code);
    if (!rep) return new CellError("repEmail", `No user has the e-mail ${repEmail}. Check it, or add them first`);
    if (product instanceof CellError) return product;
    const payload = { type: "allocation", repId: rep.id, productId: product.id, lot, expiry, qty } as const;
    return { payload, lot: emptyLot(payload) };
  };
  return lines.map((line) => ({ ...line, allocation: allocationOf(line.values) }));
}

function changedLine(store: Store, before: Imported, { payload, lot }: Allocation): CellError | undefined {
  if (before.stockLotId === lot.id && before.qty === payload.qty) return undefined;
  const held = store.lots.get(before.stockLotId);
  const was = `${before.qty} of lot ${held?.lot} (expiry ${held?.expiry})`;
  const cause = `Line ${quoted(before.externalId)} has changed since it was imported as ${was}`;
  const column = before.stockLotId === lot.id ? "qty" : "externalId";
  return new CellError(column, `${cause}. Correct stock with an adjustment, or give the line a new code`);
}

export const allocationImporter: Importer<AllocationValues> = {
  columns: allocationColumns,

  async apply(run, lines) {
    const { store } = run;
    const codes = lines.map((line) => line.values.externalId);
    const earlier = await store.tx
      .select()
      .from(importedAllocations)
      .where(isAnyOf(importedAllocations.externalId, codes));
    const imported = new Map(earlier.map((line) => [line.externalId, line]));
    const resolved = await resolve(store, lines);
    const identityError = await identityCheck(store, importedAllocations.externalId, lines);
    await store.lots.load([
      ...earlier.map((line) => line.stockLotId),
      ...resolved.map(({ allocation }) => (allocation instanceof CellError ? null : allocation.lot.id)),
    ]);

    const added: Imported[] = [];
    eachLine(run, resolved, (line) => {
      const { externalId, repEmail, qty } = line.values;
      const before = imported.get(externalId);
      const allocation = identityError(line, before) ?? line.allocation;
      if (allocation instanceof CellError) return allocation;
      if (before) return changedLine(store, before, allocation) ?? "keep";
      const { payload, lot } = allocation;
      if (store.users.get(payload.repId)?.role !== "rep")
        return new CellError("repEmail", `${repEmail} is not a representative`);
      addMovement(store, lot, officeMovement(randomUUID(), lot, payload, store.now));
      added.push({ externalId, stockLotId: lot.id, qty });
      return "create";
    });
    return () => insertAll(store.tx, importedAllocations, added);
  },
};
