import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { button, setAirplaneMode, shown, signIn } from "./support/app";
import { CLINIC, Company, type Person } from "./support/company";
import { expect, test } from "./support/fixtures";
import { startServer } from "./support/server";
import { startTileServer } from "./support/tiles";

const north = (km: number) => ({ lat: CLINIC.lat + km / 111.195 });
const map = (page: Page) => page.getByTestId("map");
const tiles = (page: Page) => map(page).locator("img.leaflet-tile-loaded");
const openRouteMap = (page: Page) => button(page, "Route map").click();
const expectOrder = (page: Page, names: string[]) =>
  expect(page.getByRole("listitem").filter({ has: page.getByTestId("drag-handle") })).toContainText(names);

async function routeOf(company: Company, stops: Record<string, { lat: number | null; lng?: null }>) {
  const { rep } = await company.team();
  const ids: Record<string, string> = {};
  for (const [name, place] of Object.entries(stops)) ids[name] = await company.physician(name, place);
  await company.route(rep, Object.values(ids));
  return { rep, ids };
}
const storedOrder = async (rep: Person) => (await rep.records()).routes?.[0]?.stops.map((stop) => stop.physicianId);

test("stops are reordered by buttons and by dragging, offline too", async ({ page, company }) => {
  const { rep, ids } = await routeOf(company, { Abel: north(1), Bruno: north(2), Cora: north(3) });
  await signIn(page, rep);
  await openRouteMap(page);
  await expect(button(page, "Stop 1: Abel, Planned")).toHaveText("1");
  await expect(page.getByRole("img", { name: "Your position" })).toBeVisible();
  await expect(map(page)).toContainText(/\d+ k?m/);
  await expect(button(page, "Move Abel up")).toBeDisabled();
  await expectAccessible(page);

  await button(page, "Move Abel down").click();
  await expectOrder(page, ["Bruno", "Abel", "Cora"]);
  await expect(button(page, "Stop 2: Abel, Planned")).toHaveText("2");

  await setAirplaneMode(page, true);
  await expect(shown(page, "only the list is shown")).toBeVisible();
  await expect(map(page)).toHaveCount(0);
  const handles = page.getByTestId("drag-handle");
  await handles.nth(2).dragTo(handles.nth(0), { steps: 12 });
  await expectOrder(page, ["Cora", "Bruno", "Abel"]);

  await setAirplaneMode(page, false);
  await expect.poll(() => storedOrder(rep)).toEqual([ids.Cora, ids.Bruno, ids.Abel]);
  await expect(button(page, "Stop 1: Cora, Planned")).toBeVisible();
});

test("the suggested order starts from the rep, and leaves unlocated stops last", async ({ page, company }) => {
  const nowhere = { lat: null, lng: null };
  const { rep, ids } = await routeOf(company, { Nowhere: nowhere, Far: north(3), Near: north(1), Midway: north(2) });
  await signIn(page, rep);
  await openRouteMap(page);
  await expect(shown(page, "3 km shorter")).toContainText("3, 4, 2, 1");
  await button(page, "Use suggested order").click();
  await expectOrder(page, ["Near", "Midway", "Far", "Nowhere"]);
  await expect(shown(page, "Your stops follow it")).toBeVisible();
  await expect.poll(() => storedOrder(rep)).toEqual([ids.Near, ids.Midway, ids.Far, ids.Nowhere]);
});

test("a name stays text on the map", async ({ page, company }) => {
  const name = "<img src=x><b>Bold</b>";
  await signIn(page, (await routeOf(company, { [name]: north(1) })).rep);
  await openRouteMap(page);
  await expect(map(page).getByTitle(`Stop 1: ${name}, Planned`)).toBeVisible();
  await expect(map(page).locator("img, b")).toHaveCount(0);
});

test.describe("before location is allowed", () => {
  test.use({ permissions: [] });

  test("the map asks for it only when told to", async ({ page, context, company }) => {
    await signIn(page, (await routeOf(company, { Abel: north(1) })).rep);
    // Sharing asks once, after its explanation. A restart leaves that question behind.
    await page.reload();
    const watches = await page.evaluateHandle(() => {
      const calls = { count: 0 };
      const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
      navigator.geolocation.watchPosition = (...args) => (calls.count++, watch(...args));
      return calls;
    });
    await openRouteMap(page);
    await expect(button(page, "Show my position")).toBeVisible();
    expect(await watches.jsonValue()).toEqual({ count: 0 });

    await context.grantPermissions(["geolocation"]);
    await button(page, "Show my position").click();
    await expect(page.getByRole("img", { name: "Your position" })).toBeVisible();
  });
});

test("the operator's tiles show from the cache offline, and the list where none are cached", async ({ page }) => {
  const tileServer = await startTileServer();
  const server = await startServer({ MAP_TILE_URL: tileServer.template, MAP_TILE_ATTRIBUTION: "© <b>Example</b>" });
  try {
    const company = await Company.at(server.url);
    const { rep } = await routeOf(company, { Abel: north(1), Bruno: north(-1) });
    expect(await rep.call("/config")).toMatchObject({ mapTileUrl: tileServer.template });
    await signIn(page, rep);
    await openRouteMap(page);
    await expect(page.getByRole("img", { name: "Your position" })).toBeVisible();
    await expect(tiles(page).first()).toBeVisible();
    await expect(map(page).locator("img:not(.leaflet-tile-loaded)")).toHaveCount(0);
    await expect(shown(page, "© <b>Example</b>")).toBeVisible();
    expect(tileServer.asked.filter((request) => request.authorization)).toEqual([]);

    // A restart empties the page's memory, so what shows after it comes from the cache.
    tileServer.stop();
    await page.reload();
    await expect(button(page, "Stop 1: Abel, Planned")).toBeVisible();
    await button(page, "Back").click();
    await setAirplaneMode(page, true);
    await openRouteMap(page);
    await expect(tiles(page).first()).toBeVisible();

    await setAirplaneMode(page, false);
    await button(page, "Back").click();
    await company.route(rep, [await company.physician("Faraway", north(900))]);
    await page.reload();
    await expect(shown(page, "Faraway").first()).toBeVisible();
    await openRouteMap(page);
    await expect(button(page, "Stop 1: Faraway, Planned")).toBeVisible();
    await setAirplaneMode(page, true);
    await expect(shown(page, "only the list is shown")).toBeVisible();
    await expectOrder(page, ["Faraway"]);
  } finally {
    tileServer.stop();
    await server.stop();
  }
});
