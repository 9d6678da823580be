import { badge, button, openSection, setAirplaneMode, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { endVisit, handOver, repOnRoute, serverStock, startVisit } from "../support/visit";

test("check 1: Offline visit syncs later", async ({ page, otherPage: office, company }) => {
  const { rep, supervisor } = await repOnRoute(company);
  await signIn(office, supervisor);
  await openSection(office, "Dashboard");
  await signIn(page, rep);
  await setAirplaneMode(page, true);

  await startVisit(page);
  await handOver(page, 2);
  await endVisit(page);
  await button(page, "Go to Today").click();
  await expect(badge(page)).toHaveText("Offline · 1 pending");
  await expect(office.getByRole("heading", { name: "0 visits" })).toBeVisible();
  expect(await serverStock(rep)).toBe(10);

  await setAirplaneMode(page, false);
  await expect(badge(page)).toHaveText("Online");
  await expect(office.getByRole("heading", { name: "1 visit" })).toBeVisible();
  expect(await serverStock(rep)).toBe(8);
});
