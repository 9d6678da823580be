import { CLOSE_UNAUTHORIZED, MAX_TEXT_LENGTH } from "@fieldvisit/shared";
import { expect, test, vi } from "vitest";
import { TestSocket } from "../support/socket";
import { op, repWithStock, signIn } from "./client";
import { start } from "./command";
import { postgresPlace } from "./postgres";

async function twoProcesses() {
  const { place, direct } = await postgresPlace();
  const [first, second] = [await start(place), await start(place)];
  const admin = await signIn(first);
  const { accessToken, user } = (await repWithStock(admin)).rep.session;
  return { first, direct, admin, repId: user.id, farSocket: await TestSocket.open(second.url, accessToken) };
}

test("a message through one process reaches a socket on another, and disabling its user closes that socket", async () => {
  const { first, admin, repId, farSocket } = await twoProcesses();
  const text = "ñ".repeat(MAX_TEXT_LENGTH);
  const nearSocket = await TestSocket.open(first.url, admin.session.accessToken);
  nearSocket.send("message:send", op("message", { toUserId: repId, text }));
  expect(await farSocket.until("message:new")).toMatchObject([{ text }]);

  const headers = { "content-type": "application/json" };
  await admin.fetch(`/users/${repId}`, { method: "PATCH", headers, body: '{"active":false}' });
  expect(await farSocket.closed).toBe(CLOSE_UNAUTHORIZED);
});

test("a process that lost its listener hints its sockets, and then delivers again", async () => {
  const { direct, admin, repId, farSocket } = await twoProcesses();
  const listeners = "from pg_stat_activity where datname = current_database() and query like 'listen %'";
  await admin.send(op("message", { toUserId: repId, text: "Before" }));
  await vi.waitUntil(() => farSocket.frames.length > 1 && farSocket.frames.at(-1).type === "sync:hint", 60_000);
  const hints = farSocket.received("sync:hint").length;

  expect((await direct.query(`select pg_terminate_backend(pid) ${listeners}`)).rowCount).toBe(2);
  await farSocket.until("sync:hint", hints + 1);
  await admin.send(op("message", { toUserId: repId, text: "After" }));
  expect(await farSocket.until("message:new", 2)).toMatchObject([{ text: "Before" }, { text: "After" }]);
});
