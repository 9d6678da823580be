import { NOW, TODAY } from "@fieldvisit/api/testing";
import { COLLECTIONS, type Collection, shiftDay } from "@fieldvisit/shared";
import { describe, expect, it } from "vitest";
import { pendingCount } from "../src";
import { errorResponse, offline, online, type Phone } from "./support";
import { useRep } from "./useRep";

const { api, company, newPhone, syncedPhone, recordVisit, newEpoch, serverStock, serverVisits, stockOn } = useRep();
const held = <C extends Collection>(phone: Phone, name: C) => phone.device.read((db) => db.list(name, "ORDER BY id"));
const checkpoint = (phone: Phone) => phone.device.sync.status.getState().checkpoint;

function cutAfter(phone: Phone, requests: number) {
  phone.network = (call) => (requests-- > 0 ? call.deliver() : offline(call));
}

async function expectToHoldItsScope(phone: Phone, user = company.rep) {
  const sent = await user.pullAll();
  for (const name of COLLECTIONS) {
    expect(await held(phone, name)).toEqual(sent[name].toSorted((first, second) => (first.id < second.id ? -1 : 1)));
  }
}

/** Takes the server back to before any visit. */
async function restoreServer() {
  for (const statement of [
    "delete from movements where visit_id is not null",
    "delete from visits",
    "delete from op_log",
    "update lots set qty_on_hand = 10",
  ]) {
    await api.database.db.execute(statement);
  }
  await newEpoch();
}

describe("pulling", () => {
  it("resumes a first sync where it was cut, even after a kill", async () => {
    api.services.pageRows = 1;
    const pages = (await company.rep.pullPages()).length;
    const phone = await newPhone();
    cutAfter(phone, 2);
    await phone.device.sync.now();
    await phone.open();
    expect(checkpoint(phone).received).toBeGreaterThan(0);
    expect(checkpoint(phone).lastSyncAt).toBeUndefined();

    Object.assign(phone, { network: online, calls: [] });
    await phone.device.sync.now();
    expect([phone.calls.length, checkpoint(phone).lastSyncAt]).toEqual([pages - 2, NOW]);
    await expectToHoldItsScope(phone);
  });

  it("removes what the server removed", async () => {
    const route = { repId: company.rep.id, date: TODAY, physicianIds: [company.physicianId] };
    const id = await company.supervisor.put("route", route);
    const [rep, supervisor] = [await syncedPhone(), await syncedPhone(company.supervisor)];
    expect(await held(rep, "routes")).toHaveLength(1);
    await supervisor.device.queue.remove("route", id);
    await supervisor.device.sync.now();
    await rep.device.sync.now();
    expect(await held(rep, "routes")).toEqual([]);
  });

  it("shows an unsent edit on top of someone else's", async () => {
    const phone = await syncedPhone();
    await phone.device.queue.save("physician", company.physicianId, { phone: "111", updatedAt: NOW });
    await company.teammate.put("physician", { address: "New street", updatedAt: NOW }, company.physicianId);
    phone.network = async (call) => (call.path === "/ops" ? errorResponse(500) : call.deliver());
    await phone.device.sync.now();
    expect(await held(phone, "physicians")).toMatchObject([{ phone: "111", address: "New street" }]);
  });
});

describe("a delivery counts once", () => {
  it("when its movement comes back before its acknowledgement", async () => {
    const phone = await syncedPhone();
    await recordVisit(phone, 2);
    phone.network = (call) => call.deliver().then((reply) => (call.path === "/ops" ? errorResponse(500) : reply));
    await phone.device.sync.now();
    expect([await phone.device.read(pendingCount), await stockOn(phone)]).toEqual([1, 8]);
  });

  it("at each page of a long pull", async () => {
    const phone = await syncedPhone();
    for (let times = 0; times < 3; times++) await company.allocate(company.rep, 100);
    await recordVisit(phone, 2);
    api.services.pageRows = 1;
    const shown = new Set<number>();
    phone.network = async (call) => {
      shown.add(await stockOn(phone));
      return call.deliver();
    };
    await phone.device.sync.now();
    expect([...shown.add(await stockOn(phone))]).toEqual([8, 108, 208, 308]);
  });
});

describe("a new epoch", () => {
  it("gives a restored server back its visits, older ones first", async () => {
    const phone = await syncedPhone();
    const ids = [await recordVisit(phone, 2)];
    await phone.device.sync.now();
    await restoreServer();
    ids.push(await recordVisit(phone, 3));
    await phone.device.sync.now();
    expect(phone.calls.findLast((call) => call.path === "/ops")?.ops.map((op) => op.recordId)).toEqual(ids);
    expect([(await serverVisits()).length, await serverStock()]).toEqual([2, 5]);
    await expectToHoldItsScope(phone);
  });

  it("keeps the old rows until the last page, and then drops those that left the scope", async () => {
    const phone = await syncedPhone(company.supervisor);
    await company.admin.request("PATCH", `/users/${company.rep.id}`, { supervisorId: company.otherSupervisor.id });
    api.services.pageRows = 1;
    cutAfter(phone, 3);
    await phone.device.sync.now();
    await phone.open();
    expect([checkpoint(phone).staging, (await held(phone, "lots")).length]).toEqual([true, 1]);
    phone.network = online;
    await phone.device.sync.now();
    expect(await held(phone, "lots")).toEqual([]);
    await expectToHoldItsScope(phone, company.supervisor);
  });
});

describe("pruning", () => {
  async function syncOnDay(phone: Phone, days: number) {
    api.setTime(`${shiftDay(TODAY, days)}T15:00:00Z`);
    await phone.device.sync.now();
  }

  it("keeps 35 days for a supervisor and 400 for a representative, by the server's clock", async () => {
    const [rep, supervisor] = [await syncedPhone(), await syncedPhone(company.supervisor)];
    await recordVisit(rep, 2);
    rep.clock.set("2099-01-01");
    const counts = [];
    for (const days of [0, 35, 36, 200, 360, 400, 401]) {
      for (const phone of [rep, supervisor]) await syncOnDay(phone, days);
      counts.push([(await held(rep, "visits")).length, (await held(supervisor, "visits")).length].join());
    }
    expect(counts).toEqual(["1,1", "1,1", "1,0", "1,0", "1,0", "1,0", "0,0"]);
    expect([await held(rep, "movements"), await stockOn(rep)]).toEqual([[], 8]);
  });

  it.each([
    [35, 1],
    [36, 0],
  ])("after %i days has %i acknowledged visit to give back", async (days, visits) => {
    const phone = await syncedPhone();
    await recordVisit(phone, 2);
    await phone.device.sync.now();
    await syncOnDay(phone, days);
    await restoreServer();
    await phone.device.sync.now();
    expect(await serverVisits()).toHaveLength(visits);
  });

  it("never drops a visit that is still to be sent", async () => {
    const phone = await syncedPhone();
    phone.clock.set("2001-01-01");
    await recordVisit(phone, 2);
    phone.network = async (call) => (call.path === "/ops" ? errorResponse(500) : call.deliver());
    await syncOnDay(phone, 1);
    expect([(await held(phone, "visits")).length, await stockOn(phone)]).toEqual([1, 8]);
  });
});
