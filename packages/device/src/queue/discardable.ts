import type { Reader } from "../store/Reader";
import type { PendingOp } from "./ops";

/** A rep answers for every visit, so neither a closed one nor the new physician that it names can be thrown away. */
export async function isDiscardable(db: Reader, op: PendingOp): Promise<boolean> {
  if (op.op === "delete") return true;
  if (op.entity === "visit") return op.payload.status === "in_progress";
  if (op.entity !== "physician") return true;
  const isNew = await db.rows(
    ["physicians"],
    "SELECT 1 FROM covered WHERE collection = 'physicians' AND id = ? AND doc IS NULL",
    op.recordId,
  );
  if (isNew.length === 0 || !op.payload.name) return true;
  return (await db.list("visits", "WHERE physician_id = ? LIMIT 1", op.recordId)).length === 0;
}
