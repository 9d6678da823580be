import { randomUUID } from "node:crypto";
import { expectAccessible, expectToHold } from "./support/accessibility";
import { button, cutApi, openSection, shown, signIn } from "./support/app";
import { today } from "./support/company";
import { expect, test } from "./support/fixtures";
import { deleteRecord, saveForm } from "./support/forms";
import { slideFingers } from "./support/touch";

const TWO_PAGES = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2>>endobj
${[3, 4].map((n) => `${n} 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 280]>>endobj`).join("\n")}
trailer<</Root 1 0 R>>`;

test("material is shown page by page after a restart offline, and erased at sign-out", async ({ page, company }) => {
  const { materialUrl } = await company.admin.call("/materials", new TextEncoder().encode(TWO_PAGES));
  const period = { startDate: today(), endDate: today(1) };
  await company.admin.save("promotion", { title: "Leaflet", productIds: [], description: "", ...period, materialUrl });
  await signIn(page, (await company.team()).rep);
  await openSection(page, "Promotions");
  await expect(button(page, /^Leaflet,.*Ready offline/s)).toBeVisible();
  await cutApi(page);
  await page.reload();
  await button(page, /^Leaflet,/).click();
  const pageImage = (number) => page.getByRole("img", { name: `Leaflet, page ${number} of 2` }).first();
  await expect(pageImage(1)).toBeVisible();
  await button(page, "Next page").click();
  await expect(pageImage(2)).toBeVisible();
  await page.keyboard.press("ArrowLeft");
  await expect(pageImage(1)).toBeVisible();
  await page.mouse.move(320, 420);
  await page.mouse.down();
  await page.mouse.move(80, 420, { steps: 10 });
  await page.mouse.up();
  await expect(pageImage(2)).toBeVisible();
  await button(page, "Zoom in").click();
  await expect.poll(async () => (await pageImage(2).boundingBox())?.width).toBeGreaterThan(600);
  await button(page, "Previous page").click();
  await expect(pageImage(1)).toBeVisible();
  await slideFingers(page, { from: { x: 165, y: 420 }, by: { x: -120 } }, { from: { x: 225, y: 420 }, by: { x: 120 } });
  await expect.poll(async () => (await pageImage(1).boundingBox())?.width).toBeGreaterThan(600);
  await expectToHold(page);
  await button(page, "About this promotion").click();
  await expectToHold(page);

  const storedMaterial = () => page.evaluate(async () => (await caches.keys()).filter((key) => /^materials/.test(key)));
  expect(await storedMaterial()).toHaveLength(1);
  await page.goto(`${company.url}/app/more/settings`);
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await storedMaterial()).toEqual([]);
});

test("a quantity is corrected offline, with a reason, and the original stays", async ({ page, company }) => {
  const { rep } = await company.team();
  const stockLotId = await company.allocate(rep, await company.product("Correctol"));
  const deliveries = [{ id: randomUUID(), stockLotId, qty: 3 }];
  await company.pastVisit(rep, await company.physician("Dr. Record"), { deliveries });
  await signIn(page, rep);
  const mend = await cutApi(page);
  await openSection(page, "Inventory");
  await expect(shown(page, "7 units")).toBeVisible();
  await page.getByRole("tab", { name: "History" }).click();
  await button(page, /^Correctol, Delivery/).click();
  await button(page, "Correct visit").click();
  await button(page, /^Decrease Quantity/).click();
  await button(page, "Save correction").click();
  await expect(shown(page, "Give a reason for changing the samples")).toBeVisible();
  await expectToHold(page);
  await button(page, "Wrong quantity").click();
  await button(page, "Save correction").click();
  await expect(page.getByTestId("correction")).toContainText(/Voided.*× 3.*Added.*× 2/);

  await page.reload();
  await expect(shown(page, "Saved on this device")).toBeVisible();
  await expect(page.getByTestId("receipt")).toContainText("× 3");
  await expectToHold(page);
  await mend();
  await page.reload();
  await expect(shown(page, "The server has this record")).toBeVisible();
  expect((await rep.records()).lots).toMatchObject([{ qtyOnHand: 8 }]);
});

test("a log entry is written, read by the supervisor, changed and deleted", async ({ page, otherPage, company }) => {
  const { rep, supervisor } = await company.team();
  await signIn(page, rep);
  await openSection(page, "Log");
  await button(page, "Add entry").click();
  await page.getByLabel("What happened").fill("Parking, 4 euros");
  await button(page, "Save").click();
  await signIn(otherPage, supervisor);
  await openSection(otherPage, "Team log");
  await expect(shown(otherPage, "Parking, 4 euros")).toBeVisible();

  await button(page, /Parking, 4 euros/).click();
  await page.getByLabel("What happened").fill("Parking, 6 euros");
  await saveForm(page);
  await expect(shown(otherPage, "Parking, 6 euros")).toBeVisible();

  await button(page, /Parking, 6 euros/).click();
  await deleteRecord(page);
  await expect(shown(page, "No entries yet")).toBeVisible();
});

test("a promotion is marked when shown in a visit, and the mark can be undone", async ({ page, company }) => {
  const { rep } = await company.team();
  const productIds = [await company.product("Showatin")];
  const description = "Once a day, with or without food.";
  await company.admin.save("promotion", {
    title: "Spring",
    productIds,
    description,
    startDate: today(),
    endDate: today(1),
  });
  await company.route(rep, [await company.physician("Dr. Audience")]);
  await page.emulateMedia({ colorScheme: "dark" });
  await signIn(page, rep);
  await button(page, /^Start(?! day)/)
    .first()
    .click();
  await button(page, /^Spring,/).click();
  await expect(shown(page, description)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Close").click();
  await button(page, /^Undo.*Spring/).click();
  await expect(button(page, /^Undo.*Spring/)).toBeHidden();
});

test("a refused visit is given another physician and sent again", async ({ page, company }) => {
  const { rep } = await company.team();
  const [wrongId, rightId] = [await company.physician("Dr. Mistaken"), await company.physician("Dr. Intended")];
  await company.route(rep, [wrongId]);
  // The server refuses the visit as it would after being restored from a backup that lacks the physician.
  await page.route("**/ops", (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll(wrongId, randomUUID()) }),
  );
  await page.emulateMedia({ colorScheme: "dark" });
  await signIn(page, rep);
  await button(page, /^Start(?! day)/)
    .first()
    .click();
  await page.getByRole("radio", { name: "Neutral" }).click();
  await button(page, "End visit").click();
  await expect(shown(page, "Refused by the server")).toBeVisible();
  await page.goto(`${company.url}/app/more/settings`);
  await expect(async () => {
    await button(page, "Sync").click();
    await expect(button(page, "Correct")).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(button(page, "Discard")).toBeHidden();
  await button(page, "Correct").click();
  await button(page, /^Physician/).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Dr\. Intended/ })
    .click();
  await button(page, "Send again").click();
  await expect.poll(async () => (await rep.records()).visits).toMatchObject([{ physicianId: rightId }]);
});
