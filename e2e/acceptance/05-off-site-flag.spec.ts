import { shown, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { endVisit, expectSent, newVisits, repOnRoute, standAt, startVisit } from "../support/visit";

test("check 5: Off-site flag", async ({ page, company }) => {
  const { rep } = await repOnRoute(company);
  await standAt(page, { metresNorth: 1000 });
  await signIn(page, rep);

  await startVisit(page);
  await expect(shown(page, /^Off-site/)).toBeVisible();
  await endVisit(page);
  await expectSent(page);
  await expect(shown(page, "Started more than 300 m from the physician's office.")).toBeVisible();
  expect(await newVisits(rep)).toMatchObject([
    { status: "completed", flags: ["off-site"], distanceFromPhysicianM: expect.closeTo(1000, -1) },
  ]);
});
