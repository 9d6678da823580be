import type { Locator, Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

const STEPS = 12;

export async function centreOf(target: Locator): Promise<Point> {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts fingers down together, moves each in a straight line, and lifts them. */
export async function slideFingers(page: Page, ...fingers: { from: Point; by: Partial<Point> }[]) {
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    const touchPoints = fingers.map(({ from, by: { x = 0, y = 0 } }, id) => ({
      id,
      x: from.x + (x * step) / STEPS,
      y: from.y + (y * step) / STEPS,
    }));
    await devtools.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
