// Installs the package as a user would, outside the checkout, and runs it.
// With no argument it installs `npm pack`'s tarball; with one, that instead, such as git+file:///path/to/checkout.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";

const project = mkdtempSync(join(tmpdir(), "fieldvisit-package-"));
const npm = (cwd, ...args) => execFileSync("npm", args, { cwd, stdio: ["ignore", "ignore", "inherit"] });

function pack() {
  npm(join(import.meta.dirname, ".."), "pack", "--loglevel=error", "--pack-destination", project);
  return join(project, readdirSync(project)[0]);
}

/** Runs a command until it has printed `ready`, lets `use` try it, and stops it. */
async function running(command, env, ready, use) {
  const server = spawn(join(project, "node_modules/.bin/fieldvisit"), [command, "--port", "0"], {
    cwd: project,
    env: { PATH: process.env.PATH, ...env },
    timeout: 180_000,
  });
  const [exit, errors] = [once(server, "exit"), text(server.stderr)];
  let output = "";
  try {
    await new Promise((resolve, reject) => {
      server.stdout.on("data", (chunk) => ready.test((output += chunk)) && resolve());
      errors.then((message) => reject(new Error(`fieldvisit ${command} ended: ${message}`)));
    });
    await use(/http:\/\/[\d.:]+/.exec(output)[0], output);
  } finally {
    server.kill();
  }
  assert.deepEqual(await exit, [0, null]);
  console.log(`fieldvisit ${command} runs`);
}

async function get(url, headers) {
  const reply = await fetch(url, { headers });
  assert.equal(reply.status, 200, url);
  return reply;
}

async function checkApp(address) {
  const page = await (await get(address, { accept: "text/html" })).text();
  const script = await get(new URL(/<script[^>]* src="([^"]+)"/.exec(page)[1], address).href);
  assert.match(script.headers.get("content-type"), /javascript/);
  assert.match(await script.text(), /auth\/login/);
}

async function signIn(address, email, password) {
  const request = { method: "POST", headers: { "content-type": "application/json" } };
  const reply = await fetch(`${address}/auth/login`, { ...request, body: JSON.stringify({ email, password }) });
  assert.equal(reply.status, 200, `signing in as ${email}`);
  return { authorization: `Bearer ${(await reply.json()).accessToken}` };
}

try {
  const source = process.argv[2] ?? pack();
  writeFileSync(join(project, "package.json"), "{}");
  npm(project, "install", "--no-audit", "--no-fund", source);
  const appLibraries = readdirSync(join(project, "node_modules")).filter((name) => /^@?(expo|react)/.test(name));
  assert.deepEqual(appLibraries, [], "the install pulls in the app's libraries");

  await running("demo", {}, /Ctrl\+C/, async (address, output) => {
    await checkApp(address);
    const [, email, password] = /(rep@\S+)\s+(\S+)/.exec(output);
    const { changes } = await (await get(`${address}/sync`, await signIn(address, email, password))).json();
    assert.ok(changes.physicians.length > 0);
  });

  const admin = { ADMIN_EMAIL: "admin@example.com", ADMIN_PASSWORD: crypto.randomUUID() };
  await running("serve", admin, /Listening/, async (address) => {
    await checkApp(address);
    await signIn(address, admin.ADMIN_EMAIL, admin.ADMIN_PASSWORD);
  });
} finally {
  rmSync(project, { recursive: true, force: true });
}
