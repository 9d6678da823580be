import { randomUUID } from "node:crypto";
import { expectAccessible } from "./support/accessibility";
import { button, openSection, setAirplaneMode, shown, signIn } from "./support/app";
import { CLINIC, today } from "./support/company";
import { expect, test } from "./support/fixtures";
import { choose, deleteRecord, saveForm, tick } from "./support/forms";

test("the dashboard shows true counts, caps the percentage, filters, and follows new visits", async ({
  page,
  company,
}) => {
  const { supervisor, rep } = await company.team();
  const other = await company.hire("rep", "Omar Sample", supervisor);
  const [first, second] = [await company.physician("Dr. Chart One"), await company.physician("Dr. Chart Two")];
  const stockLotId = await company.allocate(rep, await company.product("Chartol"));
  await company.route(rep, [first, second]);
  await company.admin.save("objective", {
    repId: rep.id,
    metric: "visits",
    target: 2,
    periodStart: today(),
    periodEnd: today(),
  });
  await company.pastVisit(rep, first, { deliveries: [{ id: randomUUID(), stockLotId, qty: 7 }] });
  await company.pastVisit(other, first);

  await signIn(page, supervisor);
  await openSection(page, "Dashboard");
  const chart = (name: string) => page.getByRole("group", { name });
  await expect(page.getByRole("heading", { name: "2 visits" })).toBeVisible();
  await expect(chart("Samples delivered")).toContainText("Rita Sample7");
  await expect(chart("Route effectiveness")).toContainText("1 of 2 · 50%");
  await expectAccessible(page);

  await company.pastVisit(rep, second);
  await company.pastVisit(rep, second);
  await expect(chart("Visits against objective")).toContainText("3 of 2 · 100%");
  await button(page, "Work schedule of Rita Sample").click();
  await expect(page.getByRole("dialog")).toContainText(/\d\d:\d\d – \d\d:\d\d · 3 visits/);
  await page.keyboard.press("Escape");

  await choose(page, "Representative", "Omar Sample");
  await expect(page.getByRole("heading", { name: "1 visit" })).toBeVisible();
  await choose(page, "Period", "Last month");
  await expect(page.getByRole("heading", { name: "0 visits" })).toBeVisible();
  await setAirplaneMode(page, true);
  await choose(page, "Period", "This year");
  await expect(shown(page, "The server cannot be reached")).toBeVisible();
});

test("the team's visits can be narrowed to the flagged ones, and opened", async ({ page, company }) => {
  const { supervisor, rep } = await company.team();
  await company.pastVisit(rep, await company.physician("Dr. Near Listed"));
  await company.pastVisit(rep, await company.physician("Dr. Far Listed", { lat: CLINIC.lat + 0.01 }), {
    note: "Met at the hospital",
  });
  await signIn(page, supervisor);
  await openSection(page, "Visits");
  await expect(button(page, /^Dr. Near Listed, Rita Sample/)).toBeVisible();
  await page.getByRole("tab", { name: "Flagged" }).click();
  await expect(button(page, /^Dr. Near Listed/)).toBeHidden();
  await button(page, /^Dr. Far Listed.*Off-site/).click();
  await expect(shown(page, "Met at the hospital")).toBeVisible();
});

test("a route is planned, reordered, followed live, copied and deleted", async ({ page, emptyCompany: company }) => {
  const { supervisor, rep } = await company.team();
  const [alba, bruno] = [await company.physician("Dr. Alba Stop"), await company.physician("Dr. Bruno Stop")];
  const stopsOn = async (day: string) =>
    (await rep.records()).routes?.find(({ date }) => date === day)?.stops.map((stop) => stop.physicianId);

  await signIn(page, supervisor);
  await openSection(page, "Routes");
  await button(page, /Rita Sample, No route/).click();
  await button(page, "Add physicians").click();
  await tick(page, "Dr. Alba Stop", "Dr. Bruno Stop");
  await button(page, /Move Dr. Bruno Stop up/).click();
  await expectAccessible(page);
  await saveForm(page);
  await expect.poll(() => stopsOn(today())).toEqual([bruno, alba]);

  await button(page, /Rita Sample, 2 stops/).click();
  await company.pastVisit(rep, bruno);
  await expect(page.getByRole("listitem").filter({ hasText: "Dr. Bruno Stop" })).toContainText("Completed");
  await expect(button(page, "Remove Dr. Bruno Stop")).toBeDisabled();
  await expect(button(page, "Delete")).toBeHidden();

  await button(page, "Copy to another day or person").click();
  await button(page, "Copy").click();
  await expect.poll(() => stopsOn(today(1))).toEqual([bruno, alba]);
  await button(page, "Back").click();
  await button(page, "Next day").click();
  await button(page, /Rita Sample, 2 stops, 0\/2 done/).click();
  await deleteRecord(page);
  await expect.poll(() => stopsOn(today(1))).toBeUndefined();
});
