import { once } from "node:events";
import { request } from "node:http";
import { text } from "node:stream/consumers";
import { pings } from "@fieldvisit/db";
import { CLOSE_UNAUTHORIZED, HEARTBEAT_MS, MAX_TEXT_LENGTH } from "@fieldvisit/shared";
import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { MAX_FRAME_BYTES } from "../src/realtime";
import { HINT_GAP_MS } from "../src/realtime/connection";
import { NOW, OFFICE, PASSWORD, TestSocket, type TestUser, TODAY, upsertOp } from "./support";
import { useCompany } from "./useCompany";

const { api, company } = useCompany();
const sockets: TestSocket[] = [];
let url: string;

beforeAll(async () => void (url = await api.listen()));
afterEach(() => {
  vi.useRealTimers();
  for (const socket of sockets.splice(0)) socket.ws.terminate();
});

async function connect(user: TestUser, via?: "subprotocol", autoPong?: boolean) {
  const socket = await TestSocket.open(url, user.session.accessToken, via, autoPong);
  sockets.push(socket);
  return socket;
}

const messageTo = (user: TestUser, text = "Hello") => upsertOp("message", { toUserId: user.id, text });
const ping = () => upsertOp("ping", { ...OFFICE, accuracyM: 10, at: NOW });

/** Events keep their order, so once this message is in, so is every record that was sent before it. */
async function flush(user: TestUser, socket: TestSocket) {
  await company.admin.apply(messageTo(user, "flush"));
  await vi.waitUntil(() => socket.received("message:new").at(-1)?.text === "flush", 20_000);
}

describe("the handshake", () => {
  test("takes the token as a header, or as a subprotocol that it does not echo", async () => {
    expect((await connect(company.rep)).ws.protocol).toBe("");
    expect((await connect(company.rep, "subprotocol")).ws.protocol).toBe("bearer");
  });

  test("answers 401 to a missing, wrong, expired or disabled user's token", async () => {
    const { admin, rep, teammate } = company;
    await expect(TestSocket.open(url, "")).rejects.toThrow("401");
    await expect(TestSocket.open(url, "wrong", "subprotocol")).rejects.toThrow("401");
    await admin.request("PATCH", `/users/${teammate.id}`, { active: false });
    await expect(connect(teammate)).rejects.toThrow("401");
    api.setTime(`${TODAY}T16:00:00Z`);
    await expect(connect(rep)).rejects.toThrow("401");
  });

  test("leaves alone an ordinary request that offers another upgrade", async () => {
    const headers = { connection: "Upgrade, HTTP2-Settings", upgrade: "h2c", "content-type": "application/json" };
    const sent = request(`${url}/auth/login`, { method: "POST", headers });
    sent.end(JSON.stringify({ email: company.rep.user.email, password: PASSWORD }));
    const [response] = await once(sent, "response");
    expect(JSON.parse(await text(response)).user.id).toBe(company.rep.id);
  });
});

describe("ops", () => {
  test("a message is acknowledged, and reaches each of its recipient's sockets and nobody else's", async () => {
    const { supervisor, rep, teammate } = company;
    const [sender, phone, tablet, other] = [
      await connect(supervisor),
      await connect(rep),
      await connect(rep),
      await connect(teammate),
    ];
    const op = { ...messageTo(rep), createdAt: NOW };
    sender.send("message:send", op);

    expect(await sender.until("ack")).toEqual([{ id: op.id, ok: true }]);
    const message = {
      id: op.recordId,
      fromUserId: supervisor.id,
      toUserId: rep.id,
      text: "Hello",
      createdAt: NOW,
      readAt: null,
    };
    expect(await phone.until("message:new")).toEqual([message]);
    expect(await tablet.until("message:new")).toEqual([message]);
    await flush(teammate, other);
    expect(other.received("message:new")).toHaveLength(1);
    expect(sender.received("message:new")).toEqual([]);
  });

  test("an op sent both ways counts once", async () => {
    const { supervisor, rep } = company;
    const [sender, recipient] = [await connect(rep), await connect(supervisor)];
    const [message, position] = [messageTo(supervisor), ping()];
    sender.send("message:send", message);
    sender.send("ping:send", position);
    await rep.apply(message, position);

    expect((await sender.until("ack", 2)).map((ack) => ack.ok)).toEqual([true, true]);
    await flush(supervisor, recipient);
    expect(recipient.received("message:new").map(({ text }) => text)).toEqual(["Hello", "flush"]);
    expect(await api.database.db.$count(pings)).toBe(1);
    expect(await supervisor.get("/team/positions")).toMatchObject({ positions: [{ repId: rep.id, ...OFFICE }] });
  });

  test("pings that arrive together each keep their own sender, whose latest is their position", async () => {
    const { admin, rep, teammate, outsider } = company;
    const reps = [rep, teammate, outsider];
    const senders = await Promise.all(reps.map((user) => connect(user)));
    for (const [lat, socket] of senders.entries()) {
      socket.send("ping:send", upsertOp("ping", { lat, lng: 1, accuracyM: 10, at: NOW }));
      socket.send("ping:send", upsertOp("ping", { lat, lng: 2, accuracyM: 10, at: `${TODAY}T14:00:00Z` }));
    }
    await Promise.all(senders.map((socket) => socket.until("ack", 2)));
    const latest = reps.map(({ id }, lat) => ({ repId: id, lat, lng: 1, accuracyM: 10, at: NOW }));
    expect(await admin.get("/team/positions")).toEqual({ positions: expect.arrayContaining(latest) });
  });

  test("the longest message, and more messages than one notification holds, arrive whole and in order", async () => {
    const { supervisor, rep } = company;
    const [sender, recipient] = [await connect(supervisor), await connect(rep)];
    const texts = ["\u0001".repeat(MAX_TEXT_LENGTH), ...Array.from({ length: 600 }, (_, index) => `No. ${index}`)];
    for (const text of texts) sender.send("message:send", messageTo(rep, text));
    expect((await recipient.until("message:new", texts.length)).map(({ text }) => text)).toEqual(texts);
  });

  test("a refused op or a bad frame is answered, and the socket stays open", async () => {
    const { rep, outsider, supervisor } = company;
    const socket = await connect(rep);
    for (const frame of ["not JSON", "null", '{"type":"message:send"}']) socket.ws.send(frame);
    socket.send("message:send", upsertOp("visit", company.completed()));
    socket.send("message:send", messageTo(outsider));
    socket.send("message:send", messageTo(supervisor, " "));
    socket.send("message:send", messageTo(supervisor));

    const acks = await socket.until("ack", 4);
    expect(acks.map((ack) => ack.ok || ack.error.code)).toEqual([
      "invalid_frame",
      "forbidden",
      "invalid_payload",
      true,
    ]);
    expect(socket.received("error")).toHaveLength(3);
    expect((await rep.pullAll()).visits).toEqual([]);
  });

  test("the longest message fits in a frame, even with every character escaped", async () => {
    const socket = await connect(company.rep);
    const op = { ...upsertOp("message", { toUserId: company.supervisor.id, text: "TEXT" }), createdAt: NOW };
    socket.ws.send(JSON.stringify({ type: "message:send", data: op }).replace("TEXT", "\\ud83d\\ude00".repeat(10_000)));
    expect(await socket.until("ack", 1)).toEqual([{ id: op.id, ok: true }]);
  });

  test("a frame over the limit closes the socket", async () => {
    const socket = await connect(company.rep);
    socket.ws.send("x".repeat(MAX_FRAME_BYTES + 1));
    expect(await socket.closed).toBe(1009);
  });
});

describe("events", () => {
  test("a review is told to those who can see the physician", async () => {
    const { supervisor, rep, outsider, addPhysician } = company;
    const [rejected, approved] = [await addPhysician(rep), await addPhysician(rep)];
    const [author, stranger] = [await connect(rep), await connect(outsider)];
    await supervisor.put("physicianReview", { decision: "reject" }, rejected);
    await supervisor.put("physicianReview", { decision: "approve" }, approved);

    expect(await author.until("approval:changed", 2)).toMatchObject([
      { id: rejected, status: "rejected" },
      { id: approved, status: "approved" },
    ]);
    expect(await stranger.until("approval:changed")).toMatchObject([{ id: approved }]);
    await stranger.until("sync:hint");
  });

  test("a burst of changes makes few hints, the last of them after the last change, and none for another team", async () => {
    const { supervisor, otherSupervisor, rep, admin } = company;
    await flush(rep, await connect(rep));
    const [watcher, stranger, office] = [
      await connect(supervisor),
      await connect(otherSupervisor),
      await connect(admin),
    ];
    const began = performance.now();
    await rep.put("visit", company.completed());
    await watcher.until("sync:hint");
    for (let count = 0; count < 20; count++) await rep.put("visit", company.completed());
    await Promise.all([watcher.until("sync:hint", 2), office.until("sync:hint")]);

    const allowed = 1 + Math.ceil((performance.now() - began) / HINT_GAP_MS);
    expect(watcher.received("sync:hint").length).toBeLessThanOrEqual(allowed);
    expect(stranger.frames).toEqual([]);
  });
});

describe("the server closes a socket", () => {
  test.for([{ active: false }, { role: "supervisor" }, { password: "another long password" }])(
    "when its user is changed to %o",
    async (change) => {
      const socket = await connect(company.rep);
      await company.admin.request("PATCH", `/users/${company.rep.id}`, change);
      expect(await socket.closed).toBe(CLOSE_UNAUTHORIZED);
    },
  );

  test("when its device signs out, and leaves the user's others open", async () => {
    const { rep } = company;
    const [leaving, staying] = [await connect(rep), await connect(await api.signIn(rep.user.email))];
    await rep.request("POST", "/auth/logout", { refreshToken: rep.session.refreshToken });
    expect(await leaving.closed).toBe(CLOSE_UNAUTHORIZED);
    await flush(rep, staying);
  });

  test("when its token expires", async () => {
    api.setTime(new Date(Date.parse(NOW) + 15 * 60_000 - 50));
    expect(await (await connect(company.rep)).closed).toBe(CLOSE_UNAUTHORIZED);
  });

  test("when it misses a heartbeat", async () => {
    vi.useFakeTimers({ toFake: ["setInterval"] });
    const [alive, dead] = [await connect(company.rep), await connect(company.teammate, undefined, false)];
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await alive.until("heartbeat");
    // The pong went out before this op, so the server has it by the ack.
    alive.send("ping:send", ping());
    await alive.until("ack");
    vi.advanceTimersByTime(HEARTBEAT_MS);
    expect(await dead.closed).toBe(1006);
    await alive.until("heartbeat", 2);
  });

  test("when its client stops reading, before much is buffered", async () => {
    const socket = await connect(company.rep);
    socket.ws.pause();
    socket.ws.on("error", () => undefined);
    // Each of these is answered with a longer frame.
    const flood = setInterval(() => Array.from({ length: 5000 }, () => socket.ws.send("?", () => undefined)), 1);
    expect(await socket.closed.finally(() => clearInterval(flood))).toBe(1006);
  });
});
