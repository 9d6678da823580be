import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { pendingCount } from "../src";
import { Disk, type Phone } from "./support";
import { refusal, useRep } from "./useRep";

const { company, newPhone, syncedPhone, recordVisit, start, close, lotOn, stockOn, serverStock, serverVisits } =
  useRep();
const stateOn = (phone: Phone) => phone.device.visit.state.getState();

describe("a killed app", () => {
  it("reopens its file on the same visit, with nothing missing and no connection", async () => {
    const folder = await mkdtemp(join(tmpdir(), "fieldvisit-device-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    const openFile = () => new Disk(join(folder, "device.db"));
    const phone = await syncedPhone(company.rep, openFile);
    await recordVisit(phone, 1);
    await start(phone);
    phone.device.visit.setSample(await lotOn(phone), 2);
    phone.device.visit.edit((draft) => ({ ...draft, note: "Asked about the paedia" }));
    await phone.device.visit.save();

    const reopened = await newPhone(company.rep, openFile);
    expect(stateOn(reopened)).toEqual(stateOn(phone));
    expect([await stockOn(reopened), await reopened.device.read(pendingCount), reopened.calls]).toEqual([7, 2, []]);
  });

  it("loses and doubles nothing, at whichever statement of closing and syncing it dies", async () => {
    await company.allocate(company.rep, 990);
    const phone = await syncedPhone();
    let visits = 0;
    for (let died = true; died; visits++) {
      await start(phone);
      phone.device.visit.setSample(await lotOn(phone), 1);
      await phone.device.visit.save();
      phone.disk.killAfter(visits);
      await close(phone).catch(() => undefined);
      await phone.device.sync.now();
      died = phone.disk.appIsDead;

      await phone.open();
      expect(await stockOn(phone)).toBe(999 - visits);
      if (stateOn(phone).draft) await close(phone);
      await phone.device.sync.now();
    }
    expect(visits).toBeGreaterThan(20);
    expect([(await serverVisits()).length, await serverStock()]).toEqual([visits, 1000 - visits]);
  });
});

describe("a full disk", () => {
  it("starts no visit", async () => {
    const phone = await syncedPhone();
    phone.disk.full = true;
    await expect(start(phone)).rejects.toThrow("full");
    expect([stateOn(phone).draft, await phone.device.read(pendingCount)]).toEqual([null, 0]);
  });

  it("is reported, and what was entered stays until it can be written", async () => {
    const phone = await syncedPhone();
    await start(phone);
    phone.disk.full = true;
    phone.device.visit.setSample(await lotOn(phone), 2);
    await expect(close(phone)).rejects.toThrow("full");
    expect(stateOn(phone)).toMatchObject({ saveFailed: true, draft: { deliveries: [{ qty: 2 }] } });

    phone.disk.full = false;
    await close(phone);
    await phone.device.sync.now();
    expect([stateOn(phone), await serverStock()]).toEqual([{ draft: null, saveFailed: false }, 8]);
  });

  it("does not move the cursor past rows that it could not store", async () => {
    const phone = await syncedPhone();
    await company.allocate(company.rep, 5);
    phone.disk.full = true;
    await phone.device.sync.now();
    expect(phone.device.sync.status.getState().error).toContain("full");
    phone.disk.full = false;
    await phone.device.sync.now();
    expect(await stockOn(phone)).toBe(15);
  });
});

it("leaves alone a database that a newer version wrote", async () => {
  const phone = await syncedPhone();
  await phone.disk.sql.execAsync("PRAGMA user_version = 1000");
  await expect(phone.open()).rejects.toEqual(refusal("newer_database"));
});
