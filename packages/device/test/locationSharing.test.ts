import { OFFICE, type TestUser, TODAY } from "@fieldvisit/api/testing";
import { type Fix, MAX_SHIFT_MS, PING_INTERVAL_MS } from "@fieldvisit/shared";
import { expect, test, vi } from "vitest";
import { LocationSharing, type Locator, LOOK_EVERY_MS, pendingCount } from "../src";
import { selectOps } from "../src/queue/ops";
import type { Phone } from "./support";
import { useRep } from "./useRep";

const { company, syncedPhone, recordVisit } = useRep();
const until = (read: () => unknown) => vi.waitUntil(read, { timeout: 30_000, interval: 5 });

function share(phone: Phone) {
  const searches: { listener: Parameters<Locator<string>["watch"]>[0]; ask: boolean; signal: AbortSignal }[] = [];
  const system = { searches, background: false, hasBackground: true };
  const locator: Locator<string> = {
    watch: (listener, options) => void searches.push({ listener, ...options }),
    startBackground: async () => (system.background = system.hasBackground),
    stopBackground: async () => void (system.background = false),
  };
  const sharing = new LocationSharing(phone.device, locator, (error) => expect.unreachable(String(error)));
  return {
    sharing,
    system,
    isSearching: () => searches.some(({ signal }) => !signal.aborted),
    wait: (ms: number) => phone.clock.set(phone.clock.now().getTime() + ms),
    here: (lat = OFFICE.lat): Fix => ({
      ...OFFICE,
      lat,
      accuracyM: 9,
      at: phone.clock.now().toISOString(),
      mocked: false,
    }),
    pings: () => phone.device.read((db) => selectOps(db, "entity = 'ping'")),
  };
}

async function opened(user?: TestUser) {
  const phone = await syncedPhone(user);
  const parts = share(phone);
  await parts.sharing.setOpen(true);
  await parts.sharing.acknowledge();
  return { phone, ...parts };
}

async function onShiftInBackground() {
  const parts = await opened();
  await parts.sharing.startDay();
  await parts.sharing.setOpen(false);
  expect([parts.system.background, parts.isSearching()]).toEqual([true, false]);
  return parts;
}

test("nothing is taken or asked before the explanation, or ever from a supervisor", async () => {
  const { sharing, system, here } = share(await syncedPhone());
  await sharing.setOpen(true);
  expect([await sharing.record([here()]), system.searches]).toEqual([false, []]);
  await sharing.acknowledge();
  expect(system.searches).toMatchObject([{ ask: true }]);
  expect((await opened(company.supervisor)).system.searches).toEqual([]);
});

test("outside a shift it looks only while the app is open, and a phone lying still pings every 5 minutes", async () => {
  const { phone, sharing, system, here, pings, isSearching } = await opened();
  for (let looks = 1; looks <= 1 + PING_INTERVAL_MS / LOOK_EVERY_MS; looks++) {
    system.searches.at(-1)!.listener.onFix(here());
    expect(isSearching()).toBe(false);
    await sharing.record([]);
    const before = system.searches.length;
    expect(phone.clock.runNextTimer()).toBe(LOOK_EVERY_MS);
    await until(() => system.searches.length > before);
  }
  expect(await pings()).toHaveLength(2);

  await sharing.setOpen(false);
  expect([isSearching(), system.background, phone.clock.runNextTimer()]).toEqual([false, false, null]);
  expect(await sharing.record([here(10)])).toBe(false);
});

test("a position that the system remembers from before the app was opened is not sent", async () => {
  const { sharing, system, here, wait, pings } = await opened();
  await sharing.setOpen(false);
  const remembered = here();
  wait(60_000);
  await sharing.setOpen(true);
  system.searches.at(-1)!.listener.onFix(remembered);
  await sharing.record([remembered]);
  expect(await pings()).toEqual([]);
});

test("a shift pings in the background by time or distance, and after a restart with no screen", async () => {
  const { phone, sharing, here, wait } = await onShiftInBackground();
  expect(await sharing.record([here(), here(OFFICE.lat + 0.001), here(OFFICE.lat + 0.002)])).toBe(true);
  await phone.open();
  const restarted = share(phone);
  expect(await restarted.sharing.record([here(OFFICE.lat + 0.002)])).toBe(false);
  wait(PING_INTERVAL_MS);
  expect(await restarted.sharing.record([here(OFFICE.lat + 0.002)])).toBe(true);
  expect([(await restarted.pings()).length, await phone.device.read(pendingCount)]).toEqual([3, 0]);
});

test.for(["End day", "12 hours", "the route's last visit", "sign-out", "a change of role"])(
  "a shift ends at %s",
  async (end) => {
    const { admin, rep, physicianId } = company;
    await admin.put("route", { repId: rep.id, date: TODAY, physicianIds: [physicianId] });
    const { phone, sharing, system, here, wait } = await onShiftInBackground();
    wait(end === "12 hours" ? MAX_SHIFT_MS : 60_000);
    if (end === "End day") await sharing.endDay();
    if (end === "the route's last visit") await recordVisit(phone);
    if (end === "sign-out") await sharing.stop();
    if (end === "a change of role") {
      await admin.request("PATCH", `/users/${rep.id}`, { role: "supervisor" });
      await phone.device.sync.now();
    }
    if (end !== "12 hours") await until(() => !system.background);
    expect([await sharing.record([here()]), system.background]).toEqual([false, false]);

    await phone.open();
    expect(await share(phone).sharing.record([here()])).toBe(false);
  },
);

test("with no background service, or no permission, the state says so", async () => {
  const { sharing, system } = await opened();
  system.hasBackground = false;
  await sharing.startDay();
  system.searches.at(-1)!.listener.onBlock("denied");
  expect(sharing.state.getState()).toEqual({
    shiftStartedAt: expect.any(String),
    inBackground: false,
    block: "denied",
  });
});
