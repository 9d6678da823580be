import { expect, type Page } from "@playwright/test";
import { button, shown } from "./app";
import { CLINIC, type Company, type Person, today } from "./company";

export const PHYSICIAN = "Dr. Ada Sample";

/** A visit of 40 days ago: before any period that a test counts. */
function longAgo() {
  const at = new Date(Date.now() - 40 * 86_400_000).toISOString();
  return { localDate: today(-40), startedAt: at, endedAt: at };
}

/**
 * A rep with one stop, and ten samples in lot A1. The product was presented at the last visit, so that it comes first
 * whatever other tests have put in the catalog.
 */
export async function repOnRoute(company: Company, { lot = {}, product = {}, physician = {}, lastVisit = {} } = {}) {
  const { supervisor, rep } = await company.team();
  const productId = await company.product(`Tonic ${rep.id.slice(0, 6)}`, product);
  const stockLotId = await company.allocate(rep, productId, lot);
  const physicianId = await company.physician(PHYSICIAN, physician);
  await company.pastVisit(rep, physicianId, { ...longAgo(), productIdsPresented: [productId], ...lastVisit });
  await company.route(rep, [physicianId]);
  return { supervisor, rep, productId, stockLotId, physicianId };
}

/** What the server holds of the visits that the test made. */
export const newVisits = async (rep: Person) =>
  (await rep.records()).visits.filter((visit) => visit.localDate > today(-30));

export const serverStock = async (rep: Person, lot = "A1") =>
  (await rep.records()).lots.find((candidate) => candidate.lot === lot)?.qtyOnHand;

export const standAt = (page: Page, { metresNorth = 0, accuracy = 10 }) =>
  page.context().setGeolocation({ latitude: CLINIC.lat + metresNorth / 111_195, longitude: CLINIC.lng, accuracy });

export const startButton = (page: Page) => button(page, `Start visit with ${PHYSICIAN}`);
export const tonic = (page: Page) => page.getByRole("checkbox", { name: /Tonic/ }).first();
export const quantity = (page: Page) => page.getByRole("textbox", { name: /^Samples of Tonic/ });
export const plus = (page: Page) => button(page, /^Increase Samples of Tonic/);
export const outcome = (page: Page, name: string) => page.getByRole("radio", { name, exact: true }).last();

export async function startVisit(page: Page) {
  await startButton(page).click();
  await expect(button(page, "End visit")).toBeVisible();
}

export async function handOver(page: Page, units: number) {
  await tonic(page).click();
  for (let unit = 0; unit < units; unit++) await plus(page).click();
}

export async function endVisit(page: Page) {
  await outcome(page, "Interested").click();
  await button(page, "End visit").click();
  await expect(shown(page, "Visit completed")).toBeVisible();
}

export const expectSent = (page: Page) => expect(shown(page, "The server has this record.")).toBeVisible();
