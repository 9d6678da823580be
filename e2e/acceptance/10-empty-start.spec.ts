import { cutApi, openSection, shown, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { addPhysician, physicianRow, storedPhysician } from "../support/physicians";

const EMPTY_STATES = {
  Today: "No route assigned for today",
  Physicians: "No physicians yet",
  Inventory: "No samples yet",
  Messages: "No messages yet",
  Promotions: "No promotion is running",
  Log: "No entries yet",
};

test("check 10: Empty start", async ({ page, emptyCompany }) => {
  const rep = await emptyCompany.hire("rep", "Rita Sample");
  const consoleErrors: string[] = [];
  page.on("console", (message) => message.type() === "error" && consoleErrors.push(message.text()));

  await signIn(page, rep);
  for (const [section, text] of Object.entries(EMPTY_STATES)) {
    await page.goto(rep.url);
    await openSection(page, section);
    await expect(shown(page, text)).toBeVisible();
    await expect(page.getByRole("alert")).toHaveCount(0);
  }
  expect(consoleErrors).toEqual([]);

  // With the server out of reach, only the device can have kept the physician.
  const mend = await cutApi(page);
  await page.goto(rep.url);
  await addPhysician(page, "Felix First");
  await page.goto(rep.url);
  await openSection(page, "Physicians");
  await expect(physicianRow(page, "Felix First")).toContainText("Not sent");

  await mend();
  await page.reload();
  await expect(physicianRow(page, "Felix First")).toContainText("Pending");
  expect(await storedPhysician(rep, "Felix First")).toMatchObject({ createdBy: rep.id });
});
