import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { productOp, signIn } from "./client";
import { ADMIN, emptyPlace, run, start } from "./command";
import { moveTheDemoTo } from "./scenarios";

const refusal = (text: string) => ({ code: 1, stderr: expect.stringContaining(text) });

test("a backup carries a whole company, material included, to another folder", async () => {
  await moveTheDemoTo(emptyPlace());
});

test("a mistyped folder is not backed up as an empty company", async () => {
  const place = emptyPlace();
  expect(await run(place, ["backup", "file", "--data", "typo"])).toMatchObject(refusal("no company there"));
  expect(readdirSync(place.cwd)).toEqual([]);
});

test("a restore changes nothing unless it is asked to replace and the file is whole", async () => {
  const place = emptyPlace(ADMIN);
  const file = join(place.cwd, "backup");
  await run(place, ["create-admin"]);
  await run(place, ["backup", file]);
  expect(existsSync(file)).toBe(true);
  expect(await run(place, ["backup", file])).toMatchObject(refusal("--replace"));

  let server = await start(place);
  const admin = await signIn(server);
  await admin.send(productOp());
  const before = await admin.pull();
  await server.stop();

  expect(await run(place, ["restore", file])).toMatchObject(refusal("--replace"));
  const whole = readFileSync(file);
  const text = gunzipSync(whole).toString();
  for (const [content, message] of [
    [whole.subarray(0, -4), "damaged or incomplete"],
    [gzipSync(text.replace(/.*\n$/, "")), "damaged or incomplete"],
    ["name,specialty\n", "not a fieldvisit backup"],
    [gzipSync(text.replace('"version":1', '"version":2')), "newer version"],
  ]) {
    writeFileSync(join(place.cwd, "other"), content);
    expect(await run(place, ["restore", "other", "--replace"])).toMatchObject(refusal(message));
  }
  server = await start(place);
  expect(await admin.at(server).pull()).toEqual(before);
  await server.stop();

  expect(await run(place, ["restore", file, "--replace"])).toMatchObject({ code: 0 });
  const after = await (await signIn(await start(place))).pull();
  expect(after.changes).toEqual({ users: before.changes.users });
  expect(after.epoch).not.toBe(before.epoch);
  expect(after.cursor >= before.cursor).toBe(true);
});
