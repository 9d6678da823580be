import { ok, strictEqual } from "node:assert";
import { failedOps, pendingCount } from "../../src";
import type { Disk } from "../support";
import { actions } from "./actions";
import type { Seat } from "./Seat";
import type { World } from "./World";

const MAX_PASSES = 12;

/** Visits every database on every phone that `wanted` names, with its user signed in. */
export async function forEachDisk(
  world: World,
  visit: (seat: Seat) => Promise<void>,
  wanted: (disk: Disk) => boolean = () => true,
): Promise<void> {
  for (const seat of world.seats) {
    for (const [userId, disk] of [...seat.phone.disks]) {
      if (!wanted(disk)) continue;
      const user = world.backend.cast.reps.find((rep) => rep.id === userId);
      if (user && disk !== seat.phone.disk) await seat.signInAs(user.email);
      await visit(seat);
    }
  }
}

/** The faults stop and open visits are closed. Nobody taps Sync: the phones' own timers must finish the work. */
export async function settle(world: World): Promise<void> {
  const { model, wire } = world;
  for (const seat of world.seats) {
    Object.assign(seat, { faults: [], connected: true });
    seat.phone.disk.spareApp();
    seat.held?.cut();
    await seat.calmDown();
  }

  // For each database that has nothing left to try: how many ops the server had accepted when it began its last round.
  const restingAt = new Map<Disk, number>();
  const isBehind = (disk: Disk): boolean => restingAt.get(disk) !== wire.accepted.size;
  async function runRound(seat: Seat): Promise<void> {
    const { phone } = seat;
    const acceptedBefore = wire.accepted.size;
    if (model.drafts.has(phone.disk)) await actions.closeVisit(world, seat, [0, 0, 0]);
    else ok(phone.clock.runNextTimer() !== null, "A phone has stopped trying to sync");
    await seat.calmDown();
    world.throwViolations();
    strictEqual(phone.device.sync.status.getState().error, null, "A sync failed on a healthy network");
    const isResting = (await phone.peek(pendingCount)) === (await phone.peek(failedOps)).length;
    if (isResting) restingAt.set(phone.disk, acceptedBefore);
  }

  for (let pass = 0; world.seats.some(({ phone }) => [...phone.disks.values()].some(isBehind)); pass++) {
    ok(pass < MAX_PASSES, "The phones never came to rest");
    await forEachDisk(world, runRound, isBehind);
  }
}
