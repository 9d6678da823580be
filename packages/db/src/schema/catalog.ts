import type { Physician, PhysicianFields } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { bytes, instant, synced } from "./columns";

export const physicians = pgTable(
  "physicians",
  {
    ...synced,
    name: text().notNull(),
    specialty: text().notNull(),
    institution: text().notNull(),
    address: text().notNull(),
    city: text().notNull(),
    phone: text().notNull(),
    officeHours: text("office_hours").notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    status: text().$type<Physician["status"]>().notNull(),
    createdBy: uuid("created_by").notNull(),
    externalId: text("external_id"),
    mergedInto: uuid("merged_into"),
    reviewReason: text("review_reason"),
    updatedAt: instant("updated_at").notNull(),
    createdAt: instant("created_at").notNull(),
    /** When each field was last edited. One that never was dates from `createdAt`. */
    fieldTimes: jsonb("field_times").$type<Partial<Record<keyof PhysicianFields, string>>>().notNull(),
  },
  (table) => [
    index().on(table.tick),
    index()
      .on(table.externalId)
      .where(sql`external_id is not null`),
  ],
);

export const products = pgTable(
  "products",
  {
    ...synced,
    name: text().notNull(),
    presentation: text().notNull(),
    externalId: text("external_id"),
    active: boolean().notNull(),
    signatureRequired: boolean("signature_required").notNull(),
  },
  (table) => [index().on(table.tick), index().on(table.externalId)],
);

export const promotions = pgTable(
  "promotions",
  {
    ...synced,
    title: text().notNull(),
    productIds: uuid("product_ids").array().notNull(),
    startDate: date("start_date").notNull(),
    endDate: date("end_date").notNull(),
    materialUrl: text("material_url"),
    description: text().notNull(),
  },
  (table) => [index().on(table.tick)],
);

export const materials = pgTable("materials", {
  id: uuid().primaryKey(),
  createdBy: uuid("created_by").notNull(),
  createdAt: instant("created_at").notNull(),
});

export const materialPages = pgTable(
  "material_pages",
  {
    materialId: uuid("material_id")
      .notNull()
      .references(() => materials.id, { onDelete: "cascade" }),
    /** From 1. */
    page: integer().notNull(),
    /** WebP. */
    image: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.materialId, table.page] })],
);
