import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { fsyncSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { clock, FolderInUseError, type Db, openDatabase, queryRows, reusable, settings, signInFailures } from "../src";

vi.mock("node:fs", async (original) => {
  const fs = await original<typeof import("node:fs")>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

describe("a folder", () => {
  let folder: string;
  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), "fieldvisit-"));
  });
  afterAll(() => rm(folder, { recursive: true }));

  test("syncs every commit to disk, and admits one user at a time", async () => {
    const { db, close } = await openDatabase({ folder });
    for (let tick = 1; tick <= 5; tick++) {
      vi.mocked(fsyncSync).mockClear();
      await db.update(clock).set({ tick });
      expect(fsyncSync).toHaveBeenCalled();
    }
    await expect(openDatabase({ folder })).rejects.toThrow(FolderInUseError);
    await close();
  });

  test("gathers statistics for a table that has grown, with no background worker", async () => {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    const { db, close } = await openDatabase({ folder });
    await db.execute(sql`insert into op_log select gen_random_uuid(), gen_random_uuid() from generate_series(1, 5000)`);
    vi.runOnlyPendingTimers().useRealTimers();
    const estimate = sql`select reltuples::int as rows from pg_class where relname = 'op_log'`;
    await expect.poll(() => queryRows(db, estimate), { timeout: 30_000 }).toEqual([{ rows: 5000 }]);
    await close();
  });

  test("opens straight after its process is killed, with the last commit", async () => {
    const script = `const { openDatabase, clock } = await import("./src/index.ts");
      const { db } = await openDatabase({ folder: process.argv[1] });
      await db.update(clock).set({ tick: 42 });
      console.log("committed");
      process.stdin.resume();`;
    const child = spawn(process.execPath, ["--import", "tsx", "--input-type=module", "-e", script, folder]);
    await once(child.stdout, "data");
    await expect(openDatabase({ folder })).rejects.toThrow(FolderInUseError);
    child.kill("SIGKILL");
    await once(child, "exit");

    const { db, close } = await openDatabase({ folder });
    expect(await db.select({ tick: clock.tick }).from(clock)).toEqual([{ tick: 42 }]);
    await close();
  });
});

test("in memory, it has its settings, spells instants as the wire does, and delivers notifications", async () => {
  const { db, listen, notify, close } = await openDatabase({ memory: true });
  expect(await db.select().from(settings)).toHaveLength(1);
  const failures = ["1900-01-01T00:00:00.000Z", "2027-01-06T09:00:00.120Z"].map((at) => ({
    email: "a",
    address: "b",
    at,
  }));
  expect(await db.insert(signInFailures).values(failures).returning()).toEqual(failures);

  const heard = vi.fn();
  await listen("news", heard);
  await notify("news", "hello");
  await vi.waitFor(() => expect(heard).toHaveBeenCalledWith("hello"));
  await close();
});

test("a reusable statement is prepared once, survives an error, and stays out of an open transaction", async () => {
  const { db, close } = await openDatabase({ memory: true });
  const divide = (on: Db, by: number) => queryRows(on, reusable(sql`select 6 / ${by}::int as share, tick from clock`));
  await expect(divide(db, 0)).rejects.toThrow();

  let outside!: Promise<unknown>;
  const undone = db.transaction(async (tx) => {
    await tx.execute(sql`update clock set tick = 1`);
    outside = divide(db, 3);
    expect(await divide(tx, 2)).toEqual([{ share: 3, tick: 1 }]);
    await divide(tx, 0);
  });
  await expect(undone).rejects.toMatchObject({ cause: { message: "division by zero" } });
  expect(await outside).toEqual([{ share: 2, tick: 0 }]);
  expect(await queryRows(db, sql`select count(*) from pg_prepared_statements`)).toEqual([{ count: 1 }]);
  await close();
});

const serverUrl = process.env.TEST_DATABASE_URL;

test.runIf(serverUrl)("on PostgreSQL, two processes start together and outlive their connections", async () => {
  const { default: pg } = await import("pg");
  const owner = new pg.Client(serverUrl);
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await owner.connect();
  await owner.query(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl!), { pathname: name }).href;
  const [first, second] = await Promise.all([openDatabase({ url }), openDatabase({ url })]);
  try {
    const [heard, reconnected] = [vi.fn(), vi.fn()];
    await first.listen("news", heard, reconnected);
    await owner.query("select pg_terminate_backend(pid) from pg_stat_activity where datname = $1", [name]);
    await vi.waitFor(() => expect(reconnected).toHaveBeenCalled(), 30_000);
    await second.notify("news", "hello");
    await vi.waitFor(() => expect(heard).toHaveBeenCalledWith("hello"), 30_000);
    expect(await first.db.transaction((tx) => queryRows(tx, sql`select count(*) from settings`))).toEqual([
      { count: 1 },
    ]);
  } finally {
    await Promise.all([first.close(), second.close()]);
    await owner.query(`drop database ${name} with (force)`);
    await owner.end();
  }
});
