import { button, openSection, shown, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { endVisit, expectSent, handOver, quantity, repOnRoute, serverStock, startVisit } from "../support/visit";

test("check 2: Delivery capped by stock", async ({ page, company }) => {
  const { rep } = await repOnRoute(company, { lot: { qty: 3 } });
  await signIn(page, rep);
  await startVisit(page);

  await handOver(page, 4);
  await expect(shown(page, "You have only 3 of this lot.")).toBeVisible();
  await expect(quantity(page)).toHaveValue("3");
  await quantity(page).fill("4");
  await expect(quantity(page)).toHaveValue("3");

  await endVisit(page);
  await expectSent(page);
  expect(await serverStock(rep)).toBe(0);
  await button(page, "Go to Today").click();
  await openSection(page, "Inventory");
  await expect(page.getByLabel(/^Lot A1,.* 0 on hand, Out of stock/)).toBeVisible();
});
