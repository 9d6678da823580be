import { dayOf, isExpired, isExpiringSoon, isRunning, unitsIn } from "@fieldvisit/shared";
import { addDays } from "date-fns";
import { afterAll, beforeAll, expect, test } from "vitest";
import { DemoCompany } from "../src/demo/seed";
import { createStandIn, PASSWORD, type StandIn } from "./support";

const PASSWORDS = { rep: PASSWORD, supervisor: PASSWORD, admin: PASSWORD };
const SUNDAY_NOON = new Date(2027, 1, 28, 12);
let server: StandIn;
let company: DemoCompany;

beforeAll(async () => {
  server = await createStandIn();
  server.setTime(SUNDAY_NOON);
  company = new DemoCompany(server.services);
  await company.open(PASSWORDS);
});
afterAll(() => server.close());

const seenBy = async (role: string) => (await server.signIn(`${role}@demo.example`)).pullAll();

async function expectAWorkingDay() {
  const today = dayOf(server.now());
  const { routes, objectives, promotions, lots, visits } = await seenBy("rep");
  expect(company.refusals).toEqual([]);
  expect(routes.find((route) => route.date === today).stops.at(-1).status).toBe("planned");
  expect(objectives.filter((goal) => goal.periodStart <= today && today <= goal.periodEnd)).toHaveLength(3);
  expect(promotions.filter((promotion) => isRunning(promotion, today) && promotion.materialUrl)).toHaveLength(2);
  expect(promotions.filter((promotion) => !isRunning(promotion, today))).toHaveLength(2);
  expect(lots.some((lot) => isExpiringSoon(lot, today))).toBe(true);
  expect(lots.some((lot) => isExpired(lot, today))).toBe(true);
  expect(lots.some((lot) => lot.qtyOnHand === 3)).toBe(true);
  expect(unitsIn(lots.map((lot) => ({ qty: lot.qtyOnHand })))).toBeGreaterThan(100);
  expect(visits.filter((visit) => visit.endedAt > server.now().toISOString())).toEqual([]);
  expect(visits.filter((visit) => visit.flags.includes("stock-shortfall"))).toEqual([]);
  return visits;
}

test("the company has something of everything, on a Sunday too", async () => {
  await expectAWorkingDay();
  const { physicians, visits, messages, logEntries } = await seenBy("supervisor");
  expect(physicians.length).toBeGreaterThan(400);
  expect(physicians.filter((physician) => physician.status === "pending")).toHaveLength(3);
  expect(physicians.some((physician) => physician.lat === null)).toBe(true);
  expect(visits.flatMap((visit) => visit.flags)).toEqual(
    expect.arrayContaining(["off-site", "low-accuracy", "no-physician-location", "corrected"]),
  );
  expect(visits.some((visit) => visit.receipt)).toBe(true);
  expect(visits.some((visit) => visit.status === "missed")).toBe(true);
  expect(new Set(messages.map((message) => message.readAt === null))).toEqual(new Set([true, false]));
  expect(logEntries.length).toBeGreaterThan(5);

  const supervisor = await server.signIn("supervisor@demo.example");
  const { positions } = await supervisor.get("/team/positions");
  const minutesOld = positions.map(({ at }) => (SUNDAY_NOON.getTime() - Date.parse(at)) / 60_000);
  expect(minutesOld.filter((minutes) => minutes > 15)).toHaveLength(1);
  expect((await supervisor.get("/reports/dashboard?from=2027-02-01&to=2027-02-28")).sales).toHaveLength(6);
});

test("opening it again the same day changes nothing", async () => {
  const before = await seenBy("supervisor");
  await new DemoCompany(server.services).open(PASSWORDS);
  expect(await seenBy("supervisor")).toEqual(before);
});

test("left running over midnight, it starts the new day and month", async () => {
  server.setTime(new Date(2027, 2, 1, 0, 2));
  await company.advance();
  await expectAWorkingDay();
});

test("reopened months later, it has recent history again", async () => {
  server.setTime(addDays(SUNDAY_NOON, 100));
  company = new DemoCompany(server.services);
  await company.open(PASSWORDS);
  const visits = await expectAWorkingDay();
  expect(visits.some((visit) => visit.localDate === dayOf(addDays(server.now(), -1)))).toBe(true);
});
