import { NOW } from "@fieldvisit/api/testing";
import { describe, expect, it } from "vitest";
import { pendingCount, signIn, unsentRecords } from "../src";
import { errorResponse, type Network, offline, online, type Phone, portalPage } from "./support";
import { useRep } from "./useRep";

const { api, company, syncedPhone, recordVisit, serverVisits, serverStock, stockOn, start, close } = useRep();
const paths = (phone: Phone) => phone.calls.map((call) => call.path);
const minutesLater = (minutes: number) => new Date(Date.parse(NOW) + minutes * 60_000);

async function nextWaits(phone: Phone, count: number) {
  const waits = [];
  while (waits.length < count) {
    await phone.idle();
    waits.push(phone.clock.runNextTimer());
  }
  await phone.idle();
  return waits;
}

/** Resolves when the next request is on its way, and lets the test say when its reply arrives. */
function holdNextReply(phone: Phone) {
  return new Promise<() => void>((held) => {
    phone.network = async (call) => {
      phone.network = online;
      const response = await call.deliver();
      await new Promise<void>((release) => held(release));
      return response;
    };
  });
}

describe("retrying", () => {
  it("waits 5 s, 30 s, 2 min and then 10 min, and starts over after a success", async () => {
    const phone = await syncedPhone();
    await recordVisit(phone, 2);
    phone.network = offline;
    phone.device.sync.start();
    expect(await nextWaits(phone, 5)).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
    phone.network = online;
    await nextWaits(phone, 1);
    expect(await serverStock()).toBe(8);
    phone.network = offline;
    expect(await nextWaits(phone, 2)).toEqual([300_000, 5_000]);
  });

  it.each<[string, Network, boolean]>([
    ["no connection", offline, false],
    ["a captive portal", async () => portalPage(), false],
    ["a proxy's 401", async () => portalPage(401), false],
    ["a reply that names no op", async (call) => (call.ops[0] ? Response.json({ results: [] }) : call.deliver()), true],
    ...[408, 429, 502, 503].map((status): [string, Network, boolean] => [
      `status ${status}`,
      async () => errorResponse(status),
      true,
    ]),
  ])("counts no attempt for %s", async (_name, network, isOnline) => {
    const phone = await syncedPhone();
    const id = await recordVisit(phone, 2);
    phone.network = network;
    for (let round = 0; round < 6; round++) await phone.device.sync.now();
    expect(await phone.device.read(unsentRecords)).toEqual({ [id]: { error: null } });
    expect([phone.device.sync.status.getState().online, phone.sessionExpired]).toEqual([isOnline, false]);
  });

  it("gives up on a request that never answers, and allows the next one longer", async () => {
    const phone = await syncedPhone();
    phone.network = (call) => call.silence();
    const waits = [];
    for (let round = 0; round < 2; round++) {
      void phone.device.sync.now();
      await expect.poll(() => phone.calls.length, { timeout: 60_000 }).toBe(round + 1);
      waits.push(phone.clock.runNextTimer());
      await phone.idle();
    }
    expect(waits).toEqual([30_000, 60_000]);
  });

  it("sends at once on reconnecting", async () => {
    const phone = await syncedPhone();
    phone.network = offline;
    phone.device.sync.start();
    await recordVisit(phone, 2);
    await phone.idle();
    expect(await phone.device.read(pendingCount)).toBe(1);
    phone.network = online;
    phone.device.sync.setConnected(true);
    await phone.idle();
    expect([await phone.device.read(pendingCount), await serverStock()]).toEqual([0, 8]);
  });

  it("records a visit once when the reply to it is lost", async () => {
    const phone = await syncedPhone();
    await recordVisit(phone, 2);
    phone.network = (call) => call.deliver().then(() => offline(call));
    await phone.device.sync.now();
    phone.network = online;
    await phone.device.sync.now();
    expect([(await serverVisits()).length, await serverStock(), await stockOn(phone)]).toEqual([1, 8, 8]);
  });
});

describe("one loop", () => {
  it("keeps a visit that was closed while its start was on the way", async () => {
    const phone = await syncedPhone();
    await start(phone);
    const held = holdNextReply(phone);
    const round = phone.device.sync.now();
    const release = await held;
    await close(phone);
    release();
    await round;
    expect(await serverVisits()).toMatchObject([{ status: "completed" }]);
  });

  it("does not let an older pull undo a visit, or send while it is under way", async () => {
    const phone = await syncedPhone();
    await company.allocate(company.rep, 5);
    const held = holdNextReply(phone);
    phone.device.sync.start();
    const release = await held;
    await recordVisit(phone, 2);
    expect(paths(phone)).toEqual(["/sync"]);
    phone.network = offline;
    release();
    await phone.idle();
    expect(await stockOn(phone)).toBe(13);
  });
});

describe("the session", () => {
  it("is refreshed once when its token has expired", async () => {
    const phone = await syncedPhone();
    await recordVisit(phone);
    api.setTime(minutesLater(20));
    await phone.device.sync.now();
    expect(paths(phone)).toEqual(["/ops", "/auth/refresh", "/ops"]);
  });

  it("is refreshed once for requests that fail together", async () => {
    const phone = await syncedPhone();
    api.setTime(minutesLater(20));
    await Promise.all([1, 2, 3].map(() => phone.device.api.request("/sync", (reply) => reply.json())));
    expect(paths(phone).filter((path) => path === "/auth/refresh")).toHaveLength(1);
  });

  it("survives a refresh whose reply is lost", async () => {
    const phone = await syncedPhone();
    api.setTime(minutesLater(20));
    phone.network = (call) => call.deliver().then((reply) => (call.path === "/auth/refresh" ? offline(call) : reply));
    await phone.device.sync.now();
    phone.network = online;
    await phone.device.sync.now();
    expect([phone.sessionExpired, phone.device.sync.status.getState().error]).toEqual([false, null]);
  });

  it("ends on a refused refresh, and the queue waits for its own user", async () => {
    const phone = await syncedPhone();
    await recordVisit(phone, 2);
    await phone.device.api.signOut();
    phone.device.sync.start();
    await phone.idle();
    expect([phone.sessionExpired, phone.clock.runNextTimer()]).toEqual([true, null]);

    await phone.signIn({ email: company.teammate.user.email, password: company.teammate.password });
    expect([await phone.device.read(pendingCount), await serverStock()]).toEqual([0, 10]);
    await phone.signIn({ email: company.rep.user.email, password: company.rep.password });
    expect(await serverStock()).toBe(8);
  });

  it("is refused in the server's own words", async () => {
    const server = { url: api.url, fetch: api.fetch, clock: (await syncedPhone()).clock };
    await expect(signIn(server, company.rep.user.email, "wrong")).rejects.toThrow("E-mail or password incorrect");
  });
});

describe("a closed visit", () => {
  it("takes one request to send it and to learn what else has changed", async () => {
    const phone = await syncedPhone();
    await recordVisit(phone, 2);
    await company.allocate(company.rep, 5);
    await phone.device.sync.now();
    expect([paths(phone), await stockOn(phone), await serverStock()]).toEqual([["/ops"], 13, 13]);
  });

  it("is flushed to disk, even after bookkeeping that was not", async () => {
    const phone = await syncedPhone();
    const flushLevel = async () => (await phone.disk.sql.getAllAsync("PRAGMA synchronous", []))[0];
    await phone.device.sync.now();
    expect(await flushLevel()).toEqual({ synchronous: 1 });
    await recordVisit(phone, 2);
    expect(await flushLevel()).toEqual({ synchronous: 2 });
  });
});
