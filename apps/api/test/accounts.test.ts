import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { jsonInit, NOW, PASSWORD, TODAY } from "./support";
import { answer, useCompany } from "./useCompany";

const { api, company: c } = useCompany();
const post = (path, body) => api.fetch(path, jsonInit("POST", body));
const login = (email, password = PASSWORD) => post("/auth/login", { email, password });
const refresh = (refreshToken) => post("/auth/refresh", { refreshToken });
const syncWith = (token) => api.fetch("/sync", { headers: { authorization: `Bearer ${token}` } });
const patch = (user, change) => c.admin.request("PATCH", `/users/${user.id}`, change);

describe("signing in", () => {
  test("ignores the e-mail's case, and returns the user without secrets", async () => {
    const { user } = await (await login(` ${c.rep.user.email.toUpperCase()}`)).json();
    expect(user).toEqual({
      id: c.rep.id,
      email: "rep4@example.com",
      name: "rep4",
      role: "rep",
      supervisorId: c.supervisor.id,
      active: true,
      territory: "North",
    });
  });

  test("tells that an account is disabled only after its right password", async () => {
    await patch(c.rep, { active: false });
    const replies = [
      await login("nobody@example.com"),
      await login(c.rep.user.email, "wrong"),
      await login(c.rep.user.email),
    ];
    expect(await Promise.all(replies.map(async (reply) => [reply.status, (await reply.json()).error.message]))).toEqual(
      [
        [401, "E-mail or password incorrect"],
        [401, "E-mail or password incorrect"],
        [403, "Account disabled, contact your supervisor"],
      ],
    );
  });

  test("pauses one account for 15 minutes after 10 failures", async () => {
    for (let tries = 0; tries < 10; tries++) expect((await login(c.rep.user.email, "wrong")).status).toBe(401);
    expect(await answer(login(c.rep.user.email))).toBe("429 too_many_attempts");
    expect(await answer(login(c.teammate.user.email))).toBe(200);
    api.setTime(`${TODAY}T15:15:01Z`);
    expect(await answer(login(c.rep.user.email))).toBe(200);
  });
});

describe("tokens", () => {
  test("an access token expires, and a refresh replaces it", async () => {
    const { accessToken, refreshToken } = c.rep.session;
    expect(await answer(syncWith(`${accessToken}x`))).toBe("401 unauthorized");
    api.setTime("2027-05-01T00:00:00Z");
    expect(await answer(syncWith(accessToken))).toBe("401 unauthorized");
    expect(await answer(syncWith((await (await refresh(refreshToken)).json()).accessToken))).toBe(200);
  });

  test("a refresh token works until a successor is used", async () => {
    const first = c.rep.session.refreshToken;
    const lost = (await (await refresh(first)).json()).refreshToken;
    const second = (await (await refresh(first)).json()).refreshToken;
    expect([await answer(refresh(second)), await answer(refresh(first)), await answer(refresh(lost))]).toEqual([
      200,
      "401 unauthorized",
      "401 unauthorized",
    ]);
  });

  test("signing out ends that sign-in alone", async () => {
    const tablet = await api.signIn(c.rep.user.email);
    const { accessToken, refreshToken } = c.rep.session;
    expect([
      await answer(post("/auth/logout", { refreshToken })),
      await answer(post("/auth/logout", { refreshToken })),
    ]).toEqual([204, 204]);
    expect([
      (await refresh(refreshToken)).status,
      (await syncWith(accessToken)).status,
      (await tablet.fetch("/sync")).status,
    ]).toEqual([401, 401, 200]);
  });

  test("changing a password signs the other devices out", async () => {
    const tablet = await api.signIn(c.rep.user.email);
    const next = "another long password";
    expect(await answer(c.rep.request("POST", "/auth/password", { current: "wrong", next }))).toBe(
      "400 wrong_password",
    );
    expect(await answer(c.rep.request("POST", "/auth/password", { current: PASSWORD, next }))).toBe(204);
    const replies = [
      tablet.fetch("/sync"),
      refresh(tablet.session.refreshToken),
      login(c.rep.user.email),
      c.rep.fetch("/sync"),
      login(c.rep.user.email, next),
    ];
    expect((await Promise.all(replies)).map((reply) => reply.status)).toEqual([401, 401, 401, 200, 200]);
  });
});

test("no refresh or sign-in that races a password reset outlives it", async () => {
  const { email } = c.rep.user;
  const issued = [];
  async function keepAsking(ask) {
    for (let reply = await ask(); reply.ok; reply = await ask()) issued.push(await reply.json());
  }
  for (let round = 0; round < 5; round++) {
    await patch(c.rep, { password: PASSWORD });
    const { refreshToken } = (await api.signIn(email)).session;
    const racers = [() => refresh(refreshToken), () => refresh(refreshToken), () => login(email)].map(keepAsking);
    await Promise.all([...racers, patch(c.rep, { password: "a reset password" })]);
    for (const { accessToken } of issued.splice(0)) expect((await syncWith(accessToken)).status).toBe(401);
  }
});

describe("managing users", () => {
  const newUser = { email: "New@Example.com", name: "New Rep", role: "rep", territory: "East", password: PASSWORD };
  const create = (given = {}) => answer(c.admin.request("POST", "/users", { ...newUser, ...given }));

  test("checks the input, and that the e-mail is free", async () => {
    for (const bad of [
      { password: "too short" },
      { name: "A" },
      { email: "no" },
      { supervisorId: c.rep.id },
      { supervisorId: randomUUID() },
    ]) {
      expect(await create(bad)).toBe("400 invalid_input");
    }
    expect([await create(), await create({ email: "NEW@example.com" })]).toEqual([201, "409 email_taken"]);
    expect(await answer(patch(c.rep, { email: "new@example.com" }))).toBe("409 email_taken");
    expect(await answer(patch({ id: randomUUID() }, {}))).toBe("404 not_found");
  });

  test("keeps one active administrator", async () => {
    expect([await answer(patch(c.admin, { active: false })), await answer(patch(c.admin, { role: "rep" }))]).toEqual([
      "409 last_admin",
      "409 last_admin",
    ]);
    await api.addUser("admin");
    expect([await answer(patch(c.admin, { role: "rep" })), await create()]).toEqual([200, "403 forbidden"]);
  });

  test.each([{ active: false }, { password: "a reset password" }])(
    "%o takes effect on the next request",
    async (change) => {
      await patch(c.rep, change);
      expect([(await c.rep.fetch("/sync")).status, (await refresh(c.rep.session.refreshToken)).status]).toEqual([
        401, 401,
      ]);
      expect(api.commits.at(-1)?.accessChanged).toEqual([c.rep.id]);
    },
  );

  test("a reassignment changes three epochs, and a rename none", async () => {
    const people = [c.rep, c.supervisor, c.otherSupervisor, c.teammate, c.admin];
    const before = await Promise.all(people.map((person) => person.pull()));
    const changed = () =>
      Promise.all(people.map(async (person, index) => (await person.pull()).epoch !== before[index].epoch));
    await patch(c.rep, { name: "Renamed" });
    expect(await changed()).toEqual([false, false, false, false, false]);
    expect((await c.supervisor.pull(before[1].cursor)).changes.users).toMatchObject([{ name: "Renamed" }]);
    await patch(c.rep, { supervisorId: c.otherSupervisor.id });
    expect(await changed()).toEqual([true, true, true, false, false]);
    expect(await answer(c.rep.request("POST", "/ops", { sentAt: NOW, epoch: before[0].epoch, ops: [] }))).toBe(
      "409 epoch_changed",
    );
  });

  test("a demoted supervisor loses their team", async () => {
    await c.rep.put("visit", c.completed());
    await patch(c.supervisor, { role: "rep" });
    expect((await c.supervisor.pullAll()).visits).toEqual([]);
    expect((await c.rep.pullAll()).users).toMatchObject([{ id: c.rep.id, supervisorId: null }]);
  });
});
