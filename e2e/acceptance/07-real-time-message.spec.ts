import type { Page } from "@playwright/test";
import { button, openSection, shown, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { bubble, send, setHidden, socketOpened } from "../support/live";

/** A headless browser draws no notifications, so they are collected as the page raises them. */
const collectNotifications = (page: Page) =>
  page.addInitScript(() => {
    const raised: object[] = [];
    class Collected {
      static permission = "granted";
      constructor(title: string, options: object) {
        raised.push(Object.assign(this, { title, ...options }));
      }
      close() {}
    }
    Object.assign(window, { Notification: Collected, raised });
  });

test("check 7: Real-time message", async ({ page, otherPage, company }) => {
  const { supervisor, rep } = await company.team();
  await collectNotifications(page);
  const connected = socketOpened(page);
  await signIn(page, rep);
  await connected;
  await signIn(otherPage, supervisor);
  await openSection(otherPage, "Messages");
  await button(otherPage, "New message").click();

  await send(otherPage, "Call me after your next visit");
  await expect(page.getByRole("tab", { name: /^Messages, 1/ })).toBeVisible({ timeout: 5000 });
  await expect(bubble(otherPage, "Call me after")).toContainText("Sent");
  expect(await page.evaluate("raised")).toEqual([]);

  await setHidden(page, true);
  await send(otherPage, "The clinic closes at four");
  await expect
    .poll(() => page.evaluate("raised.map(({ title, body }) => [title, body])"), { timeout: 5000 })
    .toEqual([["Sara Sample", "The clinic closes at four"]]);

  await page.evaluate("raised[0].onclick()");
  await setHidden(page, false);
  await expect(shown(page, "The clinic closes at four")).toBeVisible();
  await expect(bubble(otherPage, "The clinic closes")).toContainText("Read");
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Messages", exact: true })).toBeVisible();
  expect(await page.evaluate("raised.length")).toBe(1);
});
