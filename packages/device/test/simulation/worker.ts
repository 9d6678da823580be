import { once } from "node:events";
import { Backend } from "./Backend";
import { describeFailure, type Simulation, simulate } from "./run";
import type { Counts } from "./World";

export type Job = Pick<Simulation, "seeds" | "sabotage" | "shrink">;
export type Report = { passed: true } | { counts: Counts; failure: string | null };

const report = (message: Report): Promise<unknown> => new Promise((resolve) => process.send?.(message, resolve));
process.on("disconnect", () => process.exit());

const [job] = (await once(process, "message")) as [Job];
const backend = await Backend.start();
const counts: Counts = {};
const failure = await simulate(backend, { ...job, counts, onPassed: () => void report({ passed: true }) });
await backend.api.close();

if (failure && job.shrink) {
  const { steps, ...setting } = failure.schedule;
  for (const part of [setting, ...steps]) console.log(JSON.stringify(part));
  console.log(failure.error);
}
await report({ counts, failure: failure && describeFailure(failure, job.sabotage) });
process.disconnect();
