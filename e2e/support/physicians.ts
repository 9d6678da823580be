import { expect, type Page } from "@playwright/test";
import { button, openSection, shown } from "./app";
import { CLINIC, type Person } from "./company";
import { fill } from "./forms";

export const searchPhysicians = (page: Page, text: string) =>
  page.getByRole("searchbox", { name: "Search name, specialty or city" }).fill(text);

export const physicianRow = (page: Page, name: string) => button(page, new RegExp(`, ${name}, `));

export async function openPhysician(page: Page, name: string) {
  await openSection(page, "Physicians");
  await searchPhysicians(page, name);
  await physicianRow(page, name).click();
}

/** As a rep at the clinic. It ends on the new physician's screen. */
export async function addPhysician(page: Page, name: string) {
  await openSection(page, "Physicians");
  await button(page, "Add physician").click();
  await fill(page, { Name: name, Specialty: "Cardiology" });
  await expect(shown(page, "4.65330, -74.08360")).toBeVisible();
  await button(page, "Save").click();
  await expect(button(page, "Start visit")).toBeVisible();
}

/** A pending physician that the rep has already sent. */
export const propose = (rep: Person, name: string) =>
  rep.save("physician", { name, specialty: "Cardiology", ...CLINIC, updatedAt: new Date().toISOString() });

export const storedPhysician = async (person: Person, name: string) =>
  (await person.records()).physicians?.find((physician) => physician.name === name);
