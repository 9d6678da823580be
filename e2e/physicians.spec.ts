import { expectAccessible } from "./support/accessibility";
import { badge, button, openSection, setAirplaneMode, shown, signIn } from "./support/app";
import { expect, test } from "./support/fixtures";
import { input } from "./support/forms";
import { openPhysician, physicianRow, propose, searchPhysicians, storedPhysician } from "./support/physicians";

test("the list is searched whatever the accents, filtered, and read to its end", async ({ page, emptyCompany }) => {
  const { rep } = await emptyCompany.team();
  await emptyCompany.physician("Ángela Peña", { specialty: "Neurology", city: "Medellín" });
  await propose(rep, "Berta Pending");
  for (let number = 100; number < 190; number++) await emptyCompany.physician(`Zed ${number}`);
  await signIn(page, rep);
  await openSection(page, "Physicians");
  const rows = button(page, /Cardiology|Neurology/).filter({ hasText: /Peña|Pending|Zed/ });
  await expect(rows.first()).toBeVisible();
  await expectAccessible(page);

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(physicianRow(page, "Zed 189")).toBeInViewport({ timeout: 500 });
  }).toPass();

  await searchPhysicians(page, "medellin PENA");
  await expect(rows).toHaveText([/Ángela Peña/]);
  await page.getByRole("checkbox", { name: "Pending approval" }).click();
  await button(page, "Clear search and filters").click();
  await page.getByRole("checkbox", { name: "Pending approval" }).click();
  await expect(rows).toHaveText([/Berta Pending/]);

  await page.getByRole("checkbox", { name: "Pending approval" }).click();
  await button(page, "Specialty").click();
  await page.getByRole("radio", { name: "Neurology" }).click();
  await expect(rows).toHaveText([/Ángela Peña/]);
});

test("an edit made offline keeps what the office changed meanwhile", async ({ page, company }) => {
  const { rep } = await company.team();
  const id = await company.physician("Edith Edited", { phone: "111" });
  await signIn(page, rep);
  await openPhysician(page, "Edith Edited");
  await setAirplaneMode(page, true);
  await company.admin.save("physician", { address: "2 New Street", updatedAt: new Date().toISOString() }, id);

  await button(page, "Edit physician").click();
  await expect(shown(page, "To move it, ask your supervisor")).toBeVisible();
  await expect(input(page, "Name")).toHaveCount(0);
  await input(page, "Phone").fill("call me");
  await button(page, "Save").click();
  await expect(shown(page, "Use only digits, spaces and +")).toBeVisible();
  await expectAccessible(page);
  await input(page, "Phone").fill("+57 222");
  await button(page, "Save").click();
  await expect(button(page, "Call +57 222")).toBeVisible();

  await setAirplaneMode(page, false);
  await expect(shown(page, "2 New Street")).toBeVisible();
  expect(await storedPhysician(rep, "Edith Edited")).toMatchObject({ phone: "+57 222", address: "2 New Street" });
});

test.describe("with location refused", () => {
  test.use({ permissions: [] });

  test("a new physician keeps what was typed, and can be located later", async ({ page, context, company }) => {
    const { rep } = await company.team();
    await signIn(page, rep);
    await openSection(page, "Physicians");
    await button(page, "Add physician").click();
    await button(page, "Save").click();
    await expect(shown(page, "Use 2 to 100 characters")).toHaveCount(2);
    await input(page, "Name").fill("Lola Lost");
    await input(page, "Specialty").fill("Cardiology");
    await expect(shown(page, "Location is not allowed")).toBeVisible();
    await button(page, "Try again").click();
    await button(page, "Save").click();
    await button(page, "Save anyway").click();
    await expect.poll(() => storedPhysician(rep, "Lola Lost")).toMatchObject({ lat: null, status: "pending" });

    await context.grantPermissions(["geolocation"]);
    await button(page, "Edit physician").click();
    await button(page, "Use my position").click();
    await expect(button(page, "Remove location")).toBeVisible();
    await button(page, "Save").click();
    await expect.poll(() => storedPhysician(rep, "Lola Lost")).toMatchObject({ lat: 4.6533 });
  });
});

test("a supervisor types coordinates, and adds an approved physician", async ({ page, company }) => {
  const { supervisor } = await company.team();
  await signIn(page, supervisor);
  await openSection(page, "Physicians");
  await button(page, "Add physician").click();
  await input(page, "Name").fill("Tomas Typed");
  await input(page, "Specialty").fill("Urology");
  await input(page, "Latitude").fill("95");
  await button(page, "Save").click();
  await expect(shown(page, "Enter a latitude from -90 to 90")).toBeVisible();
  await input(page, "Latitude").fill("4,61");
  await button(page, "Save").click();
  await expect(shown(page, "Give both latitude and longitude")).toBeVisible();
  await input(page, "Longitude").fill("-74.08");
  await button(page, "Save").click();
  await expect
    .poll(() => storedPhysician(supervisor, "Tomas Typed"))
    .toMatchObject({ status: "approved", lat: 4.61, lng: -74.08 });
});

for (const role of ["rep", "admin"] as const) {
  test(`a physician's visits and samples show to the ${role}`, async ({ page, company }) => {
    const { rep } = await company.team();
    const id = await company.physician(`Hana History ${role}`);
    const stockLotId = await company.allocate(rep, await company.product(`Historol ${role}`));
    for (const qty of [2, 3])
      await company.pastVisit(rep, id, { deliveries: [{ id: crypto.randomUUID(), stockLotId, qty }] });
    await signIn(page, role === "rep" ? rep : company.admin);
    await openPhysician(page, `Hana History ${role}`);
    await expect(shown(page, `Historol ${role}`).locator("..")).toHaveText(`Historol ${role}5`);
    await expect(button(page, /[23] samples/)).toHaveCount(2);
    await expect(button(page, "Start visit")).toHaveCount(role === "rep" ? 1 : 0);
    await expectAccessible(page);
  });
}

test("a rejection and a merge, decided offline, reach the rep", async ({ page, otherPage, company }) => {
  const { supervisor, rep } = await company.team();
  await company.physician("Úrsula Quintero Original");
  await company.pastVisit(rep, await propose(rep, "Dr. Ursula Quintero"));
  await company.pastVisit(rep, await propose(rep, "Retired Rafael"));
  await signIn(page, supervisor);
  await openSection(page, "Approvals");
  await expect(shown(page, "May already be on record as Úrsula Quintero Original")).toBeVisible();
  await expectAccessible(page);
  await setAirplaneMode(page, true);

  await button(page, "Reject Retired Rafael").click();
  await button(page, "Reject").click();
  await expect(shown(page, "Give a reason")).toBeVisible();
  await input(page, "Reason").fill("No longer practises");
  await button(page, "Reject").click();

  await button(page, "Merge Dr. Ursula Quintero").click();
  await expect(shown(page, "Likely duplicates")).toBeVisible();
  await physicianRow(page, "Úrsula Quintero Original").first().click();
  await button(page, "Merge").click();
  await expect(shown(page, "Nothing to approve")).toBeVisible();
  await expect(badge(page)).toHaveText("Offline · 2 pending");
  await setAirplaneMode(page, false);
  await expect.poll(() => storedPhysician(rep, "Dr. Ursula Quintero")).toMatchObject({ status: "rejected" });

  await signIn(otherPage, rep);
  await openPhysician(otherPage, "Retired Rafael");
  await expect(shown(otherPage, "Reason: No longer practises")).toBeVisible();
  await expect(button(otherPage, /Neutral/)).toHaveCount(1);
  await expect(button(otherPage, "Start visit")).toHaveCount(0);
  await button(otherPage, "Back").click();
  await openPhysician(otherPage, "Dr. Ursula Quintero");
  await button(otherPage, "Open that record").click();
  await expect(shown(otherPage, /^Approved$/)).toBeVisible();
  await expect(button(otherPage, /Neutral/)).toHaveCount(1);
});

test("a double tap approves one physician, not the next as well", async ({ page, company }) => {
  const { supervisor, rep } = await company.team();
  await propose(rep, "Dana Double");
  await propose(rep, "Nico Next");
  await signIn(page, supervisor);
  await openSection(page, "Approvals");
  await expect(button(page, "Approve Nico Next")).toBeEnabled();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, "Approve Dana Double").click();
  await expect(async () => {
    await page.clock.runFor(10);
    expect(await button(page, "Approve Dana Double").count()).toBe(0);
  }).toPass();
  await expect(button(page, "Approve Nico Next")).toBeDisabled();
  await page.clock.resume();
  await expect(button(page, "Approve Nico Next")).toBeEnabled();
});
