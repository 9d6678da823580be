import type { Page } from "@playwright/test";
import { button, openSection, reachHome, shown, signIn, submitSignIn } from "./support/app";
import { expect, test } from "./support/fixtures";
import { fill, input } from "./support/forms";
import { setHidden } from "./support/live";

const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true, level: 1 });
const tab = (page: Page, name: string) => page.getByRole("tab", { name });

test("a section stays on screen when a tablet is turned upright", async ({ page, company }) => {
  await page.setViewportSize({ width: 1180, height: 740 });
  await signIn(page, company.admin);
  await expect(tab(page, "Settings")).toBeInViewport({ ratio: 1 });
  await openSection(page, "Dashboard");
  await page.setViewportSize({ width: 740, height: 1180 });
  await expect(tab(page, "More")).toBeVisible();
  await expect(heading(page, "Dashboard")).toBeVisible();
  await page.reload();
  await expect(heading(page, "Dashboard")).toBeVisible();
  await tab(page, "More").click();
  await expect(tab(page, "Dashboard")).toBeHidden();
  await button(page, "Dashboard").click();
  await expect(button(page, "Back")).toBeVisible();
});

test("the browser's Back and Reload ask before typed text is lost", async ({ page, company }) => {
  await signIn(page, company.admin);
  await button(page, "Add product").click();
  await fill(page, { Name: "Half typed" });
  await page.goBack();
  await button(page, "Keep editing").click();
  const asked = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(input(page, "Name")).toHaveValue("Half typed");
});

test("the browser's Back leaves no sheet over the screen that it returns to", async ({ page, company }) => {
  const { rep } = await company.team();
  await company.physician("Dr. Listed Sample");
  await signIn(page, rep);
  await openSection(page, "Physicians");
  await button(page, /^Specialty/).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(heading(page, "Today")).toBeVisible();
});

test("a promoted representative gets the supervisor's screens without signing in again", async ({ page, company }) => {
  const { rep } = await company.team();
  await signIn(page, rep);
  await company.admin.call(`/users/${rep.id}`, { role: "supervisor", supervisorId: null }, "PATCH");
  // Coming back to the app syncs it.
  await setHidden(page, true);
  await setHidden(page, false);
  await expect(tab(page, "Dashboard")).toBeVisible();
  await expect(tab(page, "Today")).toBeHidden();
});

test("the next user of a browser starts at home, with none of the last one's records", async ({ page, company }) => {
  const [{ rep }, { rep: next }] = [await company.team(), await company.team()];
  await company.allocate(rep, await company.product("Privatol"));
  await signIn(page, rep);
  await openSection(page, "Inventory");
  await expect(shown(page, "Privatol")).toBeVisible();
  await openSection(page, "Settings");
  await button(page, "Sign out").click();
  await submitSignIn(page, next.user.email, next.password);
  await reachHome(page);
  await expect(shown(page, "No route assigned for today")).toBeVisible();
  await openSection(page, "Inventory");
  await expect(shown(page, "No samples yet")).toBeVisible();
});

test("the side bar stays beside a form, and asks before leaving typed text", async ({ page, company }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, company.admin);
  await openSection(page, "Users");
  await button(page, "Add user").click();
  await fill(page, { Name: "Half typed" });
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Users");

  await openSection(page, "Stock");
  await button(page, "Keep editing").click();
  await page.setViewportSize({ width: 740, height: 1180 });
  await expect(page.getByRole("tab")).toHaveCount(0);
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(input(page, "Name")).toHaveValue("Half typed");

  await openSection(page, "Stock");
  await button(page, "Discard").click();
  await expect(heading(page, "Stock")).toBeVisible();
  await expect(button(page, "Back")).toBeHidden();
});
