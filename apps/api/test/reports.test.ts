import { sales } from "@fieldvisit/db";
import { achievement, type Dashboard, dashboardReply, field, shiftDay, unitsIn } from "@fieldvisit/shared";
import fc from "fast-check";
import { expect, test } from "vitest";
import { line, NOW, TODAY, upsertOp } from "./support";
import { useCompany } from "./useCompany";

const { api, company: c } = useCompany();
const dashboard = async (query: string, user = c.supervisor) =>
  dashboardReply.parse(await user.get(`/reports/dashboard?${query}`));

test("the dashboard's SQL agrees with the shared rule for objectives", async () => {
  const physicians = [
    c.physicianId,
    await c.addPhysician(c.admin),
    await c.addPhysician(c.admin),
    await c.addPhysician(c.admin),
  ];
  await c.allocate(c.rep, 1000);
  const day = fc.integer({ min: -20, max: 0 }).map((days) => shiftDay(TODAY, days));
  const visit = fc.record({
    localDate: day,
    physicianId: fc.constantFrom(...physicians),
    kind: fc.constantFrom("started", "missed", "absent", "seen"),
    qty: fc.integer({ min: 1, max: 5 }),
  });
  await c.rep.apply(
    ...fc.sample(visit, { seed: 1, numRuns: 80 }).map(({ kind, qty, ...given }) => {
      if (kind === "started" || kind === "missed") return upsertOp("visit", c[kind](given));
      return upsertOp(
        "visit",
        c.completed({
          ...given,
          ...(kind === "absent" ? { outcome: "absent" } : { deliveries: [line(c.lotId, qty)] }),
        }),
      );
    }),
  );
  const corrected = (await c.rep.pullAll()).visits.find(({ deliveries }) => deliveries.length > 0)!;
  await c.rep.put(
    "visitCorrection",
    { updatedAt: NOW, reason: "Not given", voidDeliveryIds: [corrected.deliveries[0].id] },
    corrected.id,
  );
  for (const [periodStart, periodEnd] of fc
    .sample(fc.tuple(day, day), { seed: 2, numRuns: 12 })
    .map((days) => days.sort())) {
    await c.admin.apply(
      ...field.metric.options.map((metric) =>
        upsertOp("objective", { repId: c.rep.id, periodStart, periodEnd, metric, target: 10 }),
      ),
    );
  }

  const { visits } = await c.rep.pullAll();
  const expected = (metric, from, to) =>
    achievement(
      metric,
      visits
        .filter(({ localDate }) => localDate >= from && localDate <= to)
        .map((row) => ({ ...row, units: unitsIn(row.deliveries) })),
    );
  const [rep] = (await dashboard(`from=2027-02-01&to=${TODAY}&repId=${c.rep.id}`)).reps;
  expect([rep.visits, rep.samples, rep.physiciansCovered]).toEqual(
    field.metric.options.map((metric) => expected(metric, "2027-02-01", TODAY)),
  );
  expect(rep.objectives).toHaveLength(36);
  for (const goal of rep.objectives)
    expect(goal.achieved).toBe(expected(goal.metric, goal.periodStart, goal.periodEnd));
});

test("targets are prorated, routes count up to today, and the schedule gives each day", async () => {
  const physicianIds = [c.physicianId, await c.addPhysician(c.admin)];
  for (const date of [TODAY, "2027-03-11"]) await c.supervisor.put("route", { repId: c.rep.id, date, physicianIds });
  await c.admin.put("objective", {
    repId: c.rep.id,
    periodStart: "2027-03-01",
    periodEnd: "2027-03-20",
    metric: "visits",
    target: 40,
  });
  await c.rep.put("visit", c.completed());
  await c.rep.put("visit", c.completed({ startedAt: `${TODAY}T14:30:00Z`, endedAt: `${TODAY}T14:35:00Z` }));

  const week = "from=2027-03-08&to=2027-03-14";
  const schedule = [
    { date: TODAY, firstStart: `${TODAY}T14:00:00.000Z`, lastEnd: `${TODAY}T14:35:00.000Z`, visits: 2 },
  ];
  expect((await dashboard(`${week}&today=${TODAY}`)).reps).toMatchObject([
    {
      repId: c.rep.id,
      visits: 2,
      visitTarget: 14,
      plannedStops: 2,
      completedStops: 1,
      routeEffectiveness: 0.5,
      minutesInVisits: 15,
      schedule,
    },
    { repId: c.teammate.id, visits: 0, visitTarget: 0, routeEffectiveness: null, objectives: [], schedule: [] },
  ]);
  expect((await dashboard(`${week}&today=2027-03-11`)).reps[0].routeEffectiveness).toBe(0.25);
  expect((await dashboard("from=2027-01-08&to=2027-03-10")).reps[0].schedule).toEqual(schedule);
  expect((await dashboard("from=2027-01-07&to=2027-03-10")).reps[0].schedule).toEqual([]);

  for (const { id } of [c.rep, c.teammate]) await c.admin.request("PATCH", `/users/${id}`, { active: false });
  expect((await dashboard(week)).reps).toMatchObject([{ repId: c.rep.id }]);
});

test("sales are those of the months touched, in the territories in view", async () => {
  const figure = (territory, period, units) => ({
    productId: c.productId,
    territory,
    period,
    units,
    amount: units / 10,
  });
  await api.database.db
    .insert(sales)
    .values([
      figure("NORTH", "2027-02", 1),
      figure("North", "2027-03", 2),
      figure("North", "2027-04", 4),
      figure("South", "2027-03", 8),
      figure("West", "2027-03", 16),
    ]);
  const period = "from=2027-02-28&to=2027-03-01";
  expect((await dashboard(period)).sales).toEqual([{ productId: c.productId, name: "Samplex", units: 3, amount: 0.3 }]);
  expect((await dashboard(period, c.admin)).sales[0].units).toBe(27);
  expect((await dashboard(`${period}&repId=${c.outsider.id}`, c.admin)).sales[0].units).toBe(8);
});

test("visits and movements are listed newest first, 200 a page", async () => {
  await c.allocate(c.rep, 500);
  const visit = (index) => {
    const localDate = shiftDay(TODAY, -1 - (index % 3));
    const times = { localDate, startedAt: `${localDate}T14:00:00Z`, endedAt: `${localDate}T14:05:00Z` };
    return upsertOp("visit", c.completed({ ...times, mocked: index < 4, deliveries: [line(c.lotId, 1)] }));
  };
  await c.rep.apply(...Array.from({ length: 250 }, (_, index) => visit(index)));

  for (const [list, filter, time, total] of [
    ["visits", `repId=${c.rep.id}`, "startedAt", 250],
    ["movements", `stockLotId=${c.lotId}`, "at", 252],
  ]) {
    const first = await c.admin.get(`/${list}?${filter}`);
    const second = await c.admin.get(`/${list}?${filter}&after=${first.next}`);
    const rows = [...first[list], ...second[list]];
    expect([first[list].length, rows.length, new Set(rows.map(({ id }) => id)).size, second.next]).toEqual([
      200,
      total,
      total,
      null,
    ]);
    expect(rows.map((row) => row[time])).toEqual(
      rows
        .map((row) => row[time])
        .sort()
        .reverse(),
    );
  }
  const count = async (query) => (await c.supervisor.get(`/visits?${query}`)).visits.length;
  expect([
    await count("flagged=true"),
    await count("from=2027-03-08&to=2027-03-08"),
    await count(`physicianId=${c.lotId}`),
  ]).toEqual([4, 83, 0]);
});

test("a large company's dashboard has each representative once, in order of name", async () => {
  const names = Array.from({ length: 60 }, (_, index) => `Hire ${100 + index}`);
  for (const name of names.toReversed()) await api.addUser("rep", { name });
  await c.rep.put("visit", c.completed());
  const { reps } = await c.admin.get<Dashboard>(`/reports/dashboard?from=${TODAY}&to=${TODAY}`);
  expect(reps.map((rep) => rep.name)).toEqual([
    ...names,
    ...[c.rep, c.teammate, c.outsider].map(({ user }) => user.name).sort(),
  ]);
  expect(reps.filter((rep) => rep.visits > 0)).toMatchObject([{ repId: c.rep.id, visits: 1 }]);
});
