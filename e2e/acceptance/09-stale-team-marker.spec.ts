import type { Page } from "@playwright/test";
import { expectAccessible } from "../support/accessibility";
import { openSection, setAirplaneMode, shown, signIn } from "../support/app";
import { CLINIC } from "../support/company";
import { expect, test } from "../support/fixtures";

const [GREY, GREEN] = ["rgb(71, 85, 105)", "rgb(4, 120, 87)"];
const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000);
const marker = (page: Page, name: string) => page.getByTestId("map").getByRole("button", { name });
const disc = (page: Page, name: string) => marker(page, name).getByTestId("pin-disc");

test("check 9: Stale team marker", async ({ page, company }) => {
  const { supervisor, rep } = await company.team();
  const active = await company.hire("rep", "Alan Sample", supervisor);
  await company.hire("rep", "Nora Sample", supervisor);
  const lastFix = minutesAgo(20);
  await rep.save("ping", { ...CLINIC, accuracyM: 10, at: lastFix.toISOString() });
  await active.save("ping", { ...CLINIC, lat: 4.67, accuracyM: 10, at: minutesAgo(1).toISOString() });

  await signIn(page, supervisor);
  await openSection(page, "Team");

  await expect(disc(page, "Rita Sample")).toHaveCSS("background-color", GREY);
  await expect(marker(page, "Rita Sample")).toContainText(lastFix.toTimeString().slice(0, 5));
  await expect(disc(page, "Alan Sample")).toHaveCSS("background-color", GREEN);
  await expect(shown(page, "Nora Sample")).toBeVisible();
  await expect(shown(page, "No position shared yet")).toBeVisible();
  await expectAccessible(page);

  await setAirplaneMode(page, true);
  await expect(shown(page, "only the list is shown")).toBeVisible();
  await expect(page.getByRole("button", { name: /Rita Sample, Last fix .* Stale/ })).toBeVisible();
});

test("a marker goes grey while the map is open, and a new position revives it", async ({ page, company }) => {
  const { supervisor, rep } = await company.team();
  await rep.save("ping", { ...CLINIC, accuracyM: 10, at: minutesAgo(10).toISOString() });
  await page.clock.install();
  await signIn(page, supervisor);
  await openSection(page, "Team");
  await expect(disc(page, "Rita Sample")).toHaveCSS("background-color", GREEN);

  await page.clock.fastForward("06:00");
  await expect(disc(page, "Rita Sample")).toHaveCSS("background-color", GREY);

  await rep.save("ping", { ...CLINIC, accuracyM: 10, at: new Date().toISOString() });
  await page.clock.fastForward("00:31");
  await expect(disc(page, "Rita Sample")).toHaveCSS("background-color", GREEN, { timeout: 45_000 });
});
