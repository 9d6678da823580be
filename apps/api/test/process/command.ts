import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { inject, onTestFinished } from "vitest";

export const ADMIN = { ADMIN_EMAIL: "admin@example.com", ADMIN_PASSWORD: "a-long-admin-password" };

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "fieldvisit-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Where a command runs and what it is told. Its default data folders are inside `cwd`. */
export interface Place {
  cwd: string;
  env?: Record<string, string>;
  nodeFlags?: string[];
}

export const emptyPlace = (env = {}): Place => ({ cwd: scratchFolder(), env });
export const withEnv = (place: Place, env): Place => ({ ...place, env: { ...place.env, ...env } });

function launch({ cwd, env, nodeFlags = [] }: Place, args: string[]) {
  const child = spawn(process.execPath, [...nodeFlags, inject("bundle"), ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  const printed = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (printed.stdout += chunk));
  child.stderr.on("data", (chunk) => (printed.stderr += chunk));
  const ended = once(child, "close").then(([code]) => ({ code, ...printed }));
  const stop = (signal: NodeJS.Signals = "SIGTERM") => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop("SIGKILL")));
  return { child, printed, ended, stop };
}

/** Runs the built command to its end. */
export function run(place: Place, args: string[], input = "") {
  const { child, ended } = launch(place, args);
  child.stdin.end(input);
  return ended;
}

/** Starts `serve` or `demo` on a free port, and waits until it has announced itself. */
export async function start(place: Place, command = "serve", ...args: string[]) {
  const { child, printed, ended, stop } = launch(place, [command, "--port", "0", ...args]);
  await new Promise((resolve, reject) => {
    child.stdout.on("data", () => /Listening|Ctrl\+C/.test(printed.stdout) && resolve(null));
    ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  return { url: /http:\/\/[\d.:]+/.exec(printed.stdout)[0], printed, stop };
}
