import { expect, type Page } from "@playwright/test";
import { button, inFront } from "./app";

export const input = (page: Page, label: string) =>
  inFront(page.getByLabel(label, { exact: true }).and(page.locator("input, textarea")));

/** Types into text, number and date fields, by label. */
export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await input(page, label).fill(value);
}

export async function choose(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`))
    .last()
    .click();
  await page.getByRole("dialog", { name: label }).getByRole("radio", { name: option }).click();
}

export async function tick(page: Page, ...options: string[]) {
  for (const option of options) await page.getByRole("dialog").getByRole("checkbox", { name: option }).click();
  await button(page, "Done").click();
}

export async function saveForm(page: Page) {
  await button(page, "Save").click();
  await expect(button(page, "Save")).toBeHidden();
}

export async function deleteRecord(page: Page) {
  await button(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
}
