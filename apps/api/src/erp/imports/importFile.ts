import type { ImportKind, ImportQuery, ImportReply } from "@fieldvisit/shared";
import type { Viewer } from "../../lib/scope";
import type { Services } from "../../lib/services";
import { Store } from "../../store/store";
import { write } from "../../store/write";
import { type Layout, readTable } from "../files/table";
import { Findings, UnreadableFile } from "../findings";
import { allocationImporter } from "./allocations";
import { type Importer, Tally } from "./importer";
import { readLines } from "./lines";
import { physicianImporter } from "./physicians";
import { productImporter } from "./products";
import { salesImporter } from "./sales";

const IMPORTERS: Record<ImportKind, Importer<object>> = {
  physicians: physicianImporter,
  products: productImporter,
  allocations: allocationImporter,
  sales: salesImporter,
};

const NO_LAYOUT: Layout = { sheets: [], sheet: null, headers: [], columns: {} };

/** Thrown inside the write, so that it commits nothing. */
class Refused extends Error {}

interface ImportResult {
  accepted: boolean;
  reply: ImportReply;
}

/** Imports a file wholly or not at all. The file is read before the write begins, so other writers wait less. */
export async function importFile(
  services: Services,
  viewer: Viewer,
  query: ImportQuery,
  bytes: Buffer,
): Promise<ImportResult> {
  const findings = new Findings();
  const tally = new Tally();
  let layout = NO_LAYOUT;
  const result = (accepted: boolean): ImportResult => ({
    accepted,
    reply: { ...tally.reply, saved: accepted && !query.dryRun, ...findings.summary(), ...layout },
  });

  try {
    const table = await readTable(bytes, query, findings);
    layout = table.layout;
    if (!table.rows) return result(false);
    const importer = IMPORTERS[query.kind];
    const lines = await readLines<object>(table.rows, table.positions, importer.columns, query, findings);

    const apply = async (store: Store): Promise<void> => {
      const saveRest = await importer.apply({ store, viewer, findings, tally }, lines);
      if (findings.any && !query.skipInvalid) throw new Refused();
      if (!query.dryRun) await saveRest?.();
    };
    // A store that is never saved takes no lock.
    await (query.dryRun
      ? apply(new Store(services.database.db, services.now().toISOString(), 0))
      : write(services, apply));
    return result(true);
  } catch (error) {
    if (error instanceof UnreadableFile) findings.add(error.row, "", error.message);
    else if (!(error instanceof Refused)) throw error;
    return result(false);
  }
}
