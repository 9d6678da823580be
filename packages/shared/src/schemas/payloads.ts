import * as z from "zod";
import { MAX_QUANTITY } from "../limits";
import * as field from "./fields";
import { visitCorrectionPayload, visitPayload } from "./visitPayloads";

/** Everything that can be typed about a physician. Forms pick from it. */
export const physicianFields = z.object({
  name: field.name,
  specialty: field.name,
  institution: field.line(200).optional(),
  address: field.line(300).optional(),
  city: field.line(100).optional(),
  phone: field.phone.optional(),
  officeHours: field.line(200).optional(),
  lat: field.latitude.nullish(),
  lng: field.longitude.nullish(),
  externalId: field.externalId,
});

const { institution, address, city, phone, officeHours } = physicianFields.required().shape;

export const physicianPayload = physicianFields
  .partial()
  .extend({
    institution: field.optionalText(institution),
    address: field.optionalText(address),
    city: field.optionalText(city),
    phone: field.optionalText(phone),
    officeHours: field.optionalText(officeHours),
    updatedAt: field.instant,
    status: field.physicianStatus.optional(),
  })
  .refine(({ lat, lng }) => typeof lat === typeof lng, { path: ["lng"], error: field.HALF_A_LOCATION });

const physicianReviewPayload = z
  .object({
    decision: z.enum(["approve", "reject", "merge"]),
    mergeInto: field.id.nullish(),
    reason: field.line(1000).nullish(),
  })
  .refine((review) => review.decision !== "merge" || Boolean(review.mergeInto), {
    path: ["mergeInto"],
    error: "Choose the physician to merge into",
  });

/** Our own screens ask for a reason, though the op does not. */
export const rejectionForm = z.object({ reason: field.reason });

const repId = z.guid("Choose a representative").toLowerCase();

export const routePayload = z.object({ repId, date: field.day, physicianIds: field.idList });
const routeOrderPayload = z.object({ physicianIds: field.idList });

export const logEntryPayload = z.object({
  date: field.day,
  type: field.logType,
  text: field.requiredText,
  updatedAt: field.instant,
});

export const messagePayload = z.object({ toUserId: field.id, text: field.requiredText });
const messageReadPayload = z.object({ upTo: field.id });

const pingPayload = z.object({
  lat: field.latitude,
  lng: field.longitude,
  accuracyM: field.metres,
  at: field.instant,
});

export const productPayload = z.object({
  name: field.name,
  presentation: field.line(200),
  active: z.boolean(),
  externalId: field.externalId,
  signatureRequired: z.boolean().default(false),
});

/** Material that our own server holds. Any other address is an outside link, and never gets the token. */
export const isOwnMaterial = (url: string): boolean => /^\/materials\/[0-9a-f-]{36}$/.test(url);
const webLink = z.url({ protocol: /^https?$/ });

export const promotionPayload = z
  .object({
    title: field.name,
    productIds: field.idList,
    startDate: field.day,
    endDate: field.day,
    description: field.longText,
    materialUrl: field
      .line(2000)
      .refine(
        (url) => !url || isOwnMaterial(url) || webLink.safeParse(url).success,
        "Enter a link that starts with https://",
      )
      .transform((url) => url || null)
      .nullish(),
  })
  .refine((promotion) => promotion.endDate >= promotion.startDate, {
    path: ["endDate"],
    error: field.END_BEFORE_START,
  });

export const objectivePayload = z
  .object({ repId, periodStart: field.day, periodEnd: field.day, metric: field.metric, target: field.quantity })
  .refine((objective) => objective.periodEnd >= objective.periodStart, {
    path: ["periodEnd"],
    error: field.END_BEFORE_START,
  });

export const allocationPayload = z.object({
  type: z.literal("allocation"),
  repId,
  productId: z.guid("Choose a product").toLowerCase(),
  lot: field.requiredLine(60, "Enter the lot number"),
  expiry: field.day,
  qty: field.quantity,
});

const ADJUSTMENT = "Enter a whole number other than 0, negative to take stock away";
export const adjustmentPayload = z.object({
  type: z.literal("adjustment"),
  stockLotId: field.id,
  qty: z.int(ADJUSTMENT).refine((qty) => qty !== 0 && Math.abs(qty) <= MAX_QUANTITY, ADJUSTMENT),
  reason: field.reason,
});

/** The payload of an `upsert`, by op entity. The device checks it before queueing, and the server on arrival. */
export const payloadSchemas = {
  visit: visitPayload,
  visitCorrection: visitCorrectionPayload,
  physician: physicianPayload,
  physicianReview: physicianReviewPayload,
  route: routePayload,
  routeOrder: routeOrderPayload,
  logEntry: logEntryPayload,
  message: messagePayload,
  messageRead: messageReadPayload,
  ping: pingPayload,
  product: productPayload,
  promotion: promotionPayload,
  objective: objectivePayload,
  stockMovement: z.discriminatedUnion("type", [allocationPayload, adjustmentPayload]),
};

export type Entity = keyof typeof payloadSchemas;
export type DeletableEntity = Extract<Entity, "visit" | "route" | "logEntry" | "promotion" | "objective">;
export type Payload<E extends Entity> = z.output<(typeof payloadSchemas)[E]>;
export type PayloadInput<E extends Entity> = z.input<(typeof payloadSchemas)[E]>;
export type PhysicianFields = z.output<typeof physicianFields>;
