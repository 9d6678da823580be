import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { expectAccessible } from "./support/accessibility";
import { button, openSection, setAirplaneMode, shown, signIn } from "./support/app";
import { Person, today } from "./support/company";
import { expect, test } from "./support/fixtures";
import { choose, deleteRecord, fill, input, saveForm, tick } from "./support/forms";

test("a product made offline waits in the queue, and can be withdrawn", async ({ page, company }) => {
  await signIn(page, await company.hire("admin", "Ada Sample"));
  await setAirplaneMode(page, true);
  await button(page, "Add product").click();
  await button(page, "Save").click();
  await expect(shown(page, "Use 2 to 100 characters")).toBeVisible();
  await fill(page, { Name: "Offlinex", Presentation: "5 mg" });
  await expectAccessible(page);
  await saveForm(page);
  await input(page, "Search").fill("OFFLÍNEX");
  await expect(button(page, /^Offlinex.*Not sent/)).toBeVisible();

  await button(page, /^Offlinex/).click();
  await page.getByRole("switch", { name: "Active" }).click();
  await saveForm(page);
  await setAirplaneMode(page, false);
  await expect(button(page, /^Offlinex.*Withdrawn/)).toBeVisible();
  expect((await company.admin.records()).products).toContainEqual(
    expect.objectContaining({ name: "Offlinex", active: false }),
  );
});

test("a promotion takes material, refuses a damaged file and wrong dates, and can be deleted", async ({
  page,
  company,
}) => {
  const productId = await company.product("Promotex");
  await signIn(page, await company.hire("admin", "Ada Sample"));
  await page.getByRole("tab", { name: "Promotions" }).click();
  await button(page, "Add promotion").click();
  await fill(page, { Title: "Spring launch", "Last day": today(-1) });
  await button(page, /^Products:/).click();
  await tick(page, "Promotex");
  await button(page, "Save").click();
  await expect(shown(page, "The end must be on or after the start")).toBeVisible();
  await fill(page, { "Last day": today(5) });

  const upload = async (name: string, mimeType: string, buffer: Buffer) => {
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Upload an image or PDF").click();
    await (await chooser).setFiles({ name, mimeType, buffer });
  };
  await upload("leaflet.pdf", "application/pdf", Buffer.from("%PDF-1.7 and nothing more"));
  await expect(shown(page, /damaged/)).toBeVisible();
  await upload("leaflet.png", "image/png", await readFile(join(import.meta.dirname, "../apps/mobile/assets/icon.png")));
  await expect(shown(page, "1 page, shown offline")).toBeVisible();
  await saveForm(page);

  const saved = async () => (await company.admin.records()).promotions?.find(({ title }) => title === "Spring launch");
  await expect
    .poll(saved)
    .toMatchObject({ productIds: [productId], materialUrl: expect.stringMatching(/^\/materials\//) });
  await input(page, "Search").fill("spring launch");
  await button(page, /^Spring launch.*Running/).click();
  await deleteRecord(page);
  await expect.poll(saved).toBeUndefined();
});

test("users: a taken e-mail is named, a password is reset, and an account is disabled", async ({ page, company }) => {
  const rep = await company.hire("rep", "Ulises Sample");
  await signIn(page, await company.hire("admin", "Ada Sample"));
  await openSection(page, "Users");
  await input(page, "Search by name, e-mail or territory").fill(rep.user.email);
  await button(page, /Ulises Sample/).click();
  await fill(page, { "Company e-mail": company.admin.user.email, "New password": "a fresh password" });
  await button(page, "Save").click();
  await expect(shown(page, "Another user already has this e-mail address")).toBeVisible();
  await expectAccessible(page);
  await fill(page, { "Company e-mail": rep.user.email });
  await saveForm(page);
  const account = { email: rep.user.email, password: "a fresh password" };
  expect((await Person.signIn(company.url, account)).id).toBe(rep.id);

  await button(page, /Ulises Sample/).click();
  await page.getByRole("switch", { name: "Active" }).click();
  await saveForm(page);
  await expect(button(page, /Ulises Sample.*Disabled/)).toBeVisible();
  await expect(Person.signIn(company.url, account)).rejects.toThrow("Account disabled");
});

test("stock is allocated and adjusted, never below zero, and both show in its history", async ({
  page,
  emptyCompany,
}) => {
  const { rep } = await emptyCompany.team();
  await emptyCompany.product("Stockol");
  await signIn(page, emptyCompany.admin);
  await openSection(page, "Stock");
  await button(page, /Rita Sample/).click();
  await button(page, "Allocate stock").click();
  await choose(page, "Product", "Stockol");
  await fill(page, { "Lot number": "L-77", Expiry: today(90), Quantity: "12" });
  await saveForm(page);

  await button(page, /^Lot L-77.*12 on hand/).click();
  await fill(page, { "Change in units": "-13", Reason: "Damaged in the car" });
  await button(page, "Save").click();
  await expect(shown(page, "This would take the lot below zero")).toBeVisible();
  await fill(page, { "Change in units": "-2" });
  await saveForm(page);
  await expect.poll(async () => (await rep.records()).lots).toMatchObject([{ lot: "L-77", qtyOnHand: 10 }]);

  await page.getByRole("tab", { name: "History" }).click();
  await expect(shown(page, /Damaged in the car/)).toBeVisible();
  await expect(shown(page, "+12")).toBeVisible();
});

test("an objective is set, changed and deleted", async ({ page, emptyCompany }) => {
  const { rep } = await emptyCompany.team();
  await signIn(page, emptyCompany.admin);
  await openSection(page, "Objectives");
  await expect(shown(page, "No objectives yet")).toBeVisible();
  await button(page, "Add objective").click();
  await choose(page, "Representative", "Rita Sample");
  await page.getByRole("radio", { name: "Samples" }).click();
  await fill(page, { Target: "40" });
  await saveForm(page);
  await button(page, /^Rita Sample, Samples/).click();
  await fill(page, { Target: "50" });
  await saveForm(page);
  const objectives = async () => (await rep.records()).objectives ?? [];
  await expect.poll(objectives).toMatchObject([{ metric: "samples", target: 50 }]);

  await button(page, /^Rita Sample, Samples/).click();
  await deleteRecord(page);
  await expect.poll(objectives).toEqual([]);
});

test("an objective still names a representative who has left", async ({ page, emptyCompany: company }) => {
  const { rep } = await company.team();
  await company.admin.save("objective", {
    repId: rep.id,
    metric: "visits",
    target: 5,
    periodStart: today(),
    periodEnd: today(),
  });
  await company.admin.call(`/users/${rep.id}`, { active: false }, "PATCH");
  await signIn(page, company.admin);
  await openSection(page, "Objectives");
  await button(page, /^Rita Sample/).click();
  await expect(button(page, "Representative: Rita Sample")).toBeVisible();
});
