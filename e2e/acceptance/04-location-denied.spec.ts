import { button, shown, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { newVisits, repOnRoute, startButton } from "../support/visit";

test.use({ permissions: [] });

// A page cannot open a browser's settings, so it says where they are. The phones' button is tested under Jest.
test("check 4: Location denied", async ({ page, context, company }) => {
  const { rep } = await repOnRoute(company);
  await signIn(page, rep);

  await startButton(page).click();
  await expect(shown(page, "Location is not allowed")).toBeVisible();
  await expect(shown(page, /Open this site's settings/)).toBeVisible();
  await expect(button(page, /^(Start|End) /)).toBeHidden();
  expect(await newVisits(rep)).toEqual([]);

  await context.grantPermissions(["geolocation"]);
  await button(page, "Try again").click();
  await expect(button(page, "End visit")).toBeVisible();
});
