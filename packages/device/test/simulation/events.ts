import { jsonInit, okJson } from "@fieldvisit/api/testing";
import { pendingCount } from "../../src";
import { type Action, needed, NothingToDo } from "./actions";
import { pick, type WorldEvent } from "./schedule";
import type { Seat } from "./Seat";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

function setConnected(seat: Seat, connected: boolean): void {
  seat.connected = connected;
  seat.phone.device.sync.setConnected(connected);
}

export const events: Record<WorldEvent, Action> = {
  /** A slow request gets through, or else the phone's next timer runs: a time-out, a retry or an idle pull. */
  async wait(_world, seat, [roll]) {
    if (seat.held?.release && roll % 3 > 0) seat.held.release();
    else seat.phone.clock.runNextTimer();
  },

  goOffline: async (_world, seat) => setConnected(seat, false),
  goOnline: async (_world, seat) => setConnected(seat, true),

  async deliverLateRequest({ wire }, _seat, [which]) {
    await wire.deliver(needed(pick(wire.late, which)));
  },

  expireTokens: async (world, _seat, [roll]) => world.passTime(roll % 2 ? 20 * MINUTE : DAY),

  async refuseRefresh({ backend: { api } }, { phone }) {
    const { refreshToken } = phone.device.api.session;
    await api.fetch(`${api.url}/auth/logout`, jsonInit("POST", { refreshToken }));
  },

  async setWrongClock(world, seat, [roll]) {
    seat.clockError = needed(pick([10 * MINUTE, 3 * DAY, 500 * DAY], roll)) * (roll < 30 ? -1 : 1);
    world.passTime(0);
  },

  /** Signs out as the app does, which erases the database unless something in it is still to be sent. */
  async switchUser({ backend, model, count }, seat, [who]) {
    const { phone } = seat;
    const { disk, device } = phone;
    const next = needed(pick(backend.cast.reps, who));
    if (next.id === device.userId) throw new NothingToDo();
    const isKept = model.drafts.has(disk) || (await phone.peek(pendingCount)) > 0;
    await seat.signInAs(next.email);
    if (isKept) return count("queueKeptAtSignOut");
    phone.disks.delete(device.userId);
    model.erased.add(disk);
    await disk.sql.closeAsync();
  },

  async reassignRep({ backend: { api, cast } }, _seat, [who, where]) {
    const admin = await api.signIn(cast.admin.user.email);
    const supervisorId = (where % 2 ? cast.supervisor : cast.otherSupervisor).id;
    await okJson(await admin.request("PATCH", `/users/${needed(pick(cast.reps, who)).id}`, { supervisorId }));
  },

  async restartServer({ backend, seats }) {
    backend.api.restart();
    for (const seat of seats) {
      seat.held?.cut();
      await seat.calmDown();
    }
  },

  async backUpServer(world) {
    await world.backend.backUp();
    world.acceptedAtBackup = new Set(world.wire.accepted);
  },

  async restoreServer({ backend, model, wire, acceptedAtBackup, count }) {
    await backend.restore(acceptedAtBackup ? "backup" : "baseline");
    const taken = model.visits.filter(({ opId }) => wire.accepted.has(opId) && !acceptedAtBackup?.has(opId));
    taken.forEach(() => count("visitTakenByRestore"));
    wire.accepted = new Set(acceptedAtBackup);
    model.restored = true;
  },
};
