import { NOW, type TestUser, upsertOp } from "@fieldvisit/api/testing";
import { expect, test } from "vitest";
import { announceNewMessages, conversations, pendingCount, recipients, threadWith, unreadCount } from "../src";
import { useRep } from "./useRep";

const { company, syncedPhone } = useRep();

function write(from: TestUser, to: TestUser, text: string, minutesAgo = 0) {
  const createdAt = new Date(Date.parse(NOW) - minutesAgo * 60_000).toISOString();
  return from.apply({ ...upsertOp("message", { toUserId: to.id, text }), createdAt });
}

test("conversations list the latest first with their unread, and a read mark clears one", async () => {
  const { rep, supervisor, admin } = company;
  await write(supervisor, rep, "One", 9);
  await write(supervisor, rep, "Two", 8);
  await write(admin, rep, "Welcome", 7);
  await write(rep, supervisor, "Three", 6);
  const { device } = await syncedPhone();
  expect(await device.read(conversations)).toMatchObject([
    { user: { id: supervisor.id }, last: { text: "Three" }, unread: 2 },
    { user: { id: admin.id }, last: { text: "Welcome" }, unread: 1 },
  ]);

  const thread = await device.read(threadWith, supervisor.id, 2);
  expect(thread).toMatchObject({ messages: [{ text: "Two" }, { text: "Three" }], hasOlder: true, canWrite: true });
  await device.queue.save("messageRead", supervisor.id, { upTo: thread.lastUnreadId! });
  expect([await device.read(unreadCount), await device.read(pendingCount)]).toEqual([1, 0]);
  await device.sync.now();
  expect(await device.read(threadWith, supervisor.id, 3)).toMatchObject({ hasOlder: false, lastUnreadId: undefined });
});

test("each role is offered exactly those whom the server lets it write to", async () => {
  const { admin, supervisor, otherSupervisor, rep, teammate, outsider } = company;
  const everyone = [admin, supervisor, otherSupervisor, rep, teammate, outsider];
  await write(admin, rep, "Welcome");
  for (const sender of [rep, teammate, supervisor, admin]) {
    const offered = await (await syncedPhone(sender)).device.read(recipients);
    const results = await sender.send(...everyone.map(({ id }) => upsertOp("message", { toUserId: id, text: "Hi" })));
    const accepted = everyone.filter((_, index) => results[index]!.ok);
    expect(offered.map(({ id }) => id).sort()).toEqual(accepted.map(({ id }) => id).sort());
  }
});

test("a message is announced once, across callers and restarts, even if it was written long ago", async () => {
  const { rep, supervisor } = company;
  const phone = await syncedPhone();
  const announce = async () => (await announceNewMessages(phone.device.store)).map(({ text }) => text);
  await write(supervisor, rep, "First");
  await write(rep, supervisor, "My own");
  await phone.device.sync.now();
  expect((await Promise.all([announce(), announce()])).flat()).toEqual(["First"]);

  await phone.open();
  await write(supervisor, rep, "Written offline yesterday", 1440);
  await phone.device.sync.now();
  expect(await announceNewMessages(phone.device.store)).toMatchObject([
    { text: "Written offline yesterday", senderName: supervisor.user.name },
  ]);
  expect(await announce()).toEqual([]);
});
