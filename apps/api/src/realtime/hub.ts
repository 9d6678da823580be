import type { Db } from "@fieldvisit/db";
import type { Collection, Records } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import { canSeePhysician } from "../lib/scope";
import { isAnyOf } from "../lib/sql";
import { jsonRows, recordList, tableOf } from "../store/tables";
import { type BusEvent, EVERYONE, idsOf } from "./bus";
import type { Connection } from "./connection";

/** A change that concerns everyone is told to 200 sockets a second, so that their pulls do not arrive together. */
const SPREAD_MS_PER_SOCKET = 5;

/** In the order of `ids`, which is that of their commits. */
async function recordsOf<C extends Collection>(db: Db, collection: C, ids: string[]): Promise<Records[C][]> {
  if (ids.length === 0) return [];
  const table = tableOf(collection);
  const query = sql`select ${recordList(collection)} from ${table} where ${isAnyOf(table.id, ids)}`;
  const records = await jsonRows<Records[C]>(db, query);
  return records.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

/** This process's sockets, and which of them each event is for. */
export class Hub {
  /** Rises with each event that may have ended a sign-in. */
  accessChanges = 0;
  private readonly byUser = new Map<string, Set<Connection>>();
  private delivering = Promise.resolve();

  constructor(
    private readonly db: Db,
    private readonly onError: (error: unknown) => void,
  ) {}

  add(connection: Connection): void {
    const { id } = connection.viewer;
    const own = this.byUser.get(id) ?? new Set();
    this.byUser.set(id, own.add(connection));
    connection.socket.on("close", () => {
      own.delete(connection);
      if (own.size === 0) this.byUser.delete(id);
    });
  }

  all(): Connection[] {
    return this.of([...this.byUser.keys()]);
  }

  deliver(events: BusEvent[]): void {
    if (idsOf("access", events).length > 0) this.accessChanges++;
    this.inTurn(async () => {
      await confirmEach(this.of(idsOf("access", events)));
      await this.sendRecords(events).catch(this.onError);
      const hinted = idsOf("hint", events);
      if (hinted.includes(EVERYONE)) this.hintEveryone();
      for (const connection of this.of(hinted)) connection.hint();
    });
  }

  /** Any event may have been missed. */
  recover(): void {
    this.accessChanges++;
    this.inTurn(async () => {
      await confirmEach(this.all());
      this.hintEveryone();
    });
  }

  idle(): Promise<void> {
    return this.delivering;
  }

  /** One at a time, so that events keep their order and nothing reaches a user who was disabled before it. */
  private inTurn(work: () => Promise<void>): void {
    if (this.byUser.size > 0) this.delivering = this.delivering.then(work).catch(this.onError);
  }

  private async sendRecords(events: BusEvent[]): Promise<void> {
    for (const data of await recordsOf(this.db, "messages", idsOf("message", events))) {
      for (const connection of this.of([data.toUserId])) connection.send({ type: "message:new", data });
    }
    for (const data of await recordsOf(this.db, "physicians", idsOf("review", events))) {
      const audience = this.all().filter(({ viewer }) => canSeePhysician(viewer, data));
      for (const connection of audience) connection.send({ type: "approval:changed", data });
    }
  }

  private hintEveryone(): void {
    for (const [index, connection] of this.all().entries()) connection.hint(index * SPREAD_MS_PER_SOCKET);
  }

  private of(userIds: string[]): Connection[] {
    return userIds.flatMap((id) => [...(this.byUser.get(id) ?? [])]);
  }
}

export async function confirmEach(connections: Connection[]): Promise<void> {
  for (const connection of connections)
    await connection.confirmAccess().catch((error: unknown) => connection.fail(error));
}
