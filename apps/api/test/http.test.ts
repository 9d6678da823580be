import { gunzipSync, gzipSync } from "node:zlib";
import { openDatabase } from "@fieldvisit/db";
import { MAX_BATCH_BYTES, payloadSchemas } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { expect, test, vi } from "vitest";
import { createApp } from "../src/app";
import { jsonInit, NOW, TODAY, upsertOp } from "./support";
import { answer, outcomes, useCompany } from "./useCompany";

const { api, company: c } = useCompany();
const postOps = (body, headers = {}) => c.rep.fetch("/ops", { method: "POST", body, headers });
const batch = (ops, extra = {}) => JSON.stringify({ sentAt: NOW, ops, ...extra });
const GZIP = { "content-encoding": "gzip" };

test("gzip works both ways", async () => {
  const op = { ...upsertOp("visit", c.completed()), createdAt: NOW };
  expect(await (await postOps(gzipSync(batch([op])), GZIP)).json()).toEqual({ results: [{ id: op.id, ok: true }] });
  const reply = await c.rep.fetch("/sync", { headers: { "accept-encoding": "gzip" } });
  expect(JSON.parse(gunzipSync(await reply.arrayBuffer()).toString()).changes.visits).toHaveLength(1);
});

test("a batch past a limit gets 413", async () => {
  const huge = batch([], { padding: " ".repeat(MAX_BATCH_BYTES) });
  for (const reply of [postOps(batch(Array(501).fill({ id: "x" }))), postOps(huge), postOps(gzipSync(huge), GZIP)]) {
    expect(await answer(reply)).toBe("413 too_large");
  }
  expect(await answer(postOps(batch(Array(500).fill({ id: "x" }))))).toBe(200);
});

test("malformed requests get 400 in the error shape", async () => {
  const replies = [
    ...["", "{", "null", "[]", batch([1]), batch([], { sentAt: "soon" })].map((body) => postOps(body)),
    postOps(batch([]), GZIP),
    api.fetch("/auth/login", { ...jsonInit("POST", {}), body: "{" }),
    api.fetch("/auth/login", { method: "POST", body: "email=a" }),
    api.fetch("/auth/refresh", jsonInit("POST", { refreshToken: 1 })),
    ...[
      "/sync?since=0000-01-01T00:00:00Z",
      "/visits?after=x",
      "/visits?from=2027-02-30",
      "/visits/1",
      "/movements",
      `/reports/dashboard?from=${TODAY}&to=2020-01-01`,
    ].map((path) => c.admin.fetch(path)),
  ];
  expect(new Set(await Promise.all(replies.map(answer)))).toEqual(new Set(["400 invalid_input"]));
  expect(await answer(api.fetch("/nowhere"))).toBe("404 not_found");
});

test("a body in another encoding is refused, not garbled", async () => {
  const op = upsertOp("logEntry", { date: TODAY, type: "note", text: "Peña", updatedAt: NOW });
  const rename = { ...jsonInit("PATCH", {}), body: Buffer.from('{"name":"Peña"}', "latin1") };
  expect(await answer(postOps(Buffer.from(batch([{ ...op, createdAt: NOW }]), "latin1")))).toBe("400 invalid_input");
  expect(await answer(c.admin.fetch(`/users/${c.rep.id}`, rename))).toBe("400 invalid_input");
});

test("a misspelt option imports nothing", async () => {
  const file = { method: "POST", body: "externalId,name\n1,Newex" };
  expect(await answer(c.admin.fetch("/erp/import?kind=products&dryrun=true", file))).toBe("400 invalid_input");
});

test("null stands for a blank in optional text", async () => {
  const id = await c.addPhysician(c.admin, { institution: null, phone: "555", city: "Lima" });
  await c.rep.put("physician", { phone: null, updatedAt: NOW }, id);
  const visitId = await c.rep.put("visit", c.completed({ note: "Kept", nextStep: "Call" }));
  await c.rep.put("visitCorrection", { updatedAt: NOW, nextStep: null, reason: null }, visitId);
  const { physicians, visits } = await c.rep.pullAll();
  expect(physicians.find((row) => row.id === id)).toMatchObject({ institution: "", phone: "", city: "Lima" });
  expect(visits).toMatchObject([{ note: "Kept", nextStep: "" }]);
});

test("the API description gives each entity's payload", async () => {
  const { paths } = await (await api.fetch("/openapi.json")).json();
  const ops = paths["/ops"].post.requestBody.content["application/json"].schema.properties.ops.items.anyOf;
  const payloads = Object.fromEntries(
    ops.map(({ properties }) => [properties.entity.enum ?? "any", properties.payload]),
  );
  expect(Object.keys(payloads)).toEqual([...Object.keys(payloadSchemas), "any"]);
  expect(payloads.message.required).toEqual(["toUserId", "text"]);
});

test("a malformed op refuses only itself", async () => {
  const op = () => upsertOp("visit", c.completed());
  const ops = [
    { ...op(), id: "1" },
    { ...op(), entity: "constructor" },
    { ...op(), payload: [] },
    { ...op(), entity: "physician", op: "delete" },
    op(),
  ];
  expect(await outcomes(c.rep, ...ops)).toEqual([
    "invalid_op",
    "unknown_entity",
    "invalid_payload",
    "not_deletable",
    "ok",
  ]);
});

test("one user's queue is never applied under another's token, nor answered from another's log", async () => {
  expect(await answer(postOps(batch([], { userId: c.teammate.id })))).toBe("401 unauthorized");
  const op = upsertOp("visit", c.completed());
  expect([...(await outcomes(c.rep, op)), ...(await outcomes(c.teammate, op))]).toEqual(["ok", "forbidden"]);
});

test("the stand-in goes offline and fails, in this process and on a port", async () => {
  const url = await api.listen();
  for (const call of [() => api.fetch("/health"), () => fetch(`${url}/health`)]) {
    api.setNetwork("offline");
    await expect(call()).rejects.toThrow(TypeError);
    api.setNetwork("failing");
    expect(await answer(call())).toBe("500 internal");
    api.setNetwork("online");
    expect(await answer(call())).toBe(200);
  }
});

test.runIf(process.env.TEST_DATABASE_URL)("it answers 503 while PostgreSQL is away, and recovers", async () => {
  const url = new URL(api.database.url!);
  const name = url.pathname.slice(1);
  url.searchParams.set("application_name", name);
  const database = await openDatabase({ url: url.href });
  const app = createApp({ ...api.services, database }, { onError: () => undefined });
  const server = drizzle(process.env.TEST_DATABASE_URL!);
  const send = () =>
    answer(
      Promise.resolve(
        app.request("/ops", {
          method: "POST",
          body: batch([{ id: "x" }]),
          headers: { authorization: `Bearer ${c.rep.session.accessToken}` },
        }),
      ),
    );
  try {
    await server.execute(sql.raw(`alter database ${name} allow_connections false`));
    await server.execute(
      sql`select pg_terminate_backend(pid, 30000) from pg_stat_activity where application_name = ${name}`,
    );
    for (let tries = 0; tries < 12; tries++) expect(await send()).toBe("503 unavailable");
    await server.execute(sql.raw(`alter database ${name} allow_connections true`));
    await vi.waitFor(async () => expect(await send()).toBe(200), 30_000);
  } finally {
    await Promise.all([database.close(), server.$client.end()]);
  }
});
