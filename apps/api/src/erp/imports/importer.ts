import type { ImportReply } from "@fieldvisit/shared";
import type { Viewer } from "../../lib/scope";
import type { Store } from "../../store/store";
import type { Findings, Values } from "../findings";
import type { Columns, Line } from "./lines";

const SAMPLE_PER_ACTION = 5;
const COUNTS = { create: "created", update: "updated", keep: "unchanged" } as const;

type Action = keyof typeof COUNTS;

/** How many records an import creates, updates and leaves alone, with the first few as a sample. */
export class Tally {
  readonly reply: Pick<ImportReply, (typeof COUNTS)[Action] | "sample"> = {
    created: 0,
    updated: 0,
    unchanged: 0,
    sample: [],
  };

  add(action: Action, { row, values }: Line<Values>): void {
    const count = (this.reply[COUNTS[action]] += 1);
    if (action !== "keep" && count <= SAMPLE_PER_ACTION) this.reply.sample.push({ row, action, values });
  }
}

export interface ImportRun {
  store: Store;
  viewer: Viewer;
  findings: Findings;
  tally: Tally;
}

/** Writes the rows that devices do not pull, and that the store therefore does not hold. */
type SaveRest = () => Promise<void>;

export interface Importer<V> {
  columns: Columns<V>;
  /** Changes only the store's memory, so that a preview runs the same code as an import. */
  apply(run: ImportRun, lines: Line<V>[]): Promise<SaveRest | void>;
}

/** What a line says about one of its cells when a rule refuses it. */
export class CellError {
  constructor(
    readonly column: string,
    readonly message: string,
  ) {}
}

/** Gives each line a step of its own, and records what came of it. */
export function eachLine<L extends Line<Values>>(
  { store, findings, tally }: ImportRun,
  lines: L[],
  apply: (line: L) => Action | CellError,
): void {
  for (const line of lines) {
    const outcome = store.step(() => apply(line));
    if (outcome instanceof CellError) findings.add(line.row, outcome.column, outcome.message);
    else tally.add(outcome, line);
  }
}
