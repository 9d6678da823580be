import { badge, button, openSection, setAirplaneMode, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { endVisit, newVisits, repOnRoute, startVisit } from "../support/visit";

test("check 11: Sign-out with pending records", async ({ page, company }) => {
  const { rep, physicianId } = await repOnRoute(company);
  await company.route(rep, [physicianId, await company.physician("Dr. Second Stop")]);
  await signIn(page, rep);
  await setAirplaneMode(page, true);
  await startVisit(page);
  await endVisit(page);
  await button(page, "Next stop").click();
  await button(page, "Start visit").click();
  await endVisit(page);
  await button(page, "Go to Today").click();
  await expect(badge(page)).toHaveText("Offline · 2 pending");

  await openSection(page, "Settings");
  await button(page, "Sign out").click();
  const warning = page.getByRole("dialog");
  await expect(warning).toContainText("2 records have not reached the server.");
  await warning.getByRole("button", { name: "Cancel" }).click();
  await expect(warning).toBeHidden();
  await expect(button(page, "Sign out")).toBeVisible();

  await setAirplaneMode(page, false);
  await expect.poll(() => newVisits(rep)).toMatchObject([{ status: "completed" }, { status: "completed" }]);
});
