import { sales, users } from "@fieldvisit/db";
import { sql } from "drizzle-orm";
import { isAnyOf } from "../../lib/sql";
import { insertAll } from "../../store/tables";
import { tidy } from "../cells/cell";
import { loadProducts } from "./codes";
import { salesColumns, type SalesValues } from "./columns";
import { CellError, type Importer, type ImportRun } from "./importer";
import type { Line } from "./lines";

// Amounts add up as whole ten-thousandths, so that 0.1 and 0.2 make 0.3 in any order.
const DECIMALS = 4;
const toParts = (amount: number): bigint => BigInt(amount.toFixed(DECIMALS).replace(".", ""));
const toAmount = (parts: bigint): number => Number(`${parts}e-${DECIMALS}`);

type Figure = typeof sales.$inferSelect;

interface Total {
  first: Line<SalesValues>;
  productId: string;
  units: number;
  parts: bigint;
}

const caseless = (territory: string): string => tidy(territory).toLowerCase();
const keyOf = (productId: string, { period, territory }: Pick<Figure, "period" | "territory">): string =>
  `${productId} ${period} ${caseless(territory)}`;

async function addUp({ store, findings }: ImportRun, lines: Line<SalesValues>[]): Promise<Map<string, Total>> {
  const findProduct = await loadProducts(
    store,
    lines.map((line) => line.values.product),
  );
  const totals = new Map<string, Total>();
  for (const line of lines) {
    const product = findProduct(line.values.product);
    if (product instanceof CellError) {
      findings.add(line.row, product.column, product.message);
      continue;
    }
    const key = keyOf(product.id, line.values);
    const total = totals.get(key) ?? { first: line, productId: product.id, units: 0, parts: 0n };
    total.units += line.values.units;
    total.parts += toParts(line.values.amount);
    totals.set(key, total);
  }
  return totals;
}

export const salesImporter: Importer<SalesValues> = {
  columns: salesColumns,

  async apply(run, lines) {
    const { tx } = run.store;
    const totals = await addUp(run, lines);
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
    const replace = sql`on conflict (period, territory, product_id) do update set units = excluded.units, amount = excluded.amount`;
    return () => insertAll(tx, sales, changed, replace);
  },
};
