import * as z from "zod";
import { MAX_LIST_LENGTH, MAX_SIGNATURE_LENGTH } from "../limits";
import * as field from "./fields";

export const deliverySchema = z.object({ id: field.id, stockLotId: field.id, qty: field.quantity });

/** A signature's path is drawn in this box. */
export const SIGNATURE_BOX = { width: 600, height: 300 } as const;

export const receiptSchema = z.object({
  signerName: field.name,
  signedAt: field.instant,
  path: z
    .string()
    .max(MAX_SIGNATURE_LENGTH, "The signature is too long: clear it and sign again")
    .regex(/^[MmLlHhVvCcSsQqTtAaZzEe\d\s,.+-]+$/, "Sign in the box"),
});

const deliveries = z
  .array(deliverySchema)
  .max(MAX_LIST_LENGTH)
  .refine((lines) => new Set(lines.map((line) => line.id)).size === lines.length, "A delivery id is used twice");

const common = z.object({
  physicianId: field.id,
  routeId: field.id.nullish(),
  localDate: field.day,
  startedAt: field.instant,
  fixAt: field.instant.nullish(),
  mocked: z.boolean().default(false),
  distanceFromPhysicianM: field.metres.nullish(),
  productIdsPresented: field.idList.default([]),
  promotionIds: field.idList.default([]),
  note: field.longText.default(""),
  nextStep: field.longText.nullish(),
  deliveries: deliveries.default([]),
});

const fix = { startLat: field.latitude, startLng: field.longitude, accuracyM: field.metres };

const started = common.extend({ status: z.literal("in_progress"), ...fix });

const completed = common
  .extend({
    status: z.literal("completed"),
    ...fix,
    endedAt: field.instant,
    outcome: field.outcome,
    receipt: receiptSchema.nullish(),
  })
  .refine((visit) => visit.endedAt >= visit.startedAt, { path: ["endedAt"], error: "The end is before the start" })
  .refine((visit) => visit.outcome !== "absent" || visit.deliveries.length === 0, {
    path: ["deliveries"],
    error: "Samples cannot be delivered to an absent physician",
  });

const missed = common
  .extend({
    status: z.literal("missed"),
    startLat: fix.startLat.nullish(),
    startLng: fix.startLng.nullish(),
    accuracyM: fix.accuracyM.nullish(),
    missReason: field.reason,
  })
  .refine((visit) => visit.deliveries.length === 0, {
    path: ["deliveries"],
    error: "Samples cannot be delivered on a missed visit",
  });

export const visitPayload = z.discriminatedUnion("status", [started, completed, missed]);

export const visitCorrectionPayload = z
  .object({
    updatedAt: field.instant,
    note: field.optionalText(field.longText),
    nextStep: field.optionalText(field.longText),
    outcome: field.outcome.optional(),
    reason: field.optionalText(field.line(1000)),
    voidDeliveryIds: field.idList.default([]),
    deliveries: deliveries.default([]),
  })
  .refine((change) => Boolean(change.reason) || change.voidDeliveryIds.length + change.deliveries.length === 0, {
    path: ["reason"],
    error: "Give a reason for changing the samples",
  });

export type Delivery = z.infer<typeof deliverySchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type VisitPayload = z.infer<typeof visitPayload>;
export type VisitCorrectionPayload = z.infer<typeof visitCorrectionPayload>;
