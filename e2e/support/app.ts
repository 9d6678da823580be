import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import type { Person } from "./company";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

/** Covered screens stay in the page. The one just beneath is transparent, which Playwright counts as visible. */
export const inFront = (locator: Locator) =>
  locator
    .filter({ visible: true })
    .and(locator.page().locator(":not([data-screen][aria-hidden=true] *):not([inert] *)"));

export const shown = (page: Page, text: string | RegExp) => inFront(page.getByText(text));

export const badge = (page: Page) => inFront(page.getByTestId("connection-badge"));

export async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByLabel("Company e-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, "Sign in").click();
}

export async function signIn(page: Page, person: Person) {
  await page.goto(person.url);
  await submitSignIn(page, person.user.email, person.password);
  await reachHome(page);
}

/** Waits out the first sync, and acknowledges the explanation of location sharing that a representative is shown. */
export async function reachHome(page: Page) {
  const [tabs, acknowledge] = [page.getByRole("tablist").first(), button(page, "Continue")];
  await expect(tabs.or(acknowledge)).toBeVisible();
  if (await acknowledge.isVisible()) await acknowledge.click();
  await expect(tabs).toBeVisible();
}

/** Opens a section from the tabs, or from More. */
export async function openSection(page: Page, name: string) {
  const startsWithName = new RegExp(`^${name}(,|$)`);
  await expect(page.getByRole("tab").first()).toBeVisible();
  const tab = page.getByRole("tab", { name: startsWithName });
  if ((await tab.count()) > 0) return tab.click();
  await page.getByRole("tab", { name: /^More/ }).click();
  await button(page, startsWithName).click();
}

export const setAirplaneMode = (page: Page, on: boolean) => page.context().setOffline(on);

/** Cuts the API but not the app's own files, so that the page can be reloaded offline. Returns a function that mends it. */
export async function cutApi(page: Page) {
  const isApi = (url: URL) =>
    /^\/(sync|ops|auth|config|materials|reports|team|visits|movements|erp|users)\b/.test(url.pathname);
  await page.context().route(isApi, (route) => route.abort());
  return () => page.context().unroute(isApi);
}

export async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return readFile(await file.path(), "utf8");
}
