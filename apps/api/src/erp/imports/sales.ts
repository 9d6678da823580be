import { sales, users } from "@fieldvisit/db";
import { sql } from "drizzle-orm";
import { isAnyOf } from "../../lib/sql";
import { insertAll } from "../../store/tables";
import { tidy } from "../cells/cell";
import type { Findings } from "../findings";
import { loadProducts } from "./codes";
import { salesColumns, type SalesValues } from "./columns";
import { CellError, type Importer } from "./importer";
import type { Line } from "./lines";

// Amounts add up as whole ten-thousandths, so that 0.1 and 0.2 make 0.3 in any order.
const DECIMALS = 4;
const toParts = (amount: number): bigint => BigInt(amount.toFixed(DECIMALS).replace(".", ""));
const toAmount = (parts: bigint): number => Number(`${parts}e-${DECIMALS}`);

type Figure = typeof sales.$inferSelect;

interface Total {
  first: Line<SalesValues>;
  rows: number[];
  productId: string;
  units: number;
  parts: bigint;
}

type BadRow = [row: number, legible: Partial<SalesValues>];
type FindProduct = Awaited<ReturnType<typeof loadProducts>>;

const ROWS_NAMED = 10;

const caseless = (territory: string): string => tidy(territory).toLowerCase();
/** A part that is missing stands for any. */
const keyOf = (productId: string | undefined, { period, territory }: Partial<SalesValues>): string =>
  JSON.stringify([productId, period, territory && caseless(territory)]);

function addUp(findings: Findings, lines: Line<SalesValues>[], findProduct: FindProduct): Map<string, Total> {
  const totals = new Map<string, Total>();
  for (const line of lines) {
    const product = findProduct(line.values.product);
    if (product instanceof CellError) {
      findings.add(line.row, product.column, product.message);
      continue;
    }
    const key = keyOf(product.id, line.values);
    const total = totals.get(key) ?? { first: line, rows: [], productId: product.id, units: 0, parts: 0n };
    total.rows.push(line.row);
    total.units += line.values.units;
    total.parts += toParts(line.values.amount);
    totals.set(key, total);
  }
  return totals;
}

/** Every key, whole or with parts missing, that a row of this total could have. */
const keysFitting = ({ productId, first: { values } }: Total): string[] =>
  [productId, undefined].flatMap((product) =>
    [values.period, undefined].flatMap((period) =>
      [values.territory, undefined].map((territory) => keyOf(product, { period, territory })),
    ),
  );

/** Drops each total that an unreadable row may belong to: short of that row, it would replace a right figure. */
function dropIncomplete(
  findings: Findings,
  totals: Map<string, Total>,
  unreadable: BadRow[],
  findProduct: FindProduct,
): void {
  const culprits = new Map<string, { row: number; others: number[] }>();
  for (const [row, values] of unreadable) {
    const product = values.product === undefined ? undefined : findProduct(values.product);
    if (!(product instanceof CellError)) culprits.set(keyOf(product?.id, values), { row, others: [] });
  }
  if (culprits.size === 0) return;
  for (const [key, total] of totals) {
    const [culprit] = keysFitting(total).flatMap((fitting) => culprits.get(fitting) ?? []);
    if (!culprit) continue;
    totals.delete(key);
    for (const row of total.rows) {
      findings.leaveOut(row);
      culprit.others.push(row);
    }
  }
  for (const { row, others } of culprits.values()) {
    if (others.length === 0) continue;
    const more = others.length > ROWS_NAMED ? ` and ${others.length - ROWS_NAMED} more` : "";
    const named = `${others.length > 1 ? "rows" : "row"} ${others.slice(0, ROWS_NAMED).join(", ")}${more}`;
    findings.add(row, "", `Skipping this row also skips ${named}, since a month's sum would be wrong without it`);
  }
}

export const salesImporter: Importer<SalesValues> = {
  columns: salesColumns,

  async apply(run, lines) {
    const { store, findings } = run;
    const { tx } = store;
    const unreadable: BadRow[] = [...findings.invalidRows];
    const findProduct = await loadProducts(store, [
      ...lines.map((line) => line.values.product),
      ...unreadable.flatMap(([, values]) => values.product ?? []),
    ]);
    const totals = addUp(findings, lines, findProduct);
    dropIncomplete(findings, totals, unreadable, findProduct);
    const periods = [...new Set(lines.map((line) => line.values.period))];
    const stored = await tx.select().from(sales).where(isAnyOf(sales.period, periods));
    const figures = new Map(stored.map((figure) => [keyOf(figure.productId, figure), figure]));
    // A territory is saved as its users spell it, since a database's lower() may know only ASCII.
    const territories = await tx.selectDistinct({ name: users.territory }).from(users);
    const spellings = new Map(territories.map(({ name }) => [caseless(name), name]));

    const changed: Figure[] = [];
    for (const [key, { first, productId, units, parts }] of totals) {
      const values = { ...first.values, units, amount: toAmount(parts) };
      const known = figures.get(key);
      const same = known?.units === units && known.amount === values.amount;
      run.tally.add(same ? "keep" : known ? "update" : "create", { ...first, values });
      const territory = known?.territory ?? spellings.get(caseless(values.territory)) ?? values.territory;
      if (!same) changed.push({ productId, territory, period: values.period, units, amount: values.amount });
    }
    const onConflict = sql`on conflict (period, territory, product_id) do update set units = excluded.units, amount = excluded.amount`;
    return () => insertAll(tx, sales, changed, { onConflict });
  },
};
