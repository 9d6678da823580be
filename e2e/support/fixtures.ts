import { test as base, expect, type Page } from "@playwright/test";
import { CLINIC, Company } from "./company";
import { type RunningServer, startServer } from "./server";

interface Fixtures {
  /** A company that this worker's other tests use too: hire new people, and give records names of their own. */
  company: Company;
  /** A company with nothing but its first administrator. */
  emptyCompany: Company;
  /** Another person's browser, with storage of its own. */
  otherPage: Page;
  /** Fails the test if the app throws. */
  noPageErrors: void;
}

export const test = base.extend<Fixtures, { server: RunningServer }>({
  permissions: ["geolocation"],
  geolocation: { latitude: CLINIC.lat, longitude: CLINIC.lng, accuracy: 10 },
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  company: async ({ server }, use) => use(await Company.at(server.url)),
  emptyCompany: async ({ browserName: _ }, use) => {
    const server = await startServer();
    await use(await Company.at(server.url));
    await server.stop();
  },
  otherPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
  noPageErrors: [
    async ({ page }, use) => {
      const errors: string[] = [];
      page.on("pageerror", (error) => errors.push(error.message));
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
