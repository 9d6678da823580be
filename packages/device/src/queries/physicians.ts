import { likeness, nameWords, phoneKey, type Physician, searchWords, type Visit } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";

export interface PhysicianSearch {
  /** Every word must appear in the name, specialty, city or end of the phone number, whatever its case or accents. */
  text?: string;
  specialty?: string;
  /** Approved and pending unless given. */
  statuses?: Physician["status"][];
  limit: number;
}

/** In order of name. The scan stays inside one index, and stops at the limit. */
export function searchPhysicians(db: Reader, search: PhysicianSearch): Promise<Physician[]> {
  const { text = "", specialty, statuses = ["approved", "pending"], limit } = search;
  const words = searchWords(text);
  const conditions = [
    `status IN (${statuses.map(() => "?").join(", ")})`,
    ...words.map(() => "instr(search_key, ?)"),
    ...(specialty ? ["specialty = ?"] : []),
  ];
  const params = [...statuses, ...words, ...(specialty ? [specialty] : []), limit];
  return db.list("physicians", `WHERE ${conditions.join(" AND ")} ORDER BY search_key LIMIT ?`, ...params);
}

/** Specialties in use, each once. */
export async function specialties(db: Reader): Promise<string[]> {
  const rows = await db.rows<{ specialty: string }>(
    ["physicians"],
    `SELECT specialty FROM physicians WHERE status != 'rejected' AND specialty != ''
     GROUP BY specialty ORDER BY specialty COLLATE NOCASE`,
  );
  return rows.map((row) => row.specialty);
}

export interface PhysicianCard {
  physician: Physician;
  /** The record that this duplicate was merged into. */
  successor: Physician | undefined;
}

export async function physicianCard(db: Reader, id: string): Promise<PhysicianCard | undefined> {
  const physician = await db.get("physicians", id);
  const successor = physician?.mergedInto ? await db.get("physicians", physician.mergedInto) : undefined;
  return physician && { physician, successor };
}

/** Newest first. */
export const visitsToPhysician = (db: Reader, physicianId: string): Promise<Visit[]> =>
  db.list("visits", "WHERE physician_id = ? ORDER BY started_at DESC", physicianId);

interface ProductUnits {
  productId: string | null;
  name: string | null;
  units: number;
}

/** Adds deliveries up by product, most first. Those from lots that the device does not hold come under no product. */
export const unitsByProduct = (db: Reader, deliveries: Visit["deliveries"]): Promise<ProductUnits[]> =>
  db.rows(
    ["lots", "products"],
    `SELECT products.id AS productId, products.doc ->> 'name' AS name, sum(line.value ->> 'qty') AS units
     FROM json_each(?) AS line
     LEFT JOIN lots ON lots.id = line.value ->> 'stockLotId'
     LEFT JOIN products ON products.id = lots.doc ->> 'productId'
     GROUP BY products.id ORDER BY units DESC, name`,
    JSON.stringify(deliveries),
  );

export async function pendingPhysicianCount(db: Reader): Promise<number> {
  const [row] = await db.rows<{ count: number }>(
    ["physicians"],
    "SELECT count(*) AS count FROM physicians WHERE status = 'pending'",
  );
  return row?.count ?? 0;
}

const MOST_CANDIDATES = 40;
const MOST_DUPLICATES = 5;

/** Approved physicians who may be the same person, the likeliest first. */
export async function likelyDuplicates(db: Reader, id: string): Promise<Physician[]> {
  const physician = await db.get("physicians", id);
  if (!physician) return [];
  const words = nameWords(physician.name);
  if (words.length === 0) return [];
  // SQL only narrows the field, within the search index; `likeness` judges. A shorter name is likelier to be part of this one.
  const shared = words.map((_, index) => `(instr(search_key, ?${index + 2}) > 0)`).join(" + ");
  const samePhone = "(?1 <> '' AND instr(search_key, ?1))";
  const candidates = await db.list(
    "physicians",
    `WHERE rowid IN (
       SELECT rowid FROM physicians INDEXED BY physicians_by_name
       WHERE status = 'approved' AND ${shared} + ${samePhone} >= ${Math.min(words.length, 2)}
       ORDER BY ${shared} + ${samePhone} DESC, instr(search_key, char(10)) LIMIT ${MOST_CANDIDATES})`,
    phoneKey(physician.phone),
    ...words,
  );
  return candidates
    .map((candidate) => ({ candidate, score: likeness(physician, candidate) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_DUPLICATES)
    .map(({ candidate }) => candidate);
}
