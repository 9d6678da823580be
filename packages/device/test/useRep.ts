import { randomUUID } from "node:crypto";
import {
  type Company,
  createCompany,
  createStandIn,
  NOW,
  OFFICE,
  type StandIn,
  type TestUser,
} from "@fieldvisit/api/testing";
import { afterAll, afterEach, beforeAll, beforeEach, expect } from "vitest";
import { repLots, withOutcome } from "../src";
import { type Disk, ManualClock, Phone } from "./support";

export const refusal = (code: string) => expect.objectContaining({ code });

/** One server for the test file. Each test gets a fresh company, whose representative has ten samples and a phone. */
export function useRep() {
  const api = {} as StandIn;
  const company = {} as Company;
  const phones: Phone[] = [];
  beforeAll(async () => void Object.assign(api, await createStandIn()));
  beforeEach(async () => {
    api.services.pageRows = undefined;
    Object.assign(company, await createCompany(api));
  });
  afterEach(async () => {
    for (const phone of phones.splice(0)) await phone.close();
  });
  afterAll(() => api.close());

  /** Signed in, but not synced. */
  async function newPhone(user: TestUser = company.rep, newDisk?: () => Disk) {
    const phone = new Phone(api, { clock: new ManualClock(NOW), newDisk });
    await phone.open((await api.signIn(user.user.email)).session);
    phones.push(phone);
    return phone;
  }

  async function syncedPhone(user?: TestUser, newDisk?: () => Disk) {
    const phone = await newPhone(user, newDisk);
    await phone.device.sync.now();
    phone.calls = [];
    return phone;
  }

  async function lotOn({ device }: Phone, lotId = company.lotId) {
    return (await device.read(repLots, company.rep.id)).find((lot) => lot.id === lotId)!;
  }

  const start = ({ device, clock }: Phone, physicianId = company.physicianId) =>
    device.visit.start(physicianId, { ...OFFICE, accuracyM: 8, at: clock.now().toISOString(), mocked: false });

  function close({ device }: Phone) {
    device.visit.edit((draft) => withOutcome(draft, "interested"));
    return device.visit.complete();
  }

  return {
    ...{ api, company, newPhone, syncedPhone, lotOn, start, close },
    stockOn: async (phone: Phone) => (await lotOn(phone)).qtyOnHand,
    serverStock: async () => (await company.rep.pullAll()).lots.find((lot) => lot.id === company.lotId)?.qtyOnHand,
    serverVisits: async () => (await company.rep.pullAll()).visits,

    newEpoch: () => api.database.db.execute(`update settings set epoch = '${randomUUID()}'`),

    async recordVisit(phone: Phone, qty = 0, physicianId?: string) {
      await start(phone, physicianId);
      phone.device.visit.setSample(await lotOn(phone), qty);
      return close(phone);
    },

    async addLogEntry({ device }: Phone, text = "Parking") {
      const id = randomUUID();
      await device.queue.save("logEntry", id, { date: NOW.slice(0, 10), type: "note", text, updatedAt: NOW });
      return id;
    },
  };
}
