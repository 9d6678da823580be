import type { Page } from "@playwright/test";
import { button, download, openSection, setAirplaneMode, shown, signIn } from "./support/app";
import { expect, test } from "./support/fixtures";

async function chooseFile(page: Page, name: string, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose file").click()]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text, "latin1") });
}

async function pick(page: Page, field: string, option: string) {
  await button(page, new RegExp(`^${field}`)).click();
  await page.getByRole("radio", { name: option, exact: true }).click();
}

test("an administrator imports an ERP's own file, and exports the stock", async ({ page, company }) => {
  const { rep } = await company.team();
  await company.product("Importex", { externalId: "00451" });
  await signIn(page, company.admin);
  await openSection(page, "Integration");
  await page.getByRole("radio", { name: "Allocations" }).click();
  expect(await download(page, "Download template")).toContain("externalId,repEmail,product,lot,expiry,qty");

  const file = [
    "Asignación de muestras",
    "Línea;Rep e-mail;Product;Lot;Expiry;Quantity",
    `A-1;${rep.user.email};00451;Ñ1;03/04/2099;1.200`,
    `A-2;${rep.user.email};99999;Ñ2;05/06/2099;4`,
    "Total;;;;;1.204",
  ];
  await chooseFile(page, "muestras.csv", file.join("\r\n"));
  await expect(shown(page, 'no column headed "ERP code"')).toBeVisible();
  await pick(page, "ERP code", "Línea");
  await expect(shown(page, "Row 3 · Expiry")).toBeVisible();
  await pick(page, "03/04/2027 means", "3 April 2027");
  await expect(shown(page, "Row 4 · Product")).toBeVisible();
  await expect(shown(page, "Expiry: 2099-04-03 · Quantity: 1200")).toBeVisible();
  expect((await rep.records()).lots ?? []).toEqual([]);

  await page.getByRole("switch", { name: "Skip rows with errors" }).click();
  await button(page, "Import 1 record").click();
  await expect(shown(page, "Import finished")).toBeVisible();
  expect((await rep.records()).lots).toMatchObject([{ lot: "Ñ1", expiry: "2099-04-03", qtyOnHand: 1200 }]);

  await page.getByRole("tab", { name: "Export" }).click();
  await page.getByRole("radio", { name: "Stock", exact: true }).click();
  expect(await download(page, "Download CSV")).toContain("00451,Importex,Ñ1,2099-04-03,1200");

  await setAirplaneMode(page, true);
  await expect(shown(page, "You are offline")).toBeVisible();
  await expect(button(page, "Download CSV")).toBeDisabled();
});
