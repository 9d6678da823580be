import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { button, openSection, shown, signIn } from "./support/app";
import type { Company, Person } from "./support/company";
import { expect, test } from "./support/fixtures";

/** A signed visit that delivered 3 from lot A1, of a rep who also holds B2 and C3. */
async function signedVisit(company: Company) {
  const { rep, supervisor } = await company.team();
  const productId = await company.product("Lotamine");
  const stockLotId = await company.allocate(rep, productId);
  const secondLotId = await company.allocate(rep, productId, { lot: "B2" });
  await company.allocate(rep, productId, { lot: "C3" });
  const name = `Dr. ${randomUUID()}`;
  await company.pastVisit(rep, await company.physician(name), {
    deliveries: [{ id: randomUUID(), stockLotId, qty: 3 }],
    receipt: { signerName: "Ana Signer", signedAt: new Date().toISOString(), path: "M40 200L300 60L560 220" },
  });
  return { rep, supervisor, name, secondLotId };
}

async function changeLot(page: Page, lot: string) {
  await button(page, /^Change lot of/).click();
  await page.getByRole("radio", { name: `Lotamine, lot ${lot}` }).click();
}

async function beginWrongLotCorrection(page: Page, rep: Person) {
  await signIn(page, rep);
  await openSection(page, "Inventory");
  await page.getByRole("tab", { name: "History" }).click();
  await button(page, /^Lotamine, Delivery/).click();
  await button(page, "Correct visit").click();
  await changeLot(page, "B2");
  await button(page, "Wrong lot").click();
}

const stockOf = async (rep: Person) =>
  Object.fromEntries((await rep.records()).lots?.map(({ lot, qtyOnHand }) => [lot, qtyOnHand]) ?? []);

test("a correction changes one lot and adds another, and the receipt stays as signed", async ({ page, company }) => {
  const { rep } = await signedVisit(company);
  await beginWrongLotCorrection(page, rep);
  await button(page, "Add a sample").click();
  await expect(page.getByRole("radio", { name: "Lotamine, lot B2" })).toBeDisabled();
  await page.getByRole("radio", { name: "Lotamine, lot C3" }).click();
  await button(page, "Save correction").click();
  await expect(page.getByTestId("correction")).toContainText(/Voided.*A1.*× 3.*Added.*B2.*× 3.*C3.*× 1/);
  await expect(page.getByTestId("receipt")).toContainText(/A1.*× 3.*Signed by Ana Signer/);
  await expect.poll(() => stockOf(rep)).toEqual({ A1: 10, B2: 7, C3: 9 });
});

test("a refused correction is given another lot and sent again", async ({ page, company }) => {
  const { rep, secondLotId } = await signedVisit(company);
  // The server refuses it as it would after being restored from a backup that lacks the lot.
  await page.route("**/ops", (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll(secondLotId, randomUUID()) }),
  );
  await beginWrongLotCorrection(page, rep);
  await button(page, "Save correction").click();
  await button(page, "Correct and send again").click();
  await changeLot(page, "C3");
  await button(page, "Send again").click();
  await expect(shown(page, "The server has this record")).toBeVisible();
  expect(await stockOf(rep)).toEqual({ A1: 10, B2: 10, C3: 7 });
});

for (const role of ["supervisor", "administrator"]) {
  test(`the ${role} reads a visit with its signed receipt, also after a reload`, async ({ page, company }) => {
    const { supervisor, name } = await signedVisit(company);
    await signIn(page, role === "supervisor" ? supervisor : company.admin);
    await openSection(page, "Visits");
    await button(page, new RegExp(name)).click();
    await expect(page.getByRole("img", { name: "Signature of Ana Signer" })).toBeVisible();
    await page.reload();
    await expect(page.getByTestId("receipt")).toContainText(/Lotamine.*A1.*× 3.*Signed by Ana Signer/);
    await expect(button(page, "Correct visit")).toBeHidden();
  });
}
