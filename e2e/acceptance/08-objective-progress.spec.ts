import { button, signIn } from "../support/app";
import { today } from "../support/company";
import { expect, test } from "../support/fixtures";
import { endVisit, repOnRoute, startVisit } from "../support/visit";

test("check 8: Objective progress", async ({ page, company }) => {
  const { rep } = await repOnRoute(company);
  const period = { periodStart: today(-3), periodEnd: today(3) };
  await company.admin.save("objective", { repId: rep.id, metric: "visits", target: 10, ...period });
  for (const number of [1, 2, 3, 4]) await company.pastVisit(rep, await company.physician(`Dr. Earlier ${number}`));
  await signIn(page, rep);
  await expect(page.getByRole("progressbar", { name: "4/10 visits" })).toContainText("40%");

  await startVisit(page);
  await endVisit(page);
  await button(page, "Go to Today").click();
  await expect(page.getByRole("progressbar", { name: "5/10 visits" })).toContainText("50%");
});
