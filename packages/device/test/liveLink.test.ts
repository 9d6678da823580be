import { randomUUID } from "node:crypto";
import { OFFICE, TODAY } from "@fieldvisit/api/testing";
import { expect, test, vi } from "vitest";
import { LiveLink, pendingCount, threadWith, unreadCount } from "../src";
import { ACK_TIMEOUT_MS, RECONNECT_MS, SILENCE_MS } from "../src/live/LiveLink";
import { fakeSockets, offline, online } from "./support";
import { useRep } from "./useRep";

const { api, company, syncedPhone, recordVisit } = useRep();
const until = <Value>(read: () => Value | Promise<Value>) => vi.waitUntil(read, { timeout: 30_000, interval: 5 });

async function linkedPhone() {
  const phone = await syncedPhone();
  const { device } = phone;
  const { open, opened } = fakeSockets();
  const link = new LiveLink(device, open);
  device.onClose(async () => link.stop());
  device.sync.start();
  link.start();
  const socket = await until(() => opened[0]);
  socket.play("open");
  await phone.idle();
  phone.calls = [];
  return {
    ...{ phone, device, link, socket, opened },
    paths: () => phone.calls.map((call) => call.path),
    write: () => device.queue.save("message", randomUUID(), { toUserId: company.supervisor.id, text: "On my way" }),
    thread: async () => (await device.read(threadWith, company.supervisor.id, 10)).messages,
  };
}

const messageToRep = async () => {
  await company.supervisor.put("message", { toUserId: company.rep.id, text: "Hello" });
  return (await company.rep.pullAll()).messages[0]!;
};

test("a message goes over the socket, and is unsent until its own ack", async () => {
  const { phone, socket, write, thread, paths } = await linkedPhone();
  expect(socket.url).toBe("ws://stand-in.invalid/ws");
  await write();
  const { type, data: op } = await until(() => socket.sent[0]);
  expect(type).toBe("message:send");
  socket.play({ raw: "not JSON" }, { type: "ack", data: { id: randomUUID(), ok: true } });
  expect(await thread()).toMatchObject([{ unsent: { opId: op.id, error: null } }]);

  await company.rep.apply(op);
  socket.play({ type: "ack", data: { id: op.id, ok: true } });
  await phone.idle();
  expect(await thread()).toMatchObject([{ text: "On my way", unsent: undefined }]);
  expect(paths()).toEqual(["/sync"]);
});

test("a refusal over the socket counts as one over HTTP does", async () => {
  const { phone, socket, write, thread } = await linkedPhone();
  await write();
  const { id } = (await until(() => socket.sent[0])).data;
  socket.play({ type: "ack", data: { id, ok: false, error: { code: "forbidden", message: "Not to them" } } });
  await phone.idle();
  expect(await thread()).toMatchObject([{ unsent: { error: "Not to them" } }]);
});

test.for(["drops", "goes dead"])(
  "when the link %s before the ack, the op goes by HTTP and counts once",
  async (how) => {
    const { phone, device, socket, write, paths } = await linkedPhone();
    await write();
    await company.rep.apply((await until(() => socket.sent[0])).data);
    if (how === "drops") socket.play("close");
    else expect(phone.clock.runNextTimer()).toBe(ACK_TIMEOUT_MS);
    await phone.idle();

    expect([socket.closed, paths()]).toEqual([true, ["/ops"]]);
    expect(await device.read(pendingCount)).toBe(0);
    expect((await company.supervisor.pullAll()).messages).toHaveLength(1);
  },
);

test("a visit goes by HTTP, and a ping over the socket", async () => {
  const { phone, device, socket } = await linkedPhone();
  await recordVisit(phone);
  await phone.idle();
  expect([socket.sent, await device.read(pendingCount)]).toEqual([[], 0]);
  await device.queue.save("ping", randomUUID(), { ...OFFICE, accuracyM: 5, at: phone.clock.now().toISOString() });
  expect((await until(() => socket.sent[0])).type).toBe("ping:send");
});

test("events bring a pull, and a heartbeat does not", async () => {
  const { phone, device, socket, paths } = await linkedPhone();
  socket.play({ type: "heartbeat", data: {} }, { type: "message:new", data: await messageToRep() });
  await phone.idle();
  expect([await device.read(unreadCount), paths()]).toEqual([1, ["/sync"]]);

  const id = await company.addPhysician(company.rep);
  socket.play({ type: "sync:hint", data: {} });
  await phone.idle();
  const pending = await device.read((db) => db.get("physicians", id));
  await company.supervisor.put("physicianReview", { decision: "approve" }, id);
  socket.play({ type: "approval:changed", data: { ...pending!, status: "approved" } });
  await phone.idle();
  expect(await device.read((db) => db.get("physicians", id))).toMatchObject({ status: "approved" });
});

test("it reconnects ever more slowly, and then catches up", async () => {
  const { phone, device, socket, opened } = await linkedPhone();
  socket.play("close");
  for (const [index, longest] of RECONNECT_MS.entries()) {
    opened[index]!.play("close");
    const waited = phone.clock.runNextTimer()!;
    expect(waited).toBeGreaterThanOrEqual(longest / 2);
    expect(waited).toBeLessThanOrEqual(longest);
    await until(() => opened[index + 1]);
  }
  await messageToRep();
  opened.at(-1)!.play("open");
  await phone.idle();
  expect(await device.read(unreadCount)).toBe(1);
});

test("a silent link is given up, by its timer or on waking from a suspension", async () => {
  const { phone, link, socket, opened } = await linkedPhone();
  link.revive();
  expect(socket.closed).toBe(false);
  phone.clock.set(phone.clock.now().getTime() + SILENCE_MS);
  link.revive();
  const second = await until(() => opened[1]);
  second.play("open");
  await phone.idle();
  expect(phone.clock.runNextTimer()).toBe(SILENCE_MS);
  expect([socket.closed, second.closed]).toEqual([true, true]);
});

test("it hangs up with the network, and connects as soon as that is back", async () => {
  const { phone, device, socket, opened } = await linkedPhone();
  phone.network = offline;
  device.sync.setConnected(false);
  expect(socket.closed).toBe(true);
  phone.network = online;
  device.sync.setConnected(true);
  await until(() => opened[1]);
});

test("an expired token is refreshed before the next handshake, and a refused refresh ends the link", async () => {
  const { phone, link, socket, opened, paths } = await linkedPhone();
  api.setTime(`${TODAY}T16:00:00Z`);
  socket.play("close");
  phone.clock.runNextTimer();
  const second = await until(() => opened[1]);
  expect(second.accessToken).not.toBe(socket.accessToken);
  expect(paths()).toEqual(["/config", "/auth/refresh", "/config"]);

  await company.admin.request("PATCH", `/users/${company.rep.id}`, { active: false });
  second.play("close");
  phone.clock.runNextTimer();
  await until(() => !link.isStarted);
  expect(phone.sessionExpired).toBe(true);
});
