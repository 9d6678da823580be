import type { Role } from "../schemas/fields";
import { type Payload, physicianFields, type PhysicianFields } from "../schemas/payloads";
import type { Physician, User } from "../schemas/records";
import { Refusal } from "../wire/errors";
import { distanceM, locationOf } from "./geo";
import { fold, withoutTitle } from "./search";

export type PhysicianEdit = Partial<Pick<Physician, keyof PhysicianFields>>;

const FIELDS = physicianFields.keyof().options;
export const REP_EDITABLE_FIELDS = ["phone", "address", "city", "officeHours"] as const;
const OPEN_TO_REPS = new Set<string>([...REP_EDITABLE_FIELDS, "lat", "lng"]);

function givenFields(payload: Payload<"physician">): PhysicianEdit {
  const given = FIELDS.filter((field) => payload[field] !== undefined).map((field) => [field, payload[field]]);
  const edit: PhysicianEdit = Object.fromEntries(given);
  return "lat" in edit && !locationOf(edit) ? { ...edit, lat: null, lng: null } : edit;
}

export function newPhysician(id: string, author: Pick<User, "id" | "role">, payload: Payload<"physician">): Physician {
  if (payload.name === undefined || payload.specialty === undefined) {
    throw new Refusal(
      "unknown_physician",
      "This physician is not on record, and a new one needs a name and a specialty",
    );
  }
  return {
    id,
    name: payload.name,
    specialty: payload.specialty,
    institution: "",
    address: "",
    city: "",
    phone: "",
    officeHours: "",
    lat: null,
    lng: null,
    externalId: null,
    ...givenFields(payload),
    status: author.role === "rep" ? "pending" : "approved",
    createdBy: author.id,
    mergedInto: null,
    reviewReason: null,
    updatedAt: payload.updatedAt,
  };
}

/** The fields that an edit sets, once it is known that this role may set them. */
export function permittedEdit(physician: Physician, role: Role, payload: Payload<"physician">): PhysicianEdit {
  if (payload.status && payload.status !== physician.status) {
    throw new Refusal("forbidden", "Only a review changes a physician's status");
  }
  const edit = givenFields(payload);
  if (role !== "rep") return edit;
  const changed = FIELDS.filter((field) => field in edit && edit[field] !== physician[field]);
  if (changed.some((field) => !OPEN_TO_REPS.has(field))) {
    throw new Refusal("forbidden", "A representative can change only the phone, address, city and office hours");
  }
  if (locationOf(physician) && changed.some((field) => field === "lat" || field === "lng")) {
    throw new Refusal("location_already_set", "This physician already has a location. Ask your supervisor to move it");
  }
  // A locked field that is only repeated must not count as a later edit, or it would beat a supervisor's.
  const open: readonly string[] = locationOf(physician) ? REP_EDITABLE_FIELDS : [...OPEN_TO_REPS];
  return Object.fromEntries(Object.entries(edit).filter(([field]) => open.includes(field)));
}

/** What an edit must carry: only what differs, so that it undoes nobody else's. Coordinates go as a pair. */
export function changedFields(before: PhysicianEdit, after: PhysicianEdit): PhysicianEdit {
  const differs = (field: keyof PhysicianEdit): boolean => field in after && after[field] !== before[field];
  const moved = differs("lat") || differs("lng");
  const changed = FIELDS.filter((field) => (field === "lat" || field === "lng" ? moved : differs(field)));
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}

/** The words of a name that tell people apart: no title, initials or particles. */
export const nameWords = (name: string): string[] => [...new Set(fold(withoutTitle(name)).match(/\p{L}{3,}/gu))];

/** The end of a number, which is the same with or without its country and trunk codes. Empty if it is too short to tell. */
export const phoneKey = (phone: string): string => /\d{7}$/.exec(phone.replace(/\D/g, ""))?.[0] ?? "";

const SAME_BUILDING_M = 150;

/** Higher for two records that are more likely one person, and 0 unless one name holds the other, or a phone and part of a name match. */
export function likeness(one: Physician, other: Physician): number {
  const [words, otherWords] = [nameWords(one.name), nameWords(other.name)];
  const shared = words.filter((word) => otherWords.includes(word)).length;
  // A phone alone is not enough: colleagues share a switchboard.
  const samePhone = shared > 0 && phoneKey(one.phone) !== "" && phoneKey(one.phone) === phoneKey(other.phone);
  // Two surnames in common are not enough: relatives have those.
  const holds = shared === Math.min(words.length, otherWords.length) && shared >= (words.length > 1 ? 2 : 1);
  if (!samePhone && !holds) return 0;
  const [here, there] = [locationOf(one), locationOf(other)];
  const nearby = here !== null && there !== null && distanceM(here, there) <= SAME_BUILDING_M;
  return 2 * shared + 3 * Number(samePhone) + Number(nearby) + Number(fold(one.specialty) === fold(other.specialty));
}

export function reviewedPhysician(physician: Physician, review: Payload<"physicianReview">): Physician {
  if (physician.status !== "pending") throw new Refusal("already_reviewed", "This physician has already been reviewed");
  return {
    ...physician,
    status: review.decision === "approve" ? "approved" : "rejected",
    mergedInto: review.decision === "merge" ? (review.mergeInto ?? null) : null,
    reviewReason: review.reason || null,
  };
}

/** Whether a new visit or stop may name this physician. One recorded before a rejection still counts. */
export const isVisitable = (physician: Pick<Physician, "status" | "createdBy">, repId: string): boolean =>
  physician.status === "approved" || (physician.status === "pending" && physician.createdBy === repId);
