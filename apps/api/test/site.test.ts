import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { gunzipSync } from "node:zlib";
import { Hono } from "hono";
import { afterAll, expect, test } from "vitest";
import { withBrowserApp } from "../src/cli/site";

const HASH = "0123456789abcdef0123456789abcdef";
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const WASM = `/assets/node_modules/@scope/sqlite.${HASH}.wasm`;
const files = { "/index.html": "<title>App</title>", [SCRIPT]: "start();".repeat(1000), [WASM]: "\0asm" };

const folder = mkdtempSync(join(tmpdir(), "fieldvisit-site-"));
afterAll(() => rmSync(folder, { recursive: true }));
for (const [path, content] of Object.entries(files)) {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), content);
}

const api = new Hono().get("/visits", (c) => c.json({ visits: [] })).notFound((c) => c.json({ error: "none" }, 404));
const site = withBrowserApp(api, folder, "https://tiles.example.com:8443/{z}/{x}/{y}.png?key=1");
const get = (path: string, headers = {}) => site(new Request(`http://localhost${path}`, { headers }));
const NAVIGATION = { accept: "text/html,*/*" };

test.each(["/", "/today/stop"])("a navigation to %s gets the page, never cached, with its policy", async (path) => {
  const reply = await get(path, NAVIGATION);
  expect(await reply.text()).toBe(files["/index.html"]);
  expect(reply.headers.get("cache-control")).toBe("no-cache");
  const policy = reply.headers.get("content-security-policy");
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).toContain("blob: https://tiles.example.com:8443;");
  expect(policy).not.toContain("upgrade-insecure-requests");
});

test("the API's paths and missing files never get the page", async () => {
  expect(await (await get("/visits", NAVIGATION)).json()).toEqual({ visits: [] });
  for (const reply of [await get("/visits/1", NAVIGATION), await get("/_expo/old.js"), await get("/..%2f..%2fetc")]) {
    expect([reply.status, await reply.json()]).toEqual([404, { error: "none" }]);
  }
});

test("files with a hash in their name are compressed, typed and cached for good", async () => {
  const script = await get(SCRIPT, { "accept-encoding": "gzip" });
  expect(gunzipSync(await script.arrayBuffer()).toString()).toBe(files[SCRIPT]);
  const wasm = await get(WASM);
  expect(wasm.headers.get("content-type")).toBe("application/wasm");
  for (const { headers } of [script, wasm]) expect(headers.get("cache-control")).toContain("immutable");
});
