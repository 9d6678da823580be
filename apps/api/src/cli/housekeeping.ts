import { type Db, materials, pings, positions, promotions, refreshTokens } from "@fieldvisit/db";
import { subDays } from "date-fns/subDays";
import { and, eq, lt, notExists, sql } from "drizzle-orm";

const PING_DAYS = 90;
// Material is uploaded before its promotion is saved, and that may wait on a device that is offline.
const UNUSED_MATERIAL_DAYS = 35;

/** Deletes what has outlived its use. Any number of processes may run it at once. */
export async function sweep(db: Db, now: Date): Promise<void> {
  const daysAgo = (days: number): string => subDays(now, days).toISOString();
  const itsPromotions = db
    .select()
    .from(promotions)
    .where(eq(promotions.materialUrl, sql`'/materials/' || ${materials.id}`));

  await db.delete(pings).where(lt(pings.at, daysAgo(PING_DAYS)));
  await db.delete(positions).where(lt(positions.at, daysAgo(PING_DAYS)));
  await db.delete(refreshTokens).where(lt(refreshTokens.expiresAt, daysAgo(0)));
  await db
    .delete(materials)
    .where(and(lt(materials.createdAt, daysAgo(UNUSED_MATERIAL_DAYS)), notExists(itsPromotions)));
}

/** Runs `job` now, and again `pauseMs` after each run. The function returned stops it, and waits for a run under way. */
export function repeat(
  job: () => Promise<void>,
  pauseMs: number,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let timer: NodeJS.Timeout;
  const run = async (): Promise<void> => {
    await job().catch(onError);
    timer = setTimeout(() => (running = run()), pauseMs);
  };
  let running = run();
  return () => running.then(() => clearTimeout(timer));
}
