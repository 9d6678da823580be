import type { Locator, Page } from "@playwright/test";
import { button, signIn } from "./support/app";
import { expect, test } from "./support/fixtures";
import { input } from "./support/forms";
import { handOver, quantity, repOnRoute, startVisit } from "./support/visit";

const PHONE = { width: 375, height: 667 };
const KEYBOARD_HEIGHT = 300;

/** Does what a phone's browser does for its keyboard: it shortens the window, and scrolls to the focused field. */
async function expectClearOfKeyboard(page: Page, field: Locator, action: Locator) {
  await field.tap();
  await page.setViewportSize({ ...PHONE, height: PHONE.height - KEYBOARD_HEIGHT });
  await expect(action).toBeInViewport({ ratio: 0.99 });
  await field.evaluate((node) => node.scrollIntoView({ block: "center" }));
  await expect(field).toBeInViewport({ ratio: 0.99 });
  await expect(action).toBeInViewport({ ratio: 0.99 });
  await page.setViewportSize(PHONE);
}

test.use({ viewport: PHONE });

test("on a small phone, the keyboard covers no field of a visit, nor its main action", async ({ page, company }) => {
  await signIn(page, (await repOnRoute(company)).rep);
  await startVisit(page);
  const end = button(page, "End visit");
  await expectClearOfKeyboard(page, input(page, "Note"), end);
  await expectClearOfKeyboard(page, input(page, "Next step"), end);

  await button(page, /missed/i).click();
  await expectClearOfKeyboard(page, page.getByRole("dialog").getByRole("textbox"), button(page, "Save"));
  await button(page, "Close").click();

  await handOver(page, 1);
  await expectClearOfKeyboard(page, quantity(page), end);
  await button(page, /^Physician's signature/).click();
  await expectClearOfKeyboard(page, page.getByRole("textbox"), button(page, "Confirm signature"));
});
