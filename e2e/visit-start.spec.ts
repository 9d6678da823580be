import { expectToHold } from "./support/accessibility";
import { button, openSection, shown, signIn } from "./support/app";
import { CLINIC, today } from "./support/company";
import { expect, test } from "./support/fixtures";
import {
  endVisit,
  expectSent,
  newVisits,
  PHYSICIAN,
  quantity,
  repOnRoute,
  standAt,
  startButton,
  startVisit,
  tonic,
} from "./support/visit";

test("a stop opens on its brief, and can be missed from there with a reason", async ({ page, company }) => {
  const last = { note: "Asked about children", nextStep: "Bring the study" };
  const { rep } = await repOnRoute(company, { physician: { officeHours: "Mon 9-12" }, lastVisit: last });
  await signIn(page, rep);
  await expect(startButton(page)).toBeVisible();
  await expectToHold(page);

  await button(page, /^1, Dr. Ada Sample/).click();
  for (const fact of ["Mon 9-12", last.note, last.nextStep, "None yet."]) await expect(shown(page, fact)).toBeVisible();
  await expectToHold(page);

  await button(page, "Mark as missed").click();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("reason");
  await page.getByRole("radio", { name: "Office closed" }).click();
  await page.getByLabel("Another reason, or details").fill("until Monday");
  await button(page, "Save").click();
  await expectSent(page);
  expect(await newVisits(rep)).toMatchObject([{ status: "missed", missReason: "Office closed: until Monday" }]);
  await button(page, "Go to Today").click();
  await expect(button(page, /^Dr. Ada Sample,.*Missed$/)).toBeVisible();
});

test("an unplanned visit gives a physician a location, and Today steps to other days", async ({ page, company }) => {
  const { rep } = await repOnRoute(company);
  const name = `Dr. Walk ${rep.id.slice(0, 6)}`;
  const physicianId = await company.physician(name, { lat: null, lng: null });
  await company.route(rep, [await company.physician("Dr. Tomorrow")], today(1));
  await signIn(page, rep);

  await button(page, "Unplanned visit").click();
  await page.getByRole("dialog").getByRole("searchbox").fill(name);
  await button(page, new RegExp(name)).click();
  await button(page, "Start visit").click();
  await button(page, "Use my position").click();
  await expect(shown(page, "No office location")).toBeHidden();
  await endVisit(page);
  await expectSent(page);
  expect(await newVisits(rep)).toMatchObject([{ physicianId, routeId: null, flags: [] }]);
  expect((await rep.records()).physicians.find(({ id }) => id === physicianId)).toMatchObject(CLINIC);

  await button(page, "Back").click();
  await expect(shown(page, "Unplanned visits")).toBeVisible();
  await expect(button(page, new RegExp(`^${name},.*Completed$`))).toBeVisible();
  await button(page, "Next day").click();
  await expect(button(page, /^1, Dr. Tomorrow/)).toBeVisible();
  await button(page, "Back to today").click();
  await button(page, "Previous day").click();
  await expect(shown(page, "No route assigned for this day")).toBeVisible();
});

test("a weak fix shows how it improves, and starts only if the rep says so", async ({ page, company }) => {
  const { rep } = await repOnRoute(company);
  await standAt(page, { accuracy: 400 });
  await signIn(page, rep);
  await startButton(page).click();
  await expect(shown(page, /^Accurate to 400 m/)).toBeVisible();
  await standAt(page, { accuracy: 180, metresNorth: 120 });
  await expect(shown(page, "Accurate to 180 m · 120 m from the office")).toBeVisible();
  await expectToHold(page);

  await button(page, "Start with this fix").click();
  await expect(shown(page, "Weak GPS fix")).toBeVisible();
  await expect.poll(() => newVisits(rep)).toMatchObject([{ status: "in_progress", accuracyM: 180 }]);
});

test("with no fix, the day's last one is offered after 15 seconds", async ({ page, context, company }) => {
  const { rep } = await repOnRoute(company);
  await company.pastVisit(rep, await company.physician("Dr. Earlier"), { fixAt: new Date().toISOString() });
  await context.setGeolocation(null);
  await page.clock.install();
  await signIn(page, rep);
  await startButton(page).click();
  await expect(shown(page, "Finding your position")).toBeVisible();
  await expect(button(page, /^Start with/)).toBeHidden();

  await page.clock.fastForward("03:00");
  await expect(shown(page, "No position yet")).toBeVisible();
  await expect(button(page, "Try again")).toBeVisible();
  await button(page, "Start with the last known fix").click();
  await expect(shown(page, "Old GPS fix")).toBeVisible();
});

test("a bar leads back to the open visit, which is discarded once it has no samples", async ({ page, company }) => {
  const { rep } = await repOnRoute(company);
  await signIn(page, rep);
  await startVisit(page);
  await tonic(page).click();
  await quantity(page).fill("4");
  await button(page, "Back").click();
  await expect(startButton(page)).toBeHidden();
  await openSection(page, "Inventory");
  await expect(shown(page, "6 units")).toBeVisible();

  await button(page, `Visit in progress, ${PHYSICIAN}`).click();
  await button(page, "Discard visit").click();
  await expect(shown(page, /^Remove the samples first/)).toBeVisible();
  await quantity(page).fill("0");
  await button(page, "Discard visit").click();
  await button(page, "Discard").click();
  await expect(shown(page, "10 units")).toBeVisible();
  await openSection(page, "Today");
  await expect(startButton(page)).toBeVisible();
  await expect.poll(() => newVisits(rep)).toEqual([]);
});

// At both moments it is another day in UTC.
for (const [zone, timezoneId, time] of [
  ["UTC-8", "Etc/GMT+8", "23:00-08:00"],
  ["UTC+13", "Etc/GMT-13", "00:30+13:00"],
]) {
  test.describe(zone, () => {
    test.use({ timezoneId });

    test("the route and expiry follow the device's calendar day", async ({ page, company }) => {
      const day = today(3);
      const { rep, productId, physicianId } = await repOnRoute(company, { lot: { expiry: day } });
      await company.allocate(rep, productId, { lot: "OLD", expiry: today(2) });
      await company.route(rep, [physicianId], day);
      await page.clock.setSystemTime(`${day}T${time}`);
      await signIn(page, rep);
      await startVisit(page);
      await tonic(page).click();
      await expect(quantity(page)).toHaveAccessibleName(/lot A1$/);
      await quantity(page).fill("1");
      await endVisit(page);
      await expectSent(page);
      expect(await newVisits(rep)).toMatchObject([{ localDate: day, deliveries: [{ qty: 1 }] }]);
    });
  });
}
