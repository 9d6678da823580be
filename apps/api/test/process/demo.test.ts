import { expect, test } from "vitest";
import { signIn, signInToDemo } from "./client";
import { ADMIN, emptyPlace, run, start } from "./command";

test("the demo signs each role in, keeps off DATABASE_URL, and reopens with nobody signed out", async () => {
  // Not an address at all, so using it would be an error.
  const place = emptyPlace({ DATABASE_URL: "the real company" });
  const first = await start(place, "demo");
  expect(first.printed.stdout).toMatch(/fictional[^]*off-site[^]*DATABASE_URL/);
  const clients = [];
  for (const role of ["rep", "supervisor", "admin"]) {
    clients.push(await signInToDemo(first, role));
    expect(clients.at(-1).session.user.role).toBe(role);
  }
  const [rep, supervisor] = clients;
  const { epoch } = await rep.pull();
  const [, current] = /supervisor@\S+\s+(\S+)/.exec(first.printed.stdout);
  await supervisor.post("/auth/password", { current, next: "a-password-soon-forgotten" });
  expect(await first.stop("SIGINT")).toMatchObject({ code: 0, stderr: "" });

  const second = await start(place, "demo");
  expect((await rep.at(second).pull()).epoch).toBe(epoch);
  expect((await rep.at(second).post("/auth/refresh", { refreshToken: rep.session.refreshToken })).status).toBe(200);
  await signInToDemo({ ...first, url: second.url }, "rep");
  await signInToDemo(second, "supervisor");
});

test("the demo refuses a real company's folder", async () => {
  const place = emptyPlace(ADMIN);
  await run(place, ["create-admin", "--data", "real"]);
  const result = await run(place, ["demo", "--port", "0", "--data", "real"]);
  expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining("real company") });
  const { changes } = await (await signIn(await start(place, "serve", "--data", "real"))).pull();
  expect(changes).toEqual({ users: [expect.objectContaining({ email: ADMIN.ADMIN_EMAIL })] });
});
