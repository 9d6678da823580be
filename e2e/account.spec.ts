import { badge, button, cutApi, openSection, shown, signIn, submitSignIn } from "./support/app";
import { Person } from "./support/company";
import { expect, test } from "./support/fixtures";

test("sign-in names a wrong password and a disabled account", async ({ page, company }) => {
  const { rep } = await company.team();
  await page.goto(company.url);
  await submitSignIn(page, rep.user.email, "not the password");
  await expect(shown(page, "E-mail or password incorrect")).toBeVisible();

  await company.admin.call(`/users/${rep.id}`, { active: false }, "PATCH");
  await submitSignIn(page, rep.user.email.toUpperCase(), rep.password);
  await expect(shown(page, "Account disabled, contact your supervisor")).toBeVisible();
});

test("a first sync that is cut off says so, and carries on after a restart", async ({ page, company }) => {
  const { supervisor } = await company.team();
  await page.route("**/sync", (route) => route.abort());
  await page.goto(company.url);
  await submitSignIn(page, supervisor.user.email, supervisor.password);
  await expect(shown(page, "It carries on from here")).toBeVisible();

  await page.unroute("**/sync");
  await page.reload();
  await expect(page.getByRole("tab", { name: /^More/ })).toBeVisible();
});

test("the app reopens with the server out of reach", async ({ page, company }) => {
  await signIn(page, (await company.team()).supervisor);
  await cutApi(page);
  await page.reload();
  await openSection(page, "Settings");
  await expect(badge(page)).toHaveText("Offline · 0 pending");
});

test("a second tab says that the app is open elsewhere", async ({ page, context, company }) => {
  await signIn(page, (await company.team()).supervisor);
  const second = await context.newPage();
  await second.goto(company.url);
  await expect(shown(second, "open in another tab")).toBeVisible();

  await page.close();
  await button(second, "Try again").click();
  await expect(second.getByRole("tab", { name: /^More/ })).toBeVisible();
});

test("a user changes their password, signs out, and signs in with it", async ({ page, company }) => {
  const { supervisor } = await company.team();
  await signIn(page, supervisor);
  await openSection(page, "Settings");
  await button(page, "Change password").click();
  await page.getByLabel("Current password").fill(supervisor.password);
  await page.getByLabel("New password").fill("short");
  await button(page, "Save").click();
  await expect(shown(page, "Use at least 10 characters")).toBeVisible();
  await page.getByLabel("New password").fill("a much longer one");
  await button(page, "Save").click();
  await expect(shown(page, "Password changed")).toBeVisible();

  await button(page, "Sign out").click();
  await submitSignIn(page, supervisor.user.email, "a much longer one");
  await expect(page.getByRole("tab", { name: /^More/ })).toBeVisible();
  await expect(Person.signIn(company.url, { ...supervisor.user, password: supervisor.password })).rejects.toThrow();
});

test("a disabled user returns to sign-in at the next sync", async ({ page, company }) => {
  const { supervisor } = await company.team();
  await signIn(page, supervisor);
  await company.admin.call(`/users/${supervisor.id}`, { active: false }, "PATCH");
  await page.reload();
  await expect(shown(page, "Your sign-in has ended")).toBeVisible();
});
