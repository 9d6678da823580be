import { HISTORY_DAYS, shiftDay } from "@fieldvisit/shared";
import type { Writer } from "../store/Writer";

const SETTLED_OP_DAYS = 35;

/** Drops history that has left the user's window. Days are the server's, so a wrong device clock erases nothing. */
export async function pruneHistory(db: Writer, serverDay: string): Promise<void> {
  const oldest = shiftDay(serverDay, -HISTORY_DAYS[(await db.me()).role]);
  for (const collection of ["visits", "routes", "logEntries"] as const) {
    await db.run([collection], `DELETE FROM ${collection} WHERE day < ?`, oldest);
  }
  await db.run(["movements"], "DELETE FROM movements WHERE at < ?", oldest);
  await db.run([], "DELETE FROM ops WHERE state = 'settled' AND settled_at < ?", shiftDay(serverDay, -SETTLED_OP_DAYS));
}
