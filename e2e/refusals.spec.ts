import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { badge, button, cutApi, openSection, setAirplaneMode, shown, signIn } from "./support/app";
import { type Company, today } from "./support/company";
import { expect, test } from "./support/fixtures";
import { choose, fill, saveForm } from "./support/forms";
import { send } from "./support/live";
import { propose, storedPhysician } from "./support/physicians";

/** Uses up the five tries, from Settings. */
async function syncUntilListed(page: Page) {
  await openSection(page, "Settings");
  await expect(async () => {
    await button(page, "Sync").click();
    await expect(button(page, "Retry")).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
}

async function addProductWithTakenCode(page: Page, company: Company) {
  const [code, name] = [randomUUID(), `Twin ${randomUUID()}`];
  const holderId = await company.product("Holder", { externalId: code });
  await signIn(page, company.admin);
  await button(page, "Add product").click();
  await fill(page, { Name: name, Presentation: "10 tablets", "ERP code": code });
  await saveForm(page);
  const stored = async () => (await company.admin.records()).products?.filter((product) => product.name === name);
  return { code, name, holderId, stored };
}

test("a product whose ERP code is taken says so on its form, and is corrected there", async ({ page, company }) => {
  const { code, stored } = await addProductWithTakenCode(page, company);
  await syncUntilListed(page);
  await button(page, "Back").click();
  await button(page, /^Settings, 1 waiting/).click();
  await button(page, "Correct").click();
  await expect(page.getByRole("alert")).toContainText(`Another record already has the ERP code ${code}`);
  await fill(page, { "ERP code": `${code}-2` });
  await saveForm(page);
  await expect.poll(stored).toMatchObject([{ externalId: `${code}-2` }]);
  await expect(button(page, "Retry")).toBeHidden();
});

test("a refused new physician is put right by an ordinary edit", async ({ page, company }) => {
  const [code, name] = [randomUUID(), `Dr. ${randomUUID()}`];
  await company.physician("Dr. Holder", { externalId: code });
  await signIn(page, company.admin);
  await openSection(page, "Physicians");
  await button(page, "Add physician").click();
  await fill(page, { Name: name, Specialty: "Cardiology", "ERP code": code });
  await saveForm(page);
  await button(page, /^Edit/).click();
  await expect(shown(page, `Another record already has the ERP code ${code}`)).toBeVisible();
  await fill(page, { "ERP code": `${code}-2` });
  await saveForm(page);
  await expect.poll(() => storedPhysician(company.admin, name)).toMatchObject({ externalId: `${code}-2` });
});

test("Retry sends a refused record once its cause has gone", async ({ page, company }) => {
  const { code, holderId, stored } = await addProductWithTakenCode(page, company);
  await syncUntilListed(page);
  const holder = { name: "Holder", presentation: "10 tablets", active: true, externalId: `${code}-old` };
  await company.admin.save("product", holder, holderId);
  await button(page, "Retry").click();
  await expect.poll(stored).toMatchObject([{ externalId: code }]);
  await expect(button(page, "Retry")).toBeHidden();
});

test("Discard asks first, and takes the record off the device", async ({ page, company }) => {
  const { name, stored } = await addProductWithTakenCode(page, company);
  await syncUntilListed(page);
  await button(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect(button(page, "Retry")).toBeHidden();
  await button(page, "Back").click();
  await openSection(page, "Catalog");
  await expect(shown(page, "Holder").first()).toBeVisible();
  await expect(shown(page, name)).toBeHidden();
  expect(await stored()).toEqual([]);
});

test("a refused allocation is not counted, and is given another product", async ({ page, emptyCompany: company }) => {
  const { rep } = await company.team();
  const { name } = await addProductWithTakenCode(page, company);
  await openSection(page, "Stock");
  await button(page, /Rita Sample, North, 0 units/).click();
  await button(page, "Allocate stock").click();
  await choose(page, "Product", name);
  await fill(page, { "Lot number": "R7", Expiry: today(90), Quantity: "40" });
  await saveForm(page);
  await expect(shown(page, "A change to lot R7 was refused, and is not counted")).toBeVisible();
  await expect(shown(page, "40 units")).toBeHidden();

  await button(page, "Correct and send again").click();
  await choose(page, "Product", "Holder");
  await button(page, "Send again").click();
  await expect(shown(page, "40 units")).toBeVisible();
  await expect.poll(async () => (await rep.records()).lots).toMatchObject([{ lot: "R7", qtyOnHand: 40 }]);
});

test("an adjustment that a delivery overtook is corrected from Settings", async ({ page, emptyCompany: company }) => {
  const { rep } = await company.team();
  const stockLotId = await company.allocate(rep, await company.product("Overtakin"));
  await signIn(page, company.admin);
  await openSection(page, "Stock");
  await button(page, /Rita Sample/).click();
  await button(page, /^Lot A1/).click();
  const mend = await cutApi(page);
  await fill(page, { "Change in units": "-10", Reason: "Recalled" });
  await saveForm(page);
  const deliveries = [{ id: randomUUID(), stockLotId, qty: 4 }];
  await company.pastVisit(rep, await company.physician("Dr. Quick"), { deliveries });
  await mend();
  await button(page, "Back").click();
  await syncUntilListed(page);
  await expect(shown(page, "Lot A1 has only 6 on hand").first()).toBeVisible();
  await button(page, "Correct").click();
  await fill(page, { "Change in units": "-6" });
  await button(page, "Send again").click();
  await expect.poll(async () => (await rep.records()).lots).toMatchObject([{ qtyOnHand: 0 }]);
});

test("a refused message is reworded and sent again", async ({ page, company }) => {
  const { rep, supervisor } = await company.team();
  await supervisor.save("message", { toUserId: rep.id, text: "Good morning" });
  await signIn(page, rep);
  await openSection(page, "Messages");
  await button(page, /Sara Sample/).click();
  await setAirplaneMode(page, true);
  await send(page, "First words");
  await company.admin.call(`/users/${rep.id}`, { supervisorId: null }, "PATCH");
  await setAirplaneMode(page, false);
  await button(page, "Back").click();
  await syncUntilListed(page);
  await company.admin.call(`/users/${rep.id}`, { supervisorId: supervisor.id }, "PATCH");
  await button(page, "Correct").click();
  await fill(page, { Message: "Second words" });
  await button(page, "Send again").click();
  const received = async () => (await supervisor.records()).messages?.filter(({ fromUserId }) => fromUserId === rep.id);
  await expect.poll(received).toMatchObject([{ text: "Second words" }]);
});

test("an approval that a colleague's rejection overtook says so", async ({ page, company }) => {
  const { rep, supervisor } = await company.team();
  const id = await propose(rep, "Dr. Overtaken");
  await signIn(page, supervisor);
  await openSection(page, "Approvals");
  await setAirplaneMode(page, true);
  await button(page, "Approve Dr. Overtaken").click();
  await company.admin.save("physicianReview", { decision: "reject", reason: "Retired" }, id);
  await setAirplaneMode(page, false);
  await expect(page.getByRole("alert")).toContainText(
    /Your decision on Dr. Overtaken was refused.*already been reviewed/,
  );
  await button(page, "Discard").click();
  await expect(badge(page)).toHaveText("Online");
});
