import { deepStrictEqual, ok, strictEqual } from "node:assert";
import { TODAY } from "@fieldvisit/api/testing";
import { COLLECTIONS, HISTORY_DAYS, type Role, shiftDay, type SyncPage, type Visit } from "@fieldvisit/shared";
import { failedOps, type Reader } from "../../src";
import { Overlay } from "../../src/overlay/Overlay";
import { Writer } from "../../src/store/Writer";
import type { Phone } from "../support";
import type { Deed, Movement } from "./Model";
import { forEachDisk } from "./settle";
import type { World } from "./World";

type Row = { id: string; repId?: string; localDate?: string; at?: string };
type ServerVisit = Pick<Visit, "id" | "repId" | "status" | "note" | "deliveries" | "flags">;
type ServerMovement = Movement & { type: string; visitId: string | null };

const sum = (lines: { qty: number }[]): number => lines.reduce((total, line) => total + line.qty, 0);

/** What must hold once everything has settled. */
export async function checkOutcome(world: World): Promise<void> {
  const { backend, model } = world;
  const shownAsFailed = new Set<string>();
  backend.api.services.pageRows = undefined;
  await forEachDisk(world, async ({ phone }) => {
    const failed = await phone.peek(failedOps);
    for (const op of failed) if (op.error) shownAsFailed.add(op.id);
    await checkScope(world, phone, failed.length > 0);
  });

  const visits = await backend.rows<ServerVisit>(
    `select id, rep_id as "repId", status, note, deliveries, flags from visits`,
  );
  const movements = await backend.rows<ServerMovement>(
    `select id, stock_lot_id as "stockLotId", qty, type, visit_id as "visitId" from movements`,
  );
  const isExcused = (deed: Deed): boolean => shownAsFailed.has(deed.opId) || model.mayBeMissing(deed);
  checkVisits(world, visits, isExcused);
  await checkStock(world, visits, movements, isExcused);
}

function checkVisits({ model, count }: World, visits: ServerVisit[], isExcused: (deed: Deed) => boolean): void {
  const closed = visits.filter((visit) => visit.status !== "in_progress");
  for (const made of model.visits) {
    const copies = closed.filter((visit) => visit.id === made.recordId).map(({ repId, note }) => ({ repId, note }));
    // An honest visit is refused only if a restore took away its lot or its physician.
    if (copies.length === 0 && model.restored && isExcused(made)) {
      count(model.mayBeMissing(made) ? "visitRestoredAwayAfterSignOut" : "visitLeftWithVisibleError");
      continue;
    }
    deepStrictEqual(copies, [{ repId: made.repId, note: made.note }], "A closed visit is not on the server once");
    count("visitOnServerOnce");
  }
  for (const visit of visits) {
    // The close of one that is still in progress was excused above, or was a discard that a sign-out erased.
    const isKnown = model.visits.some((made) => made.recordId === visit.id);
    const lostItsDiscard = visit.status === "in_progress" && model.restored && model.erased.size > 0;
    ok(isKnown || lostItsDiscard, `The server has a visit, ${visit.status}, that nobody closed`);
    if (visit.flags.includes("stock-shortfall")) count("stockShortfall");
  }
}

async function checkStock(
  { backend, model }: World,
  visits: ServerVisit[],
  movements: ServerMovement[],
  isExcused: (deed: Deed) => boolean,
): Promise<void> {
  for (const lot of await backend.rows<{ id: string; qty: number }>("select id, qty_on_hand as qty from lots")) {
    const ofLot = movements.filter((movement) => movement.stockLotId === lot.id);
    strictEqual(lot.qty, sum(ofLot), "A lot is not the sum of its movements");
  }

  const unexplained = new Map(movements.map((movement) => [movement.id, movement]));
  for (const deed of model.deeds) {
    for (const { id, stockLotId, qty } of deed.movements) {
      const stored = movements.find((movement) => movement.id === id);
      unexplained.delete(id);
      if (!stored && isExcused(deed)) continue;
      deepStrictEqual([stored?.stockLotId, stored?.qty], [stockLotId, qty], `The stock of a ${deed.kind} is wrong`);
    }
  }
  for (const { id } of await backend.rows<Row>("select id from baseline.movements")) unexplained.delete(id);

  for (const visit of visits) {
    const own = movements.filter((movement) => movement.visitId === visit.id);
    const shortfalls = own.filter(({ id, type }) => unexplained.has(id) && type === "adjustment");
    if (visit.flags.includes("stock-shortfall")) for (const { id } of shortfalls) unexplained.delete(id);
    strictEqual(sum(visit.deliveries) + sum(own) - sum(shortfalls), 0, "A visit's samples and movements disagree");
  }
  deepStrictEqual([...unexplained.values()], [], "Stock moved that nobody moved");
}

/** The phone holds what a new one would be sent, and that is what its user's role allows. */
async function checkScope({ backend }: World, phone: Phone, hasFailedOps: boolean): Promise<void> {
  const { user, accessToken } = phone.device.api.session;
  const headers = { Authorization: `Bearer ${accessToken}` };
  const { changes } = (await (await backend.api.fetch(`${backend.api.url}/sync`, { headers })).json()) as SyncPage;

  // Failed ops are still shown on top of the server's rows, so look beneath them.
  const db = new Writer(phone.disk.sql, user.id);
  await phone.disk.sql.execAsync("BEGIN");
  if (hasFailedOps) await new Overlay(db).lift();
  for (const name of COLLECTIONS) {
    const [held, sent] = [await db.list(name), changes[name] ?? []].map((rows) => comparable(rows, user.role));
    deepStrictEqual(held, sent, `A phone's ${name} are not the server's`);
  }
  await checkOwners(backend, db, user.role);
  await phone.disk.sql.execAsync("ROLLBACK");
}

async function checkOwners(backend: World["backend"], db: Reader, role: Role): Promise<void> {
  const inView = `(select id from users where '${db.userId}' in (id, supervisor_id) or ${role === "admin"})`;
  const owned = ["lots", "routes", ...(role === "admin" ? [] : (["visits"] as const))] as const;
  const allowed = await backend.rows<Row>(
    `${owned.map((name) => `select id from ${name} where rep_id in ${inView} union all`).join(" ")}
     select id from physicians where status = 'approved' or created_by in ${inView}
     except select id from visits where local_date < '${oldestDay(role)}'`,
  );
  const held: Row[] = [];
  for (const name of [...owned, "physicians"] as const) held.push(...(await db.list(name)));
  const [heldIds, allowedIds] = [held, allowed].map((rows) => comparable(rows, role).map((row) => row.id));
  deepStrictEqual(heldIds, allowedIds, "A phone does not hold exactly its user's scope");
}

const oldestDay = (role: Role): string => shiftDay(TODAY, -HISTORY_DAYS[role]);

/** Without the wire's stamps, and without what a very wrong clock dated before the history that a phone keeps. */
function comparable(rows: (Row & { pull?: number })[], role: Role): Row[] {
  return rows
    .filter((row) => (row.localDate ?? row.at ?? TODAY) >= oldestDay(role))
    .map(({ pull, ...row }) => row)
    .sort((first, second) => first.id.localeCompare(second.id));
}
