import type { Page } from "@playwright/test";
import { button, inFront, openSection, shown, signIn, submitSignIn } from "./support/app";
import { CLINIC, type Person } from "./support/company";
import { expect, test } from "./support/fixtures";
import { setHidden } from "./support/live";

const shift = (page: Page) => inFront(page.getByTestId("shift"));
const latitudes = async (supervisor: Person) =>
  (await supervisor.call("/team/positions")).positions.map(({ lat }: { lat: number }) => lat);

const countSearches = (page: Page) =>
  page.addInitScript(() => {
    const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
    const searches: unknown[] = [];
    navigator.geolocation.watchPosition = (...args) => (searches.push(0), watch(...args));
    Object.assign(window, { searches });
  });

test("no position is taken before the explanation, or while the page is hidden", async ({ page, company }) => {
  const { supervisor, rep } = await company.team();
  await countSearches(page);
  await page.clock.install();
  await page.goto(rep.url);
  await submitSignIn(page, rep.user.email, rep.password);
  await expect(shown(page, "When your position is shared")).toBeVisible();
  await page.clock.fastForward("01:00");
  expect(await page.evaluate("searches.length")).toBe(0);

  await button(page, "Continue").click();
  await expect.poll(() => latitudes(supervisor)).toEqual([CLINIC.lat]);

  await setHidden(page, true);
  const before = await page.evaluate("searches.length");
  await page.context().setGeolocation({ latitude: 4.66, longitude: CLINIC.lng, accuracy: 10 });
  await page.clock.fastForward("06:00");
  await openSection(page, "Settings");
  await expect(shown(page, "Every 5 minutes or 200 m")).toBeVisible();
  expect(await page.evaluate("searches.length")).toBe(before);

  await setHidden(page, false);
  await expect.poll(() => latitudes(supervisor)).toEqual([4.66]);
  await page.reload();
  await expect(shift(page)).toBeVisible();
});

test("a shift outlasts a restart, and ends at End day or with the route's last visit", async ({ page, company }) => {
  const { rep } = await company.team();
  const physicianId = await company.physician("Dr. Last Stop");
  await company.route(rep, [physicianId]);
  await signIn(page, rep);
  await button(page, "Start day").click();
  await expect(shift(page)).toContainText(/On duty since \d\d:\d\d/);
  await page.reload();
  await button(page, "End day").click();
  await expect(shift(page)).toContainText("Off duty");

  await button(page, "Start day").click();
  await expect(button(page, "End day")).toBeVisible();
  await company.pastVisit(rep, physicianId);
  await expect(shift(page)).toContainText("Off duty");
});

test("a refused permission shows beside Start day, and is not asked for again", async ({ page, company }) => {
  const { rep } = await company.team();
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await countSearches(page);
  await page.clock.install();
  await signIn(page, rep);
  await expect(shift(page)).toContainText("Your position cannot be shared");
  const asked = await page.evaluate("searches.length");
  await page.clock.fastForward("06:00");
  await openSection(page, "Settings");
  await expect(shift(page)).toContainText("Your position cannot be shared");
  expect(await page.evaluate("searches.length")).toBe(asked);
});
