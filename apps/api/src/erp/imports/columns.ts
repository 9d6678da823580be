import { allocationPayload, field, physicianFields, productPayload } from "@fieldvisit/shared";
import * as z from "zod";
import type { Columns } from "./lines";

type PhysicianText = "name" | "specialty" | "institution" | "address" | "city" | "phone" | "officeHours";

export type PhysicianValues = { externalId: string; lat?: number; lng?: number } & Partial<
  Record<PhysicianText, string>
>;
export type ProductValues = { externalId: string; name?: string; presentation?: string; active?: boolean };
export type AllocationValues = Record<"externalId" | "repEmail" | "product" | "lot" | "expiry", string> & {
  qty: number;
};
export type SalesValues = Record<"product" | "territory" | "period", string> & Record<"units" | "amount", number>;

const code = { type: "code", schema: field.externalId } as const;
const physician = physicianFields.shape;
const product = productPayload.shape;
const allocation = allocationPayload.shape;

export const physicianColumns: Columns<PhysicianValues> = {
  externalId: code,
  name: { type: "text", schema: physician.name, optional: true },
  specialty: { type: "text", schema: physician.specialty, optional: true },
  institution: { type: "text", schema: physician.institution, optional: true },
  address: { type: "text", schema: physician.address, optional: true },
  city: { type: "text", schema: physician.city, optional: true },
  phone: { type: "phone", schema: physician.phone, optional: true },
  officeHours: { type: "text", schema: physician.officeHours, optional: true },
  lat: { type: "coordinate", schema: physician.lat, optional: true },
  lng: { type: "coordinate", schema: physician.lng, optional: true },
};

export const productColumns: Columns<ProductValues> = {
  externalId: code,
  name: { type: "text", schema: product.name, optional: true },
  presentation: { type: "text", schema: product.presentation, optional: true },
  active: { type: "yesOrNo", schema: product.active, optional: true },
};

export const allocationColumns: Columns<AllocationValues> = {
  externalId: code,
  repEmail: { type: "text", schema: field.email },
  product: code,
  lot: { type: "code", schema: allocation.lot },
  expiry: { type: "day", schema: allocation.expiry },
  qty: { type: "count", schema: allocation.qty },
};

const UNITS = "Enter a whole number of at most 9 digits";
const AMOUNT = "Enter an amount of at most 13 digits before the decimal mark";

export const salesColumns: Columns<SalesValues> = {
  product: code,
  territory: { type: "text", schema: field.line(100) },
  period: {
    type: "month",
    schema: z.string().refine((month) => field.day.safeParse(`${month}-01`).success, "Check the year"),
  },
  units: { type: "count", schema: z.int(UNITS).gt(-1e9, UNITS).lt(1e9, UNITS) },
  amount: { type: "money", schema: z.number(AMOUNT).gt(-1e13, AMOUNT).lt(1e13, AMOUNT) },
};
