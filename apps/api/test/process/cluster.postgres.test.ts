import { expect, test } from "vitest";
import { batchOf, productOp, repWithStock, signIn, STOCK } from "./client";
import { emptyPlace, run, start, withEnv } from "./command";
import { postgresPlace, relayTo } from "./postgres";
import { eventually, moveTheDemoTo } from "./scenarios";

/** Two processes that start at once on an empty database, and an administrator at each. */
async function twoProcesses() {
  const { place, direct } = await postgresPlace();
  const [first, second] = await Promise.all([start(place), start(place)]);
  const admin = await signIn(first);
  return { direct, admins: [admin, admin.at(second)] };
}

/** A product named Slow has its tick, and then waits at its commit for as long as the test holds a lock. */
const HOLD_SLOW_COMMITS = `
  create function wait_for_test() returns trigger language plpgsql
    as 'begin perform pg_advisory_xact_lock(1); return null; end';
  create constraint trigger slow after insert on products initially deferred
    for each row when (new.name = 'Slow') execute function wait_for_test();
  select pg_advisory_lock(1)`;

const SWAP_CLOCK_FOR_NOW = `
  drop table clock;
  create view clock as select true as id, (extract(epoch from now()) * 1000)::bigint as tick;
  create function store_nothing() returns trigger language plpgsql as 'begin return new; end';
  create trigger ticking instead of update on clock for each row execute function store_nothing()`;

/** A slow write at one process is overtaken by a quick one at the other, and a device pulls before and after it ends. */
async function namesPulledAroundASlowCommit({ direct, admins: [first, second] }) {
  const waiting = async () => {
    const { rowCount } = await direct.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  };
  await direct.query(HOLD_SLOW_COMMITS);
  const slow = first.send(productOp("Slow"));
  await eventually(async () => expect(await waiting()).toBe(1));
  let overtaken = false;
  const quick = second.send(productOp("Quick")).then(() => (overtaken = true));
  await eventually(async () => expect(overtaken || (await waiting()) === 2).toBe(true));

  const during = await second.pull();
  await direct.query("select pg_advisory_unlock(1)");
  await Promise.all([slow, quick]);
  const after = await second.pull(during.cursor);
  return [during, after].flatMap(({ changes }) => changes.products ?? []).map((product) => product.name);
}

test("a puller gets a row whose commit was slow", async () => {
  expect(await namesPulledAroundASlowCommit(await twoProcesses())).toContain("Slow");
});

test("with now() in place of the clock row, the same puller misses it", async () => {
  const cluster = await twoProcesses();
  await cluster.direct.query(SWAP_CLOCK_FOR_NOW);
  expect(await namesPulledAroundASlowCommit(cluster)).not.toContain("Slow");
});

test("a puller misses no visit from eight writers, and an op sent to both processes counts once", async () => {
  const { admins } = await twoProcesses();
  const { rep, visitOp } = await repWithStock(admins[0]);
  const reps = admins.map((admin) => rep.at(admin));
  const sent: string[] = [];
  let writersLeft = 8;
  const writers = Array.from({ length: writersLeft }, async () => {
    for (let count = 0; count < 12; count++) {
      const visit = visitOp();
      sent.push(visit.recordId);
      await Promise.all(reps.map((client) => client.send(visit)));
    }
  }).map((writer) => writer.finally(() => writersLeft--));

  const pulled: string[] = [];
  for (let turn = 0, cursor, isLast = false; !isLast; turn++) {
    isLast = writersLeft === 0;
    const page = await reps[turn % 2].pull(cursor);
    pulled.push(...(page.changes.visits ?? []).map((visit) => visit.id));
    cursor = page.cursor;
  }
  await Promise.all(writers);
  expect(pulled.sort()).toEqual(sent.sort());
  expect((await rep.pull()).changes.lots[0].qtyOnHand).toBe(STOCK - sent.length);
});

test("while the database is away the API answers 503, and it recovers by itself", async () => {
  const { place, url } = await postgresPlace();
  const relay = await relayTo(url);
  const viaRelay = withEnv(place, { DATABASE_URL: relay.url });
  const server = await start(viaRelay);
  const admin = await signIn(server);
  const product = productOp();

  relay.cut();
  for (const reply of [
    await admin.fetch("/health"),
    await admin.fetch("/sync"),
    await admin.post("/ops", batchOf(product)),
  ]) {
    expect([reply.status, (await reply.json()).error.code]).toEqual([503, "unavailable"]);
  }
  const { code, stderr } = await run(viaRelay, ["serve", "--port", "0"]);
  expect([code, stderr]).toEqual([1, expect.stringMatching(/^error: Cannot open the database of DATABASE_URL.*\n$/)]);

  relay.mend();
  await eventually(async () => expect((await admin.fetch("/health")).status).toBe(200));
  await admin.send(product);
  expect((await admin.pull()).changes.products).toHaveLength(1);
  expect(await server.stop()).toMatchObject({ code: 0 });
});

test("the embedded database moves into PostgreSQL, and back from a server that is running", async () => {
  const { place } = await postgresPlace();
  const { rep, company } = await moveTheDemoTo(place);
  const file = `${place.cwd}/live.backup`;
  const embedded = emptyPlace();
  expect(await run(place, ["backup", file])).toMatchObject({ code: 0 });
  expect(await run(embedded, ["restore", file])).toMatchObject({ code: 0 });
  expect((await rep.at(await start(embedded)).pull()).changes).toEqual(company.changes);
});
