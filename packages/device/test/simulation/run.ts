import { Refusal } from "@fieldvisit/shared";
import fc from "fast-check";
import { actions, NothingToDo, seatFor } from "./actions";
import type { Backend } from "./Backend";
import { events } from "./events";
import { checkPhone } from "./invariants";
import { checkOutcome } from "./outcome";
import { type Sabotage, sabotages } from "./sabotage";
import { type Schedule, schedules, type Step } from "./schedule";
import { settle } from "./settle";
import { type Counts, World } from "./World";

const VACUUM_EVERY = 10;
const SHRINK_FOR_MS = 120_000;
const handlers = { ...actions, ...events };

async function takeStep(world: World, step: Step): Promise<void> {
  const { what, dice, faults, killAfter } = step;
  const seat = await seatFor(world, step);
  const { phone } = seat;
  world.passTime(1000);
  seat.faults.push(...faults);
  if (killAfter !== null) phone.disk.killAfter(killAfter);
  // The app shows no screen until the first sync has ended.
  if (what in actions && !phone.device.sync.status.getState().checkpoint.lastSyncAt) return;
  try {
    await handlers[what](world, seat, dice);
    world.count(what);
  } catch (error) {
    if (!(error instanceof NothingToDo || error instanceof Refusal || phone.disk.appIsDead)) throw error;
  }
  await seat.calmDown();
  world.throwViolations();
  await checkPhone(world, phone);
}

async function runSchedule(backend: Backend, schedule: Schedule, counts: Counts, sabotage?: Sabotage): Promise<void> {
  const world = new World(backend, counts);
  await world.begin(schedule);
  const mend = sabotage && (await sabotages[sabotage](world));
  try {
    for (const step of schedule.steps) await takeStep(world, step);
    await settle(world);
    await checkOutcome(world);
    world.throwViolations();
  } finally {
    await world.end();
    await mend?.();
  }
}

export interface Failure {
  seed: number;
  error: unknown;
  schedule: Schedule;
}

export interface Simulation {
  seeds: number[];
  counts: Counts;
  sabotage?: Sabotage;
  /** Cut a failing schedule down to the steps that matter. */
  shrink?: boolean;
  onPassed?: () => void;
}

/** Runs each seed's schedule, and stops at the first that fails. */
export async function simulate(backend: Backend, simulation: Simulation): Promise<Failure | null> {
  const { seeds, counts, sabotage, shrink, onPassed } = simulation;
  let runs = 0;
  const property = fc.asyncProperty(schedules, async (schedule) => {
    // The embedded database reclaims nothing by itself.
    if (runs++ % VACUUM_EVERY === 0) await backend.rows("vacuum");
    await runSchedule(backend, schedule, counts, sabotage);
  });
  for (const seed of seeds) {
    const limit = shrink ? { skipAllAfterTimeLimit: SHRINK_FOR_MS } : { endOnFailure: true };
    const result = await fc.check(property, { seed, numRuns: 1, unbiased: true, ...limit });
    if (result.counterexample) return { seed, error: result.errorInstance, schedule: result.counterexample[0] };
    onPassed?.();
  }
  return null;
}

export function describeFailure({ seed, error }: Failure, sabotage?: Sabotage): string {
  const replay = `npm run simulate -- --replay ${seed}${sabotage ? ` --break ${sabotage}` : ""}`;
  return `Seed ${seed} failed: ${error instanceof Error ? error.message : String(error)}\nTo replay it: ${replay}`;
}
