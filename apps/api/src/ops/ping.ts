import { setTimeout as sleep } from "node:timers/promises";
import { type Database, pings, positions } from "@fieldvisit/db";
import { earlier, type Payload } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import type { Services } from "../lib/services";
import type { Upsert } from "./handler";

/** Pings that arrive within this time of a write share the next: a commit each would keep the embedded engine busy. */
const WRITE_GAP_MS = 100;

type Ping = Payload<"ping"> & { id: string; repId: string };

interface Group {
  /** Undefined once its write has begun. */
  gathering: Ping[] | undefined;
  written: Promise<void>;
  rested: Promise<void>;
}

const latestGroup = new WeakMap<Database, Group>();

/** In order of representative, so that two processes cannot deadlock. */
async function writePings({ database }: Services, given: Ping[]): Promise<void> {
  await database.db.execute(sql`
    with added as (
      insert into ${pings} (rep_id, op_id, lat, lng, accuracy_m, at)
      select * from json_to_recordset(${JSON.stringify(given)})
        as given("repId" uuid, id uuid, lat float8, lng float8, "accuracyM" float8, at timestamptz)
      order by "repId", id on conflict do nothing returning *
    )
    insert into ${positions} (rep_id, lat, lng, accuracy_m, at)
    select distinct on (rep_id) rep_id, lat, lng, accuracy_m, at from added order by rep_id, at desc
    on conflict (rep_id) do update
      set lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m, at = excluded.at
      where excluded.at >= positions.at`);
}

function nextGroup(services: Services, previous: Group | undefined): Group {
  const gathered: Ping[] = [];
  const written = Promise.resolve(previous?.rested).then(() => {
    group.gathering = undefined;
    return writePings(services, gathered);
  });
  const rest = (): Promise<void> => sleep(WRITE_GAP_MS);
  const group: Group = { gathering: gathered, written, rested: written.then(rest, rest) };
  return group;
}

/** Pings are not synced, so they skip the clock and never wait for a writer. Resolves once they are on disk. */
export async function recordPings(services: Services, repId: string, ops: Upsert<"ping">[]): Promise<void> {
  if (ops.length === 0) return;
  const latest = latestGroup.get(services.database);
  const group = latest?.gathering ? latest : nextGroup(services, latest);
  latestGroup.set(services.database, group);
  const now = services.now().toISOString();
  group.gathering?.push(...ops.map(({ id, payload }) => ({ ...payload, id, repId, at: earlier(payload.at, now) })));
  await group.written;
}
