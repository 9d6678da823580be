import type { Locator, Page } from "@playwright/test";
import { expectToHold } from "./support/accessibility";
import { badge, button, cutApi, shown, signIn } from "./support/app";
import { expect, test } from "./support/fixtures";
import { input } from "./support/forms";
import {
  endVisit,
  expectSent,
  handOver,
  newVisits,
  outcome,
  PHYSICIAN,
  plus,
  quantity,
  repOnRoute,
  serverStock,
  standAt,
  startButton,
  startVisit,
  tonic,
} from "./support/visit";

/** Three taps before the screen can change. */
const hammer = (target: Locator) => target.evaluate((node: HTMLElement) => [1, 2, 3].forEach(() => node.click()));

async function sign(page: Page) {
  const pad = page.getByRole("img", { name: /^Signature box/ });
  await pad.hover({ position: { x: 40, y: 60 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 120, y: 30 } });
  await pad.hover({ position: { x: 240, y: 80 } });
  await page.mouse.up();
  await button(page, "Confirm signature").click();
  await button(page, "Done").click();
}

test("a routine visit takes 6 taps from Today, of the 8 allowed", async ({ page, company }) => {
  const { rep } = await repOnRoute(company, { lastVisit: { nextStep: "Bring the study of the children's dose" } });
  await standAt(page, { metresNorth: 400 });
  await signIn(page, rep);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener("pointerdown", () => counter.count++, true);
    return counter;
  });

  await startButton(page).tap();
  await tonic(page).tap();
  // Even under a flag and a plan, no scrolling is needed to hand over samples.
  await expect(plus(page)).toBeInViewport({ ratio: 1 });
  await plus(page).tap();
  await plus(page).tap();
  await button(page, "End visit").tap();
  await page.getByRole("dialog").getByRole("radio", { name: "Interested", exact: true }).tap();
  await expectSent(page);
  expect(await taps.jsonValue()).toEqual({ count: 6 });
  expect(await newVisits(rep)).toMatchObject([{ outcome: "interested", deliveries: [{ qty: 2 }] }]);
});

test("repeated taps on Start and End make one visit, with a typed quantity", async ({ page, company }) => {
  const { rep } = await repOnRoute(company, { lot: { qty: 40 } });
  await signIn(page, rep);
  await hammer(startButton(page));
  await tonic(page).click();
  await quantity(page).click();
  await page.keyboard.type("1x2");
  await expect(shown(page, "28 left")).toBeVisible();
  await outcome(page, "Neutral").click();
  await hammer(button(page, "End visit"));
  await expectSent(page);
  expect(await newVisits(rep)).toMatchObject([{ status: "completed", deliveries: [{ qty: 12 }] }]);
  expect(await serverStock(rep)).toBe(28);
});

test("killed mid-note with no signal, the app reopens on the visit with nothing missing", async ({ page, company }) => {
  const { rep } = await repOnRoute(company);
  await signIn(page, rep);
  const mend = await cutApi(page);
  await startVisit(page);
  await handOver(page, 2);
  await input(page, "Note").pressSequentially("Asked about the dos");
  // The receipt is read from the disk, in its turn after the last keystroke was written.
  await button(page, /^Physician's signature/).click();
  await expect(page.getByTestId("receipt")).toContainText("Lot A1");

  await page.goto(rep.url);
  await expect(input(page, "Note")).toHaveValue("Asked about the dos");
  await expect(tonic(page)).toBeChecked();
  await expect(quantity(page)).toHaveValue("2");
  await endVisit(page);
  await expect(shown(page, "Saved on this device")).toBeVisible();

  await mend();
  await button(page, "Go to Today").click();
  await button(page, "Sync").click();
  await expect(badge(page)).toHaveText("Online");
  expect(await newVisits(rep)).toMatchObject([{ note: "Asked about the dos", deliveries: [{ qty: 2 }] }]);
});

test("a product can require a signature, which a change to the samples voids", async ({ page, company }) => {
  const { rep } = await repOnRoute(company, { product: { signatureRequired: true } });
  await signIn(page, rep);
  await startVisit(page);
  await handOver(page, 1);
  await input(page, "Note").fill("For my eyes only");
  await expectToHold(page);
  await button(page, "End visit").click();
  await button(page, "Get the signature").click();
  await expect(page.getByTestId("receipt")).toContainText(/Dr. Ada Sample.*Tonic.*Lot A1 · Expires.*× 1/);
  await expect(shown(page, /For my eyes only|\d left/)).toBeHidden();
  await button(page, "Confirm signature").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await expectToHold(page);
  await sign(page);
  await expect(button(page, /^Physician's signature.*Signed$/)).toBeVisible();

  await plus(page).click();
  await expect(shown(page, "The samples changed, so the physician must sign again.")).toBeVisible();
  await button(page, /^Physician's signature.*Required$/).click();
  await sign(page);
  await endVisit(page);
  await expectSent(page);
  await expect(page.getByRole("img", { name: `Signature of ${PHYSICIAN}` })).toBeVisible();
  await expectToHold(page);
  expect(await newVisits(rep)).toMatchObject([
    { flags: [], deliveries: [{ qty: 2 }], receipt: { signerName: PHYSICIAN, path: expect.stringContaining("L") } },
  ]);
});

test("a visit left open for 4 hours asks when it really ended", async ({ page, company }) => {
  const { rep } = await repOnRoute(company);
  await page.clock.install();
  await signIn(page, rep);
  await startVisit(page);
  await button(page, "Back").click();
  await page.clock.fastForward("04:01:00");

  await button(page, `Close visit, ${PHYSICIAN}`).click();
  await expect(shown(page, "This visit has been open for more than 4 hours.")).toBeVisible();
  await button(page, "Close visit").click();
  await page.getByRole("radio", { name: /^After 15/ }).click();
  await expect(button(page, "End visit")).toBeDisabled();
  await outcome(page, "Neutral").click();
  await button(page, "End visit").click();
  await expectSent(page);
  const [{ startedAt, endedAt, flags }] = await newVisits(rep);
  expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(15 * 60_000);
  expect(flags).not.toContain("left-open");
});
