import { button, shown, signIn } from "./support/app";
import { expect, test } from "./support/fixtures";
import { centreOf, slideFingers } from "./support/touch";
import { handOver, outcome, PHYSICIAN, repOnRoute, startVisit, tonic } from "./support/visit";

test("a finger that scrolls from a control, or rests on one, presses nothing", async ({ page, company }) => {
  await signIn(page, (await repOnRoute(company)).rep);
  await startVisit(page);
  await expect(outcome(page, "Interested")).toBeAttached();
  const from = await centreOf(tonic(page));
  await slideFingers(page, { from, by: { y: -150 } });
  await expect.poll(async () => (await centreOf(tonic(page))).y).toBeLessThan(from.y);
  await expect(tonic(page)).not.toBeChecked();

  await handOver(page, 1);
  await button(page, /^Physician's signature/).click();
  const pad = page.getByRole("img", { name: /^Signature box/ });
  await expect(shown(page, /^Lot A1 ·/)).toBeVisible();
  await slideFingers(page, { from: await centreOf(pad), by: { x: 120 } });
  await slideFingers(
    page,
    { from: await centreOf(pad), by: {} },
    { from: await centreOf(button(page, "Clear")), by: {} },
  );
  await button(page, "Confirm signature").tap();
  await expect(button(page, "Done")).toBeVisible();
});

test("a pin is dragged with the map or tapped, and a later swipe leaves the map alone", async ({ page, company }) => {
  await signIn(page, (await repOnRoute(company)).rep);
  await button(page, "Route map").tap();
  const pin = button(page, `Stop 1: ${PHYSICIAN}, Planned`);
  await expect(page.getByRole("img", { name: "Your position" })).toBeVisible();
  await pin.tap({ trial: true });
  const from = await centreOf(pin);
  await slideFingers(page, { from, by: { x: 40 } });
  await expect.poll(async () => (await centreOf(pin)).x).toBeGreaterThan(from.x);
  await expect(page).toHaveURL(/route-map/);

  await pin.tap();
  await expect(shown(page, "Before you go in")).toBeVisible();
  const swipe = await page.evaluateHandle(() => {
    const seen = { taken: false };
    addEventListener("touchmove", (event) => (seen.taken ||= event.defaultPrevented));
    return seen;
  });
  await slideFingers(page, { from: { x: 200, y: 500 }, by: { y: -150 } });
  expect(await swipe.jsonValue()).toEqual({ taken: false });
});
