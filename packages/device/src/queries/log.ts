import type { LogEntry } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";

type AuthoredLogEntry = LogEntry & { repName: string | undefined };

/** One representative's entries, or all that the device holds. The latest day comes first. */
export async function logEntries(
  db: Reader,
  { repId, limit }: { repId?: string; limit: number },
): Promise<AuthoredLogEntry[]> {
  const clause = "WHERE rep_id = coalesce(?, rep_id) ORDER BY day DESC, doc ->> 'updatedAt' DESC LIMIT ?";
  const entries = await db.list("logEntries", clause, repId ?? null, limit);
  const users = await db.byId("users", [...new Set(entries.map((entry) => entry.repId))]);
  return entries.map((entry) => ({ ...entry, repName: users.get(entry.repId)?.name }));
}
