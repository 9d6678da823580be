import { ALREADY_CLOSED } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import type { PendingOp } from "./ops";

/** A rep answers for every visit, so a closed one, samples added to it and the new physician that it names are all kept. */
export async function isDiscardable(db: Reader, op: PendingOp): Promise<boolean> {
  if (op.op === "delete") return true;
  // With that code the server holds the visit: an earlier version got through, and its reply was lost.
  if (op.entity === "visit") return op.payload.status === "in_progress" || op.errorCode === ALREADY_CLOSED;
  if (op.entity === "visitCorrection") return op.payload.deliveries.length === 0;
  if (op.entity !== "physician" || !op.payload.name) return true;
  const visits = await db.rows(
    ["queue"],
    `SELECT 1 FROM ops WHERE state = 'waiting' AND entity = 'visit' AND payload ->> 'physicianId' = ?
     UNION ALL SELECT 1 FROM draft WHERE doc ->> 'physicianId' = ?`,
    op.recordId,
    op.recordId,
  );
  return visits.length === 0;
}
