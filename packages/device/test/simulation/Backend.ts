import { randomUUID } from "node:crypto";
import { createCompany, createStandIn, type StandIn, TODAY } from "@fieldvisit/api/testing";
import { COLLECTIONS, type Collection, type Session } from "@fieldvisit/shared";
import { SEATS } from "./schedule";

const tableOf = (collection: Collection): string => (collection === "logEntries" ? "log_entries" : collection);

/** The real API, with a view into its database that goes around it. One serves many schedules. */
export class Backend {
  /** Failures that the server blames on itself. */
  static readonly crashes: unknown[] = [];

  private constructor(
    readonly api: StandIn,
    readonly cast: Awaited<ReturnType<typeof foundCompany>>,
  ) {}

  static async start(): Promise<Backend> {
    const api = await createStandIn({ onError: (error) => void Backend.crashes.push(error) });
    const backend = new Backend(api, await foundCompany(api));
    for (const copy of ["baseline", "backup"]) {
      await backend.rows(`create schema ${copy}`);
      await backend.forEachTable(`create table ${copy}.%1$I as table public.%1$I`);
    }
    return backend;
  }

  async rows<Row>(query: string): Promise<Row[]> {
    return ((await this.api.database.db.execute(query)) as { rows: Row[] }).rows;
  }

  async backUp(): Promise<void> {
    await this.copy("public", "backup");
  }

  async restore(from: "baseline" | "backup"): Promise<void> {
    await this.copy(from, "public");
    await this.rows(`update settings set epoch = '${randomUUID()}'`);
  }

  /** Every synced record, without the ticks that say when it was written. */
  async contents(): Promise<unknown> {
    const tables = COLLECTIONS.map(
      (name) => `(select jsonb_agg(to_jsonb(t) - 'tick' order by id) from ${tableOf(name)} t) as "${name}"`,
    );
    return this.rows(`select ${tables.join()}`);
  }

  private copy(from: string, to: string): Promise<unknown> {
    return this.forEachTable(`delete from ${to}.%1$I; insert into ${to}.%1$I table ${from}.%1$I`);
  }

  private forEachTable(statements: string): Promise<unknown> {
    return this.rows(`do $$ declare name text; begin
      set local session_replication_role = replica;
      for name in select tablename from pg_tables where schemaname = 'public' loop
        execute format('${statements}', name);
      end loop; end $$`);
  }
}

/** Few records and little stock, so that actions collide. */
async function foundCompany(api: StandIn) {
  const company = await createCompany(api);
  const { rep, teammate, outsider, supervisor, allocate } = company;
  await allocate(rep, 4, { lot: "L2", expiry: TODAY });
  await allocate(teammate, 6);
  await allocate(outsider, 6);
  const physicianIds = [company.physicianId, await company.addPhysician(company.admin, { lat: null, lng: null })];
  await company.addPhysician(rep, { name: "Dr. Pending" });
  await supervisor.put("route", { repId: rep.id, date: TODAY, physicianIds });
  const sessions: Session[] = [];
  for (const seat of SEATS) sessions.push((await api.signIn(company[seat].user.email)).session);
  return { ...company, reps: [rep.user, teammate.user, outsider.user], sessions };
}
