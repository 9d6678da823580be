import { button, signIn } from "../support/app";
import { today } from "../support/company";
import { expect, test } from "../support/fixtures";
import { quantity, repOnRoute, startVisit, tonic } from "../support/visit";

test("check 3: Expired lot blocked", async ({ page, company }) => {
  const { rep, productId } = await repOnRoute(company);
  await company.allocate(rep, productId, { lot: "OLD", expiry: today(-1) });
  await signIn(page, rep);
  await startVisit(page);
  await tonic(page).click();
  await expect(quantity(page)).toHaveAccessibleName(/lot A1$/);

  await button(page, /^All 2 lots/).click();
  const expired = page.getByRole("radio", { name: /^Lot OLD/ });
  await expect(expired).toContainText("Expired: cannot be delivered");
  await expect(expired).toBeDisabled();
  await expect(expired).not.toBeChecked();
  await expect(page.getByRole("radio", { name: /^Lot A1/ })).toBeChecked();
});
