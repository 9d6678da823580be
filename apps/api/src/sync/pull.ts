import { clock, type Db, lots, movements, planByIndex, queryRows, removals, reusable } from "@fieldvisit/db";
import type { Collection } from "@fieldvisit/shared";
import { type SQL, sql } from "drizzle-orm";
import { repScope, type Viewer } from "../lib/scope";
import type { Services } from "../lib/services";
import { jsonArray, recordList, tableOf } from "../store/tables";
import { removalScope, stillRemoved, type Visibility, visibilityFor } from "./visibility";

/** A page runs on to the end of the tick that holds this row. */
const PAGE_ROWS = 3000;
/** `remaining` counts no further, so that a page costs the same however much follows it. */
const LOOK_AHEAD_ROWS = 10_000;

type Part = Collection | "removed";

interface Pull {
  tx: Db;
  viewer: Viewer;
  visibility: Visibility;
  since: number;
}

interface Page {
  cursor: number;
  remaining: number;
  /** Each part that has rows, as JSON text. */
  parts: Partial<Record<Part, string | null>>;
}

/** The first rows after a tick in each collection, as their part and tick. */
function rowsAfter({ viewer, visibility, since }: Pull, tick: number, limit: number): SQL {
  const first = (part: string, table: SQL, visible: SQL): SQL =>
    sql`(select ${sql.raw(`'${part}'`)} as part, tick from ${table} where tick > ${tick} and ${visible} order by tick limit ${limit})`;
  const sources = Object.entries(visibility).map(([part, visible]) =>
    first(part, sql`${tableOf(part as Collection)}`, visible),
  );
  if (since >= 0) sources.push(first("removed", sql`${removals}`, removalScope(viewer)));
  return sql.join(sources, sql` union all `);
}

/** The page's lots and those of its movements, each with the stock that it had at the page's end. */
function lotsAsOf({ viewer, visibility }: Pull, inPage: SQL, cursor: number): SQL {
  return sql`
    select ${recordList("lots", { qtyOnHand: sql`${lots.qtyOnHand} - coalesce(later.qty, 0)` })} from ${lots}
    left join (
      select stock_lot_id, sum(qty) as qty from ${movements}
      where ${repScope(viewer, movements.repId)} and tick > ${cursor} group by stock_lot_id
    ) later on later.stock_lot_id = ${lots.id}
    where ${visibility.lots} and (${inPage}
      or ${lots.id} in (select stock_lot_id from ${movements} where ${visibility.movements} and ${inPage}))`;
}

function partJson(pull: Pull, part: Part, cursor: number, more: boolean): SQL {
  const { viewer, visibility, since } = pull;
  const inPage = sql`tick > ${since} and tick <= ${cursor}`;
  if (part === "removed") {
    return sql`(select json_object_agg(collection, ids) from (
      select collection, json_agg(distinct record_id) as ids from ${removals}
      where ${inPage} and ${removalScope(viewer)} and ${stillRemoved(visibility)} group by collection) gone)`;
  }
  if (part === "lots" && more && visibility.movements) return jsonArray(lotsAsOf(pull, inPage, cursor));
  return jsonArray(sql`select ${recordList(part)} from ${tableOf(part)} where ${inPage} and ${visibility[part]}`);
}

async function readPage(pull: Pull, pageRows = PAGE_ROWS): Promise<Page> {
  const { tx, viewer, since } = pull;
  // One person's rows are always best read the same way. For a team or the company it depends on the cursor.
  await planByIndex(tx, viewer.repIds?.length === 1 ? "force_generic_plan" : "force_custom_plan");
  const [ahead] = await queryRows<{ latest: number; parts: Part[] | null; pageEnd: number | null }>(
    tx,
    reusable(sql`with ahead as (${rowsAfter(pull, since, pageRows)})
        select tick as latest, (select json_agg(part) from (select distinct part from ahead) found) as parts,
          (select tick from ahead order by tick offset ${pageRows - 1} limit 1) as "pageEnd"
        from ${clock}`),
  );
  if (!ahead) throw new Error("The clock row is missing");
  const { latest, parts, pageEnd } = ahead;
  if (!parts) return { cursor: latest, remaining: 0, parts: {} };

  const [following] = pageEnd
    ? await queryRows<{ count: number }>(
        tx,
        reusable(sql`select count(*) from (${rowsAfter(pull, pageEnd, LOOK_AHEAD_ROWS)}) ahead`),
      )
    : [];
  const remaining = following?.count ?? 0;
  const cursor = pageEnd && remaining > 0 ? pageEnd : latest;
  const texts: Page["parts"] = {};
  for (const part of parts) {
    const statement = reusable(sql`select ${partJson(pull, part, cursor, remaining > 0)}::text as json`);
    texts[part] = (await queryRows<{ json: string | null }>(tx, statement))[0]?.json;
  }
  return { cursor, remaining, parts: texts };
}

/** One page of `GET /sync` as JSON text. The rows are never parsed here. */
export async function pullPage(services: Services, viewer: Viewer, sinceTime?: string): Promise<string> {
  const now = services.now();
  const since = sinceTime ? Date.parse(sinceTime) : -1;
  const { cursor, remaining, parts }: Page =
    since >= viewer.latestTick
      ? { cursor: viewer.latestTick, remaining: 0, parts: {} }
      : await services.database.db.transaction(
          (tx) => readPage({ tx, viewer, visibility: visibilityFor(viewer, now), since }, services.pageRows),
          { isolationLevel: "repeatable read", accessMode: "read only" },
        );

  const header = JSON.stringify({
    cursor: new Date(cursor).toISOString(),
    more: remaining > 0,
    remaining: remaining || undefined,
    epoch: viewer.epoch,
    serverTime: now.toISOString(),
  });
  const { removed, ...changes } = parts;
  const lists = Object.entries(changes).map(([collection, rows]) => `"${collection}":${rows}`);
  return `${header.slice(0, -1)},"changes":{${lists.join()}},"removed":${removed ?? "{}"}}`;
}
