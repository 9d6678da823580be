import { NOW, TODAY } from "@fieldvisit/api/testing";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { amendRefusedVisit, firstRefusedChangeOf, pendingCount } from "../src";
import { errorResponse, online } from "./support/calls";
import { useRep } from "./useRep";

const { company, syncedPhone, serverStock, addLogEntry } = useRep();

it("a refused visit goes through once its quantity is put right", async () => {
  const { device } = await syncedPhone();
  const [id, line] = [randomUUID(), { id: randomUUID(), stockLotId: company.lotId, qty: 50 }];
  await device.queue.save("visit", id, company.completed({ deliveries: [line] }));
  await device.sync.now();
  const op = await device.read(firstRefusedChangeOf, id);
  if (op?.entity !== "visit" || op.op !== "upsert") throw new Error("The visit was not refused");
  await amendRefusedVisit(device, op, { physicianId: company.physicianId, deliveries: [{ ...line, qty: 5 }] });
  await device.sync.now();
  expect([await serverStock(), await device.read(pendingCount)]).toEqual([5, 0]);
});

it("a record's own form replaces the refused op that it was opened to correct", async () => {
  const phone = await syncedPhone();
  const { device } = phone;
  const id = await addLogEntry(phone);
  phone.network = async (call) => (call.path === "/ops" ? errorResponse(500) : call.deliver());
  await device.sync.now();
  device.queue.amendOnNextSave((await device.read(firstRefusedChangeOf, id))!);
  await device.queue.save("logEntry", id, { date: TODAY, type: "note", text: "Toll", updatedAt: NOW });
  expect(await device.read(pendingCount)).toBe(1);
  phone.network = online;
  await device.sync.now();
  expect((await company.rep.pullAll()).logEntries).toMatchObject([{ text: "Toll" }]);
});

it("an amended visit can be dropped when the server turns out to hold the earlier version", async () => {
  const phone = await syncedPhone();
  const { device } = phone;
  const [id, line] = [randomUUID(), { id: randomUUID(), stockLotId: company.lotId, qty: 2 }];
  await device.queue.save("visit", id, company.completed({ deliveries: [line] }));
  phone.network = async (call) => {
    const reply = await call.deliver();
    return call.path === "/ops" ? errorResponse(500) : reply;
  };
  await device.sync.now();
  phone.network = online;
  await device.queue.amend(
    (await device.read(firstRefusedChangeOf, id))!.id,
    "visit",
    company.completed({ deliveries: [] }),
  );
  await device.sync.now();

  await device.queue.discard((await device.read(firstRefusedChangeOf, id))!.id);
  expect([await serverStock(), await device.read(pendingCount)]).toEqual([8, 0]);
  expect(await device.read((db) => db.get("visits", id))).toMatchObject({ deliveries: [line] });
});

it("a refused merge leaves the physician pending, and a new decision takes its place", async () => {
  const [id, mergeInto] = [randomUUID(), randomUUID()];
  const rep = (await syncedPhone()).device;
  await rep.queue.save("physician", id, { name: "Dr. New", specialty: "Urology", updatedAt: NOW });
  await rep.sync.now();
  const { device } = await syncedPhone(company.supervisor);
  const status = async () => (await device.read((db) => db.get("physicians", id)))?.status;
  await device.queue.save("physicianReview", id, { decision: "merge", mergeInto });
  await device.sync.now();
  expect(await status()).toBe("pending");

  await device.queue.save("physicianReview", id, { decision: "approve" });
  await device.sync.now();
  expect([await status(), await device.read(pendingCount)]).toEqual(["approved", 0]);
});
