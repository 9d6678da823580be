import type { Page } from "@playwright/test";
import { button } from "./app";

export const composer = (page: Page) => page.getByRole("textbox", { name: "Message" });
export const bubble = (page: Page, text: string | RegExp) => page.getByTestId("message").filter({ hasText: text });

export async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, "Send").click();
}

export const socketOpened = (page: Page) => page.waitForEvent("websocket", { timeout: 60_000 });

/** A headless page is always visible, so it is told what switching tabs would tell it. */
export const setHidden = (page: Page, hidden: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    hidden ? "hidden" : "visible",
  );
