import { fork } from "node:child_process";
import { once } from "node:events";
import type { Job, Report } from "./worker";
import type { Counts } from "./World";

export interface Summary {
  passed: number;
  counts: Counts;
  failures: string[];
}

export const seedsFrom = (first: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => first + index);

/** Shares the seeds among processes, each with a server of its own. The first failure stops them all. */
export async function simulateInShards(
  job: Job,
  workers: number,
  onPassed?: (total: number) => void,
): Promise<Summary> {
  const summary: Summary = { passed: 0, counts: {}, failures: [] };
  const children = seedsFrom(0, Math.min(workers, job.seeds.length)).map((shard) => {
    // One time zone, so that a seed means the same on every machine.
    const env = { ...process.env, TZ: "UTC" };
    const child = fork(new URL("worker.ts", import.meta.url), { execArgv: ["--import", "tsx"], env });
    child.send({ ...job, seeds: job.seeds.filter((_seed, index) => index % workers === shard) });
    child.on("message", (report: Report) => {
      if ("passed" in report) {
        summary.passed++;
        return onPassed?.(summary.passed);
      }
      for (const [what, count] of Object.entries(report.counts)) {
        summary.counts[what] = (summary.counts[what] ?? 0) + count;
      }
      if (report.failure === null) return;
      summary.failures.push(report.failure);
      for (const other of children) if (other.connected) other.disconnect();
    });
    return child;
  });
  await Promise.all(children.map((child) => once(child, "exit")));
  if (summary.failures.length === 0 && summary.passed < job.seeds.length) summary.failures.push("A worker crashed");
  return summary;
}
