import { button, openSection, shown, signIn } from "../support/app";
import { CLINIC } from "../support/company";
import { expect, test } from "../support/fixtures";
import { addPhysician, openPhysician, storedPhysician } from "../support/physicians";

test("check 6: Doctor approval", async ({ page, otherPage, company }) => {
  const { supervisor, rep } = await company.team();
  const colleague = await company.hire("rep", "Carl Sample", supervisor);
  const name = "Nadia Newcomer";

  await signIn(page, rep);
  await addPhysician(page, name);
  await expect(shown(page, /^Pending$/)).toBeVisible();
  await expect.poll(() => storedPhysician(rep, name)).toMatchObject({ status: "pending", ...CLINIC });
  expect(await storedPhysician(colleague, name)).toBeUndefined();

  await signIn(otherPage, supervisor);
  await expect(otherPage.getByRole("tab", { name: /1 waiting/ })).toBeVisible();
  await openSection(otherPage, "Approvals");
  await expect(shown(otherPage, "Added by Rita Sample")).toBeVisible();
  await button(otherPage, `Approve ${name}`).click();
  await expect(shown(otherPage, "Nothing to approve")).toBeVisible();

  await expect(shown(page, /^Approved$/)).toBeVisible();

  await otherPage.getByRole("button", { name: "Back", exact: true }).click();
  await openSection(otherPage, "Settings");
  await button(otherPage, "Sign out").click();
  await expect(button(otherPage, "Sign in")).toBeVisible();
  await signIn(otherPage, colleague);
  await openPhysician(otherPage, name);
  await expect(shown(otherPage, /^Approved$/)).toBeVisible();
  await expect(button(otherPage, "Start visit")).toBeVisible();
});
