import * as z from "zod";
import { logType, metric, outcome, physicianStatus, role } from "./fields";

// These describe what the server sends. Input is checked by the payload schemas.
const id = z.guid();
const day = z.iso.date();
const instant = z.iso.datetime();
const text = z.string();

export const userRecord = z.object({
  id,
  email: text,
  name: text,
  role,
  supervisorId: id.nullable(),
  active: z.boolean(),
  territory: text,
});

export const physicianRecord = z.object({
  id,
  name: text,
  specialty: text,
  institution: text,
  address: text,
  city: text,
  phone: text,
  officeHours: text,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  status: physicianStatus,
  createdBy: id,
  externalId: text.nullable(),
  mergedInto: id.nullable(),
  reviewReason: text.nullable(),
  updatedAt: instant,
});

const productRecord = z.object({
  id,
  name: text,
  presentation: text,
  externalId: text.nullable(),
  active: z.boolean(),
  signatureRequired: z.boolean(),
});

const lotRecord = z.object({ id, productId: id, repId: id, lot: text, expiry: day, qtyOnHand: z.int() });

export const movementRecord = z.object({
  id,
  stockLotId: id,
  repId: id,
  type: z.enum(["allocation", "delivery", "adjustment"]),
  qty: z.int(),
  visitId: id.nullable(),
  reason: text.nullable(),
  at: instant,
});

const promotionRecord = z.object({
  id,
  title: text,
  productIds: z.array(id),
  startDate: day,
  endDate: day,
  materialUrl: text.nullable(),
  description: text,
});

const stopStatus = z.enum(["planned", "in_progress", "completed", "missed"]);
const routeRecord = z.object({
  id,
  repId: id,
  date: day,
  stops: z.array(z.object({ physicianId: id, order: z.int(), status: stopStatus })),
});

const objectiveRecord = z.object({ id, repId: id, periodStart: day, periodEnd: day, metric, target: z.int() });

const logEntryRecord = z.object({ id, repId: id, date: day, type: logType, text, updatedAt: instant });

const visitFlag = z.enum([
  "off-site",
  "no-physician-location",
  "low-accuracy",
  "stale-fix",
  "mock-location",
  "left-open",
  "unsigned",
  "corrected",
  "clock-skew",
  "stock-shortfall",
]);

const delivery = z.object({ id, stockLotId: id, qty: z.int() });

const correction = z.object({
  /** The id of the op that made it. */
  id,
  at: instant,
  reason: text.nullable(),
  changes: z.array(z.object({ field: z.enum(["note", "nextStep", "outcome"]), from: text, to: text })),
  voided: z.array(delivery),
  added: z.array(delivery),
});

export const visitRecord = z.object({
  id,
  repId: id,
  physicianId: id,
  routeId: id.nullable(),
  status: z.enum(["in_progress", "completed", "missed"]),
  localDate: day,
  startedAt: instant,
  endedAt: instant.nullable(),
  startLat: z.number().nullable(),
  startLng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  fixAt: instant.nullable(),
  mocked: z.boolean(),
  distanceFromPhysicianM: z.number().nullable(),
  outcome: outcome.nullable(),
  productIdsPresented: z.array(id),
  promotionIds: z.array(id),
  note: text,
  nextStep: text,
  missReason: text.nullable(),
  deliveries: z.array(delivery),
  receipt: z.object({ signerName: text, signedAt: instant, path: text }).nullable(),
  corrections: z.array(correction),
  flags: z.array(visitFlag),
});

export const messageRecord = z.object({
  id,
  fromUserId: id,
  toUserId: id,
  text,
  createdAt: instant,
  readAt: instant.nullable(),
});

/** Everything that `GET /sync` carries, by collection. */
export const recordSchemas = {
  users: userRecord,
  physicians: physicianRecord,
  products: productRecord,
  lots: lotRecord,
  movements: movementRecord,
  promotions: promotionRecord,
  routes: routeRecord,
  objectives: objectiveRecord,
  logEntries: logEntryRecord,
  visits: visitRecord,
  messages: messageRecord,
};

export type Collection = keyof typeof recordSchemas;
export type Records = { [C in Collection]: z.infer<(typeof recordSchemas)[C]> };
export const COLLECTIONS = Object.keys(recordSchemas) as Collection[];

export type User = Records["users"];
export type Physician = Records["physicians"];
export type Product = Records["products"];
export type StockLot = Records["lots"];
export type StockMovement = Records["movements"];
export type Promotion = Records["promotions"];
export type Route = Records["routes"];
export type Objective = Records["objectives"];
export type LogEntry = Records["logEntries"];
export type Visit = Records["visits"];
export type Message = Records["messages"];
export type RouteStop = Route["stops"][number];
export type StopStatus = z.infer<typeof stopStatus>;
export type VisitFlag = z.infer<typeof visitFlag>;
export type Correction = z.infer<typeof correction>;
