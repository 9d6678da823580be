import { deepStrictEqual, ok } from "node:assert";
import type { OpResult, SyncPage } from "@fieldvisit/shared";
import type { Call } from "../support";
import type { Backend } from "./Backend";
import type { Movement } from "./Model";

/** The field that the wire adds to each lot. A device stores rows as they come, so it tells which pull it is showing. */
export interface Stamped {
  pull?: number;
}

/** Stands at the server's door, and watches every request that gets that far. */
export class Wire {
  /** The ops that succeeded in the server's present history. */
  accepted = new Set<string>();
  /** For each pull, the movements that the database held up to its cursor. */
  readonly movementsAtPull: Movement[][] = [];
  /** Requests that their phones have finished with, and that the network may deliver yet. */
  readonly late: Call[] = [];

  constructor(
    private readonly backend: Backend,
    private readonly count: (what: string) => void,
  ) {}

  async deliver(call: Call): Promise<Response> {
    if (call.path === "/ops") return this.deliverOps(call);
    const response = await call.deliver();
    if (!response.ok) return response;
    if (call.path === "/auth/refresh") this.count("tokenRefreshed");
    return call.path === "/sync" ? Response.json(await this.stamp((await response.json()) as SyncPage)) : response;
  }

  private async deliverOps(call: Call): Promise<Response> {
    const known = call.ops.filter((op) => this.accepted.has(op.id));
    const before = known.length === call.ops.length ? await this.backend.contents() : null;
    const response = await call.deliver();
    if (response.status === 409) this.count("staleEpochRefused");
    if (!response.ok) return response;

    const { results, page } = (await response.json()) as { results: OpResult[]; page?: SyncPage };
    for (const result of results) {
      ok(result.ok || !this.accepted.has(result.id), "An op that had succeeded was refused when sent again");
      if (result.ok) this.accepted.add(result.id);
      else this.count("opRefused");
    }
    if (before) {
      this.count("opsSentAgain");
      deepStrictEqual(await this.backend.contents(), before, "An op that was sent again changed the server's records");
    }
    // The server leaves out a page that is long. These never are, so about half are dropped here.
    if (!page || this.accepted.size % 2 === 0) return Response.json({ results });
    this.count("pageWithResults");
    return Response.json({ results, page: await this.stamp(page) });
  }

  private async stamp(page: SyncPage): Promise<SyncPage> {
    if (page.more) this.count("pullOfSeveralPages");
    if (!page.changes.lots?.length) return page;
    const movements = await this.backend.rows<Movement>(
      `select id, stock_lot_id as "stockLotId", qty from movements where tick <= ${Date.parse(page.cursor)}`,
    );
    const pull = this.movementsAtPull.push(movements) - 1;
    return { ...page, changes: { ...page.changes, lots: page.changes.lots.map((lot) => ({ ...lot, pull })) } };
  }
}
