import { once } from "node:events";
import { request } from "node:http";
import { createServer } from "node:net";
import { json } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { batchOf, op, post, productOp, repWithStock, signIn } from "./client";
import { ADMIN, emptyPlace, run, start, withEnv } from "./command";
import { eventually } from "./scenarios";

const oneLine = (pattern: RegExp) => ({ code: 1, stderr: expect.stringMatching(`^.*${pattern.source}.*\n$`) });

test.each([
  [{ PORT: "eighty" }, /PORT.*whole number/],
  [{ HOST: "http://localhost" }, /HOST.*IP address/],
  [{ MAP_TILE_URL: "https://tiles.example.com" }, /MAP_TILE_URL.*\{z\}/],
  [{ TRUSTED_PROXIES: "yes" }, /TRUSTED_PROXIES/],
  [{ DATABASE_URL: "mysql://localhost" }, /DATABASE_URL must look like/],
  [{ ADMIN_EMAIL: "admin@example.com", ADMIN_PASSWORD: "short", PORT: "0" }, /ADMIN_PASSWORD.*10 characters/],
])("the bad setting %j gets one line", async (env, message) => {
  expect(await run(emptyPlace(env), ["serve"])).toMatchObject(oneLine(message));
});

test("a taken port gets one line", async () => {
  const other = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void other.close());
  await once(other, "listening");
  const result = await run(emptyPlace({ PORT: String(other.address().port) }), ["serve"]);
  expect(result).toMatchObject(oneLine(/another program is using that port/));
});

test("a new company starts empty, says how to make an administrator, and has its folder to itself", async () => {
  const place = emptyPlace({ PORT: "", MAP_TILE_URL: "" });
  const first = await start(place);
  expect(first.printed.stdout).toContain("fieldvisit create-admin");
  expect(await run(place, ["serve", "--port", "0"])).toMatchObject(oneLine(/Another fieldvisit process/));
  expect(await run(place, ["backup", "file"])).toMatchObject(oneLine(/Stop it, back up/));
  expect((await fetch(`${first.url}/health`)).status).toBe(200);
  await first.stop();

  const created = await run(place, ["create-admin", "--email", "Ana@Example.com", "--name", "Ana"]);
  const [, password] = /Password: (\S+)/.exec(created.stdout);
  expect(await run(withEnv(place, ADMIN), ["create-admin"])).toMatchObject({ code: 0, stderr: "" });
  expect(await run(withEnv(place, ADMIN), ["create-admin"])).toMatchObject(oneLine(/--reset/));
  const reset = { ...ADMIN, ADMIN_PASSWORD: "the-password-after-a-reset" };
  expect(await run(withEnv(place, reset), ["create-admin", "--reset"])).toMatchObject({ code: 0 });

  const second = await start(place);
  await signIn(second, reset.ADMIN_EMAIL, reset.ADMIN_PASSWORD);
  const { changes } = await (await signIn(second, "ana@example.com", password)).pull();
  expect(Object.keys(changes)).toEqual(["users"]);
});

test("SIGTERM finishes a request in flight, and the log holds no password, token or position", async () => {
  const server = await start(emptyPlace({ ...ADMIN, LOG_LEVEL: "debug" }));
  const { rep, visitOp } = await repWithStock(await signIn(server));
  await post(`${server.url}/auth/login`, { email: ADMIN.ADMIN_EMAIL, password: "a-mistyped-password" });
  await rep.send(op("ping", { lat: 4.653317, lng: -74.083652, accuracyM: 5, at: new Date().toISOString() }));
  await rep.fetch(`/sync?token=${rep.session.refreshToken}`);

  const visit = visitOp();
  const headers = { ...rep.headers, "content-type": "application/json", expect: "100-continue" };
  const upload = request(`${server.url}/ops`, { method: "POST", headers });
  await once(upload, "continue");
  const ended = server.stop();
  await eventually(() => expect(server.printed.stdout).toContain("Stopping"));
  const [reply] = await once(upload.end(JSON.stringify(batchOf(visit))), "response");
  expect(await json(reply)).toEqual({ results: [{ id: visit.id, ok: true }] });

  const { code, stdout, stderr } = await ended;
  expect({ code, stderr }).toEqual({ code: 0, stderr: "" });
  const lines = stdout.trim().split("\n");
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(expect.objectContaining({ path: "/ops", status: 200 }));
  for (const secret of ["-password", rep.session.accessToken, rep.session.refreshToken, "4.653317", "74.083652"]) {
    expect(stdout).not.toContain(secret);
  }
});

// Node can cap only its heap, and bodies are held outside it.
const BUFFER_CAP = "setInterval(() => process.memoryUsage().arrayBuffers > 256e6 && process.exit(70), 5).unref()";
const MEMORY_CAP = `--max-old-space-size=128 --import=data:text/javascript,${encodeURIComponent(BUFFER_CAP)}`;

test("oversized bodies get 413 under a cap on memory, and the server goes on", async () => {
  const server = await start(emptyPlace({ ...ADMIN, NODE_OPTIONS: MEMORY_CAP }));
  const admin = await signIn(server);
  const megabyte = Buffer.alloc(2 ** 20, " ");
  const gigabytesZipped = Buffer.concat(Array(4096).fill(gzipSync(megabyte)));

  /** Sends up to a gigabyte with no declared length, and stops at the answer. */
  async function statusOfEndless(path: string) {
    const upload = request(server.url + path, {
      method: "POST",
      headers: { ...admin.headers, "content-type": "application/json" },
    });
    const answer = once(upload, "response");
    let sent = 0;
    const sendMore = () => ++sent <= 1024 && upload.write(megabyte);
    upload.on("drain", sendMore);
    sendMore();
    const [{ statusCode }] = await answer;
    upload.on("error", () => {}).destroy();
    return sent < 1024 ? statusCode : "read to the end";
  }

  const zipped = { "content-type": "application/json", "content-encoding": "gzip" };
  expect((await admin.fetch("/ops", { method: "POST", headers: zipped, body: gigabytesZipped })).status).toBe(413);
  expect((await admin.post("/ops", batchOf(...Array.from({ length: 501 }, () => productOp())))).status).toBe(413);
  for (const path of ["/ops", "/materials", "/auth/login"]) expect(await statusOfEndless(path), path).toBe(413);
  await admin.send(productOp());
});

test("a server with little memory refuses a file of more rows than it can hold", async () => {
  const admin = await signIn(await start({ ...emptyPlace(ADMIN), nodeFlags: ["--max-old-space-size=512"] }));
  const body = `externalId,name\n${"1,Ana\n".repeat(200_001)}`;
  const reply = await admin.fetch("/erp/import?kind=physicians", { method: "POST", body });
  expect((await reply.json()).errors).toMatchObject([{ message: expect.stringContaining("more than 200,000 rows") }]);
});
