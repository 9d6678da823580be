import { pings, positions } from "@fieldvisit/db";
import { earlier } from "@fieldvisit/shared";
import { subDays } from "date-fns/subDays";
import { sql } from "drizzle-orm";
import type { Services } from "../lib/services";
import type { Upsert } from "./handler";

const KEEP_DAYS = 90;

/** Pings are not synced, so they skip the clock and never wait for a writer. Each batch also clears some old ones. */
export async function recordPings({ database, now }: Services, repId: string, ops: Upsert<"ping">[]): Promise<void> {
  if (ops.length === 0) return;
  const time = now();
  const given = ops.map(({ id, payload }) => ({ ...payload, id, at: earlier(payload.at, time.toISOString()) }));
  await database.db.execute(sql`
    with expired as (
      delete from ${pings} where ctid = any(array(
        select ctid from ${pings} where at < ${subDays(time, KEEP_DAYS).toISOString()}
        order by at limit 1000 for update skip locked))
    ), added as (
      insert into ${pings} (rep_id, op_id, lat, lng, accuracy_m, at)
      select ${repId}, * from json_to_recordset(${JSON.stringify(given)})
        as given(id uuid, lat float8, lng float8, "accuracyM" float8, at timestamptz)
      on conflict do nothing returning *
    )
    insert into ${positions} (rep_id, lat, lng, accuracy_m, at)
    select rep_id, lat, lng, accuracy_m, at from added order by at desc limit 1
    on conflict (rep_id) do update
      set lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m, at = excluded.at
      where excluded.at >= positions.at`);
}
