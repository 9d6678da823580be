import { expectAccessible } from "./support/accessibility";
import { button, openSection, shown, signIn } from "./support/app";
import { CLINIC } from "./support/company";
import { expect, test } from "./support/fixtures";

test("a large team is counted on the map, and searched", async ({ page, company }) => {
  const supervisor = await company.hire("supervisor", "Sara Sample");
  for (let number = 10; number < 36; number++) {
    const rep = await company.hire("rep", `Rep ${number}`, supervisor);
    const lat = number === 35 ? 10 : CLINIC.lat + number / 1000;
    await rep.save("ping", { ...CLINIC, lat, accuracyM: 10, at: new Date().toISOString() });
  }
  await signIn(page, supervisor);
  const marker = (name: string | RegExp) => page.getByTestId("map").getByRole("button", { name });
  await expect(marker("Rep 35")).toBeVisible();
  await expectAccessible(page);
  await marker(/^25 close together/).click();
  await expect(marker("Rep 35")).toBeHidden();
  await expect(marker(/^25 close together/)).toBeHidden();

  await page.getByRole("searchbox").fill("rep 33");
  await expect(marker(/Rep \d+/)).toHaveAccessibleName(/Rep 33/);
  await button(page, /Rep 33, Last fix/).click();
  await button(page, "Show everyone").click();

  await openSection(page, "Routes");
  await page.getByRole("searchbox").fill("rep 34");
  await expect(button(page, /No route/)).toHaveText([/Rep 34/]);
});

test("a dashboard behind another tab asks the server nothing, and is fresh on return", async ({ page, company }) => {
  const { supervisor, rep } = await company.team();
  const physicianId = await company.physician("Dr. Quiet");
  await company.route(rep, [physicianId]);
  await signIn(page, supervisor);
  await openSection(page, "Dashboard");
  await expect(shown(page, "0 visits")).toBeVisible();
  await openSection(page, "Routes");
  await expect(shown(page, "0/1 done")).toBeVisible();

  const asked: string[] = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));
  await company.pastVisit(rep, physicianId);
  await expect(shown(page, "1/1 done")).toBeVisible();
  expect(asked).not.toContain("/reports/dashboard");
  await openSection(page, "Dashboard");
  await expect(shown(page, /^1 visit$/)).toBeVisible();
});
