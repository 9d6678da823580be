import { type Collection, COLLECTIONS, type Records, type StockMovement, unitsIn } from "@fieldvisit/shared";
import type { Writer } from "../store/Writer";

/**
 * Lays this device's own changes over the server's rows, in the same tables, so that queries need no special case.
 * The rows that it covers are set aside, and `lift` brings them back.
 */
export class Overlay {
  constructor(readonly db: Writer) {}

  async put<C extends Collection>(collection: C, ...records: Records[C][]): Promise<void> {
    await this.setAside(
      collection,
      records.map((record) => record.id),
    );
    await this.db.put(collection, records);
  }

  async delete(collection: Collection, id: string): Promise<void> {
    await this.setAside(collection, [id]);
    await this.db.delete(collection, [id]);
  }

  /** A movement that the server has sent is already in its lot's figure, so only the others move stock. */
  async moveStock(movements: StockMovement[]): Promise<void> {
    const counted = await this.db.byId(
      "movements",
      movements.map((movement) => movement.id),
    );
    const fresh = movements.filter((movement) => !counted.has(movement.id));
    const lots = await this.db.byId(
      "lots",
      fresh.map((movement) => movement.stockLotId),
    );
    const moved = [...lots.values()].map((lot) => ({
      ...lot,
      qtyOnHand: lot.qtyOnHand + unitsIn(fresh.filter((movement) => movement.stockLotId === lot.id)),
    }));
    await this.put("movements", ...fresh);
    await this.put("lots", ...moved);
  }

  /** Leaves the tables holding only what the server sent. */
  async lift(): Promise<void> {
    const covered = await this.db.rows<{ collection: Collection; id: string; doc: string | null }>(
      [],
      "SELECT * FROM covered",
    );
    if (covered.length === 0) return;
    for (const collection of COLLECTIONS) {
      const rows = covered.filter((row) => row.collection === collection);
      await this.db.delete(
        collection,
        rows.flatMap((row) => (row.doc === null ? [row.id] : [])),
      );
      await this.db.put(
        collection,
        rows.flatMap((row) => (row.doc === null ? [] : [JSON.parse(row.doc) as Records[Collection]])),
      );
    }
    await this.db.run([], "DELETE FROM covered");
  }

  private async setAside(collection: Collection, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.db.run(
      [],
      `INSERT OR IGNORE INTO covered
       SELECT ?, named.value, stored.doc FROM json_each(?) named LEFT JOIN ${collection} stored ON stored.id = named.value`,
      collection,
      JSON.stringify(ids),
    );
  }
}
