import type { ExportKind, ExportQuery } from "@fieldvisit/shared";
import { type SQL, sql } from "drizzle-orm";
import { physicianScope, repScope, type Viewer } from "../../lib/scope";

interface ExportDefinition {
  /** The table whose rows are paged through. The joins and columns know a page of it as `t`. */
  table: SQL;
  scope: (viewer: Viewer) => SQL;
  /** A unique order that starts with an index, so that a late page costs no more than the first. */
  order: string[];
  where: (query: ExportQuery) => SQL;
  joins: SQL;
  /** Header and SQL expression. */
  columns: Record<string, string>;
}

const between = (day: SQL, { from, to }: ExportQuery): SQL =>
  sql`${day} between ${from ?? "-infinity"}::date and ${to ?? "infinity"}::date`;

const iso = (instant: string): string => `to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"')`;
const codeOf = (table: string): string => `coalesce(${table}.external_id, ${table}.id::text)`;

/** As a join, so that the database remembers each list: most visits share a few. */
const listOf = (column: string, table: string, ids: string): SQL =>
  sql.raw(`left join lateral (
    select string_agg(${column}, ' | ' order by ${column}) as list from ${table} where id = any(${ids})) ${table} on true`);

/** The limit keeps this an index look-up for each row, where a plain join might read the whole table for each page. */
const lookUp = (table: string, alias: string, id: string): SQL =>
  sql.raw(`left join lateral (select * from ${table} where id = ${id} limit 1) ${alias} on true`);

const ownedByRep = (viewer: Viewer): SQL => repScope(viewer, sql`rep_id`);
const rep = lookUp("users", "rep", "t.rep_id");
const physician = lookUp("physicians", "physician", "t.physician_id");
const lotAndProduct = (id: string): SQL =>
  sql`${lookUp("lots", "lot", id)} ${lookUp("products", "product", "lot.product_id")}`;

const repColumns = { repEmail: "rep.email", repName: "rep.name" };
const physicianColumns = { physician: codeOf("physician"), physicianName: "physician.name" };
const lotColumns = {
  product: codeOf("product"),
  productName: "product.name",
  lot: "lot.lot",
  expiry: "lot.expiry::text",
};

const VISIT_ORDER = ["local_date", "started_at", "id"];
// A delivery belongs to its visit's calendar day. The office's movements have no such day, and take UTC's.
const MOVEMENT_DAY = `coalesce((select local_date from visits where id = t.visit_id and t.type = 'delivery'), (t.at at time zone 'UTC')::date)`;

export const EXPORTS: Record<ExportKind, ExportDefinition> = {
  visits: {
    table: sql`visits`,
    scope: ownedByRep,
    order: VISIT_ORDER,
    where: (query) => between(sql`t.local_date`, query),
    joins: sql`${rep} ${physician}
      ${listOf("name", "products", "t.product_ids_presented")} ${listOf("title", "promotions", "t.promotion_ids")}`,
    columns: {
      id: "t.id",
      date: "t.local_date::text",
      ...repColumns,
      ...physicianColumns,
      status: "t.status",
      outcome: "t.outcome",
      startedAt: iso("t.started_at"),
      endedAt: iso("t.ended_at"),
      lat: "t.start_lat",
      lng: "t.start_lng",
      accuracyM: "round(t.accuracy_m)",
      distanceFromPhysicianM: "round(t.distance_from_physician_m)",
      products: "products.list",
      promotions: "promotions.list",
      samples: "t.units",
      flags: "array_to_string(t.flags, ' | ')",
      note: "t.note",
      nextStep: "t.next_step",
      missReason: "t.miss_reason",
    },
  },
  deliveries: {
    table: sql`visits`,
    scope: ownedByRep,
    order: VISIT_ORDER,
    where: (query) => sql`t.units > 0 and ${between(sql`t.local_date`, query)}`,
    joins: sql`${rep} ${physician}
      left join lateral jsonb_to_recordset(t.deliveries) delivery(id uuid, "stockLotId" uuid, qty integer) on true
      ${lotAndProduct('delivery."stockLotId"')}`,
    columns: {
      id: "delivery.id",
      date: "t.local_date::text",
      ...repColumns,
      ...physicianColumns,
      ...lotColumns,
      qty: "delivery.qty",
      // The receipt stays as it was signed, so it does not cover what a correction added.
      signer: `case when not t.corrections @> jsonb_build_array(jsonb_build_object('added', jsonb_build_array(jsonb_build_object('id', delivery.id))))
        then t.receipt ->> 'signerName' end`,
      visitId: "t.id",
    },
  },
  movements: {
    table: sql`movements`,
    scope: ownedByRep,
    order: ["rep_id", "tick", "id"],
    where: (query) => between(sql.raw(MOVEMENT_DAY), query),
    joins: sql`${rep} ${lotAndProduct("t.stock_lot_id")}`,
    columns: {
      id: "t.id",
      date: `${MOVEMENT_DAY}::text`,
      at: iso("t.at"),
      ...repColumns,
      ...lotColumns,
      type: "t.type",
      qty: "t.qty",
      reason: "t.reason",
      visitId: "t.visit_id",
    },
  },
  stock: {
    table: sql`lots`,
    scope: ownedByRep,
    order: ["rep_id", "product_id", "expiry", "id"],
    where: () => sql`true`,
    joins: sql`${rep} ${lotAndProduct("t.id")}`,
    columns: { ...repColumns, ...lotColumns, qtyOnHand: "t.qty_on_hand" },
  },
  physicians: {
    table: sql`physicians`,
    scope: physicianScope,
    order: ["id"],
    where: () => sql`t.merged_into is null`,
    joins: sql``,
    columns: {
      externalId: codeOf("t"),
      name: "t.name",
      specialty: "t.specialty",
      institution: "t.institution",
      address: "t.address",
      city: "t.city",
      phone: "t.phone",
      officeHours: "t.office_hours",
      lat: "t.lat",
      lng: "t.lng",
      status: "t.status",
    },
  },
};
