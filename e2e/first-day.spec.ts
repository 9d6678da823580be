import { ADMIN } from "./support/admin";
import { button, download, openSection, reachHome, shown, submitSignIn } from "./support/app";
import { CLINIC, today } from "./support/company";
import { expect, test } from "./support/fixtures";
import { choose, fill, saveForm, tick } from "./support/forms";

test("an empty company gets to its first visit and its export, through the screens alone", async ({
  page: phone,
  otherPage: office,
  emptyCompany: { url },
}) => {
  const password = "first day password";
  await office.setViewportSize({ width: 1280, height: 900 });
  await office.goto(url);
  await submitSignIn(office, ADMIN.email, ADMIN.password);

  await button(office, "Add product").click();
  await fill(office, { Name: "Firstol", Presentation: "10 tablets" });
  await saveForm(office);

  await openSection(office, "Users");
  await button(office, "Add user").click();
  await fill(office, { Name: "Sara Sample", "Company e-mail": "sara@example.test", Password: password });
  await office.getByRole("radio", { name: "Supervisor" }).click();
  await saveForm(office);
  await button(office, "Add user").click();
  await fill(office, { Name: "Rita Sample", "Company e-mail": "rita@example.test", Password: password });
  await choose(office, "Supervisor", "Sara Sample");
  await saveForm(office);

  await openSection(office, "Physicians");
  await button(office, "Add physician").click();
  await fill(office, {
    Name: "Dr. Pia First",
    Specialty: "Cardiology",
    Latitude: `${CLINIC.lat}`,
    Longitude: `${CLINIC.lng}`,
  });
  await saveForm(office);
  await button(office, "Back").click();

  await openSection(office, "Stock");
  await button(office, "Allocate stock").click();
  await choose(office, "Representative", "Rita Sample");
  await choose(office, "Product", "Firstol");
  await fill(office, { "Lot number": "F-1", Expiry: today(120), Quantity: "20" });
  await saveForm(office);

  await openSection(office, "Routes");
  await button(office, /Rita Sample, No route/).click();
  await button(office, "Add physicians").click();
  await tick(office, "Dr. Pia First");
  await saveForm(office);

  await phone.goto(url);
  await submitSignIn(phone, "rita@example.test", password);
  await reachHome(phone);
  await button(phone, "Start visit with Dr. Pia First").click();
  await phone.getByRole("checkbox", { name: /^Firstol/ }).click();
  await button(phone, /^Increase Samples of Firstol/).click({ clickCount: 2 });
  await phone.getByRole("radio", { name: "Interested", exact: true }).click();
  await button(phone, "End visit").click();
  await expect(shown(phone, "Visit completed")).toBeVisible();

  await expect(button(office, /Rita Sample, 1 stop, 1\/1 done/)).toBeVisible();
  await openSection(office, "Integration");
  await office.getByRole("tab", { name: "Export" }).click();
  await office.getByRole("radio", { name: "Deliveries" }).click();
  const [, line] = (await download(office, "Download CSV")).split("\r\n");
  for (const fact of [today(), "Rita Sample", "Dr. Pia First", `Firstol,F-1,${today(120)},2`])
    expect(line).toContain(fact);
});
