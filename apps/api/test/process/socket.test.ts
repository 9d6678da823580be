import { expect, test } from "vitest";
import { TestSocket } from "../support/socket";
import { op, repWithStock, signIn } from "./client";
import { ADMIN, emptyPlace, start } from "./command";

test("the built server delivers a message, logs no token, and closes its sockets when told to stop", async () => {
  const server = await start(emptyPlace({ ...ADMIN, LOG_LEVEL: "debug" }));
  const admin = await signIn(server);
  const { accessToken, user } = (await repWithStock(admin)).rep.session;
  const socket = await TestSocket.open(server.url, accessToken, "subprotocol");
  await expect(TestSocket.open(server.url, `${accessToken}x`)).rejects.toThrow("401");
  await admin.send(op("message", { toUserId: user.id, text: "Welcome" }));
  expect(await socket.until("message:new")).toMatchObject([{ text: "Welcome" }]);

  const { code, stdout, stderr } = await server.stop();
  expect([code, await socket.closed]).toEqual([0, 1001]);
  expect(stdout + stderr).not.toContain(accessToken);
});
