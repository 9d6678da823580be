import type { Locator, Page } from "@playwright/test";
import { button, shown, signIn } from "./support/app";
import { expect, test } from "./support/fixtures";
import { input } from "./support/forms";
import { endVisit, handOver, repOnRoute, startVisit } from "./support/visit";

const isPainted = (locator: Locator) =>
  locator.evaluate((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }));

/** The titles of the screens that the Tab key gets into. */
async function screensInReach(page: Page) {
  const titles = new Set();
  for (let presses = 0; presses < 15; presses++) {
    await page.keyboard.press("Tab");
    titles.add(
      await page.evaluate(() => document.activeElement?.closest("[data-screen]")?.querySelector("h1")?.textContent),
    );
  }
  return [...titles].filter(Boolean);
}

test("a physician who is signing can neither see nor reach the screens beneath", async ({ page, company }) => {
  const { rep } = await repOnRoute(company);
  await signIn(page, rep);
  await startVisit(page);
  await handOver(page, 1);
  await input(page, "Note").fill("For my eyes only");
  await button(page, /^Physician's signature/).click();
  await expect(button(page, "Confirm signature")).toBeVisible();

  await expect.poll(() => isPainted(page.locator("textarea").first())).toBe(false);
  await expect.poll(() => isPainted(page.locator("[role=tablist]"))).toBe(false);
  expect(await screensInReach(page)).toEqual([await page.getByRole("heading", { level: 1 }).textContent()]);

  await page.goBack();
  await expect(input(page, "Note")).toHaveValue("For my eyes only");
  expect(await isPainted(input(page, "Note"))).toBe(true);
  await expect(page.getByTestId("receipt")).toHaveCount(0);
  expect(await screensInReach(page)).toEqual(["Visit"]);
});

test("Today shows the open visit on returning, and the closed one before that", async ({ page, company }) => {
  const { rep } = await repOnRoute(company);
  await signIn(page, rep);
  await startVisit(page);
  await page.goBack();
  await button(page, /^Dr. Ada Sample.*In progress/).click();
  await endVisit(page);
  // A quick tap after Back must not find the finished stop's Start.
  await expect(page.getByText("Route finished")).toBeAttached();
  await page.goBack();
  await expect(button(page, /^Dr. Ada Sample.*Completed/)).toBeVisible();
  await expect(shown(page, "1 of 1 completed")).toBeVisible();
});
