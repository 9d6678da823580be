import { unitsIn } from "@fieldvisit/shared";
import { expect, test } from "vitest";
import { write } from "../src/store/write";
import { line, NOW, TODAY, upsertOp } from "./support";
import { useCompany } from "./useCompany";

const { api, company: c } = useCompany();
const times = <Item>(length: number, make: () => Item) => Array.from({ length }, make);

test("a pull with nothing new is empty, whoever else writes and whatever the clock does", async () => {
  const { cursor, epoch } = await c.rep.pull();
  expect(await c.rep.pull(cursor)).toEqual({ cursor, epoch, more: false, serverTime: NOW, changes: {}, removed: {} });
  await c.outsider.put("visit", c.completed());
  const idle = await c.rep.pull(cursor);
  expect([idle.changes, idle.cursor > cursor]).toEqual([{}, true]);
  api.setTime(`${TODAY}T14:55:00Z`);
  await c.rep.put("visit", c.completed());
  expect((await c.rep.pull(idle.cursor)).changes.visits).toHaveLength(1);
});

test("one large write is paged, and every row comes once", async () => {
  await write(api.services, async (store) => {
    const [model] = await store.physicians.load([c.physicianId]);
    for (const id of times(9000, () => crypto.randomUUID())) store.step(() => store.physicians.put({ ...model, id }));
  });
  const pages = await c.rep.pullPages();
  const ids = pages.flatMap((page) => page.changes.physicians?.map(({ id }) => id));
  expect([ids.length, new Set(ids).size]).toEqual([9001, 9001]);
  expect(pages.map((page) => [page.changes.physicians?.length, page.more, page.remaining])).toEqual([
    [4001, true, 5000],
    [4000, true, 1000],
    [1000, false, undefined],
  ]);
});

test("after every page, a lot's stock is the sum of the movements received so far", async () => {
  await c.allocate(c.rep, 10_000);
  for (let batch = 0; batch < 3; batch++) {
    await c.rep.apply(
      ...times(400, () => upsertOp("visit", c.completed({ deliveries: times(5, () => line(c.lotId, 1)) }))),
    );
  }
  const pages = await c.rep.pullPages();
  expect(pages.length).toBeGreaterThan(1);
  let received = 0;
  for (const { changes } of pages) {
    received += unitsIn(changes.movements ?? []);
    expect(changes.lots).toMatchObject([{ id: c.lotId, qtyOnHand: received }]);
    expect(changes.movements?.filter(({ type }) => type === "delivery")).toHaveLength(changes.visits!.length * 5);
  }
  expect(received).toBe(4010);
});

test("a reader beside concurrent writers misses nothing", async () => {
  const seen = new Set<string>();
  let cursor: string | undefined;
  const pull = async () => {
    const page = await c.supervisor.pull(cursor);
    cursor = page.cursor;
    for (const { id } of page.changes.visits ?? []) seen.add(id);
  };
  const written = Promise.all(times(30, () => c.rep.put("visit", c.completed())));
  for (let round = 0; round < 10; round++) await pull();
  const ids = await written;
  await pull();
  expect(seen).toEqual(new Set(ids));
});

test("history is sent while its date or its last change is within the role's window", async () => {
  await c.rep.put("visit", c.completed({ localDate: "2025-01-01" }));
  await c.supervisor.put("route", { repId: c.rep.id, date: "2027-06-01", physicianIds: [] });
  const held = async (user) => {
    const { visits, movements, routes, lots } = await user.pullAll();
    return [visits, movements, routes, lots].map((rows) => rows.length);
  };
  expect(await held(c.supervisor)).toEqual([1, 1, 1, 1]);
  api.setTime("2027-04-20T00:00:00Z");
  expect([await held(c.supervisor), await held(c.rep)]).toEqual([
    [0, 0, 1, 1],
    [1, 1, 1, 1],
  ]);
  api.setTime("2028-08-01T00:00:00Z");
  expect(await held(c.rep)).toEqual([0, 0, 0, 1]);
});

test("ops sent with a cursor bring back the page that follows them, unless it is long", async () => {
  const { cursor: since } = await c.rep.pull();
  const send = async (...ops) => {
    const body = { sentAt: NOW, since, ops: ops.map((op) => ({ ...op, createdAt: NOW })) };
    return (await c.rep.request("POST", "/ops", body)).json();
  };
  const { page } = await send(upsertOp("visit", c.completed({ deliveries: [line(c.lotId, 2)] })));
  expect(page).toEqual(await c.rep.pull(since));
  expect(page.changes.lots).toMatchObject([{ qtyOnHand: 8 }]);

  const long = times(7, () => upsertOp("visit", c.completed({ note: "n".repeat(10_000) })));
  expect(await send(...long)).toEqual({ results: long.map(({ id }) => ({ id, ok: true })) });
});
