import type { StockMovement } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import { bigint, check, date, index, integer, numeric, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, synced } from "./columns";

export const lots = pgTable(
  "lots",
  {
    ...synced,
    productId: uuid("product_id").notNull(),
    repId: uuid("rep_id").notNull(),
    lot: text().notNull(),
    expiry: date().notNull(),
    /** The sum of the lot's movements. */
    qtyOnHand: bigint("qty_on_hand", { mode: "number" }).notNull(),
    /** The sum of its positive movements, which no delivery can exceed. */
    qtyReceived: bigint("qty_received", { mode: "number" }).notNull(),
  },
  (table) => [
    index().on(table.tick),
    index().on(table.repId, table.tick),
    check("lots_never_negative", sql`qty_on_hand >= 0`),
  ],
);

/** Append-only. */
export const movements = pgTable(
  "movements",
  {
    ...synced,
    stockLotId: uuid("stock_lot_id").notNull(),
    repId: uuid("rep_id").notNull(),
    type: text().$type<StockMovement["type"]>().notNull(),
    qty: integer().notNull(),
    visitId: uuid("visit_id"),
    reason: text(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.repId, table.tick)],
);

/** The ERP's allocation lines that were imported, so that a file can be sent twice. */
export const importedAllocations = pgTable("imported_allocations", {
  externalId: text("external_id").primaryKey(),
  stockLotId: uuid("stock_lot_id").notNull(),
  qty: integer().notNull(),
});

export const sales = pgTable(
  "sales",
  {
    productId: uuid("product_id").notNull(),
    /** Matched to users' territories whatever its case. */
    territory: text().notNull(),
    /** YYYY-MM. */
    period: text().notNull(),
    units: bigint({ mode: "number" }).notNull(),
    amount: numeric({ mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.period, table.territory, table.productId] })],
);
