import type { Reader } from "../store/Reader";
import type { PendingOp } from "./ops";

/** A rep answers for every visit, so a closed one, its corrections and the new physician that it names are all kept. */
export async function isDiscardable(db: Reader, op: PendingOp): Promise<boolean> {
  if (op.op === "delete") return true;
  if (op.entity === "visit") return op.payload.status === "in_progress";
  if (op.entity === "visitCorrection") return false;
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
