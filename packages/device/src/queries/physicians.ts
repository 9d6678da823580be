import { type Physician, searchWords } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";

export interface PhysicianSearch {
  /** Every word must appear in the name, specialty or city, whatever its case or accents. */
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
