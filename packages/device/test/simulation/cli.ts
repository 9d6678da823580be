import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { type Sabotage, sabotages } from "./sabotage";
import { seedsFrom, simulateInShards } from "./shards";

const USAGE = `Usage: npm run simulate -- [options]
  --schedules N   how many to run (10000)
  --first N       the first seed (1)
  --workers N     processes to share them among (one for each core)
  --replay SEED   run one seed and, if it fails, print its fewest failing steps
  --break WHAT    sabotage the run, which must then fail: ${Object.keys(sabotages).join(" or ")}`;

function readOptions() {
  const { values } = parseArgs({
    options: {
      schedules: { type: "string", default: "10000" },
      first: { type: "string", default: "1" },
      workers: { type: "string", default: String(availableParallelism()) },
      replay: { type: "string" },
      break: { type: "string" },
    },
  });
  const { break: sabotage, ...numbers } = values;
  for (const [name, value] of Object.entries(numbers)) {
    if (!/^[1-9]\d{0,6}$/.test(value)) throw new Error(`--${name} takes a whole number from 1 to 9999999`);
  }
  if (sabotage !== undefined && !Object.hasOwn(sabotages, sabotage)) throw new Error(`Cannot break "${sabotage}"`);
  const seeds = values.replay ? [+values.replay] : seedsFrom(+values.first, +values.schedules);
  return {
    seeds,
    sabotage: sabotage as Sabotage | undefined,
    shrink: Boolean(values.replay),
    workers: +values.workers,
  };
}

async function main({ workers, ...job }: ReturnType<typeof readOptions>): Promise<void> {
  const seconds = () => Math.round(process.uptime());
  const { passed, counts, failures } = await simulateInShards(job, workers, (total) => {
    if (total % 100 === 0) console.log(`${total} of ${job.seeds.length} passed in ${seconds()} s`);
  });
  const occurred = Object.keys(counts)
    .sort()
    .map((what) => `${String(counts[what]).padStart(9)} ${what}`);
  if (failures.length === 0) console.log(occurred.join("\n"));
  console.log([`${passed} schedules passed in ${seconds()} s`, ...failures].join("\n"));
  process.exitCode = failures.length > 0 ? 1 : 0;
}

try {
  await main(readOptions());
} catch (error) {
  console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
  process.exitCode = 2;
}
