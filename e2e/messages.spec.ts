import { randomUUID } from "node:crypto";
import { button, openSection, setAirplaneMode, shown, signIn } from "./support/app";
import { expect, test } from "./support/fixtures";
import { bubble, composer, send } from "./support/live";

test("a message written offline says so, and arrives once when the signal returns", async ({ page, company }) => {
  const { supervisor, rep } = await company.team();
  await signIn(page, rep);
  await openSection(page, "Messages");
  await expect(shown(page, "No messages yet")).toBeVisible();
  await setAirplaneMode(page, true);
  await button(page, "New message").click();
  await composer(page).fill("No signal <b>here</b>");
  await composer(page).press("Enter");
  await expect(bubble(page, "No signal <b>here</b>")).toContainText("Sending");
  await expect(composer(page)).toHaveValue("");
  await supervisor.save("message", { toUserId: rep.id, text: "Missed while away" });

  await setAirplaneMode(page, false);
  await expect(bubble(page, "No signal")).toContainText("Sent");
  await expect(bubble(page, "Missed while away")).toBeVisible();
  const { messages = [] } = await supervisor.records();
  expect(messages.filter((message) => message.fromUserId === rep.id)).toHaveLength(1);
});

test("a refused message shows why and can be discarded", async ({ page, company }) => {
  const { supervisor, rep } = await company.team();
  await supervisor.save("message", { toUserId: rep.id, text: "Good morning" });
  await signIn(page, rep);
  await openSection(page, "Messages");
  await button(page, /Sara Sample.*Good morning, 1 new/).click();
  await setAirplaneMode(page, true);
  await send(page, "Too late");
  await expect(bubble(page, "Too late")).toContainText("Sending");
  await company.admin.call(`/users/${rep.id}`, { supervisorId: null }, "PATCH");
  await setAirplaneMode(page, false);

  await expect(bubble(page, "Too late")).toContainText("You can message your supervisor or your team");
  await expect(shown(page, "You can no longer write to this person.")).toBeVisible();
  await button(page, "Discard").click();
  await expect(bubble(page, "Too late")).toBeHidden();
});

test("an administrator writes to anyone, who can then reply", async ({ page, company }) => {
  const rep = await company.hire("rep", `Zoe ${randomUUID()}`);
  await company.team();
  await signIn(page, company.admin);
  await openSection(page, "Messages");
  await button(page, "New message").click();
  const search = page.getByRole("searchbox");
  await expect(page.getByRole("radio").first()).toBeVisible();
  if (await search.isVisible()) await search.fill(rep.user.name);
  await page.getByRole("radio", { name: rep.user.name }).click();
  await send(page, "Welcome aboard");
  await expect(bubble(page, "Welcome aboard")).toContainText("Sent");
  await rep.save("message", { toUserId: company.admin.id, text: "Thank you" });
  await expect(bubble(page, "Thank you")).toBeVisible();

  await composer(page).fill("Half a thought");
  await button(page, "Back").click();
  await expect(page.getByRole("alertdialog").or(page.getByRole("dialog"))).toBeVisible();
});

test("a long thread opens at its newest message, and scrolls back to its first", async ({ page, company }) => {
  const { supervisor, rep } = await company.team();
  const ops = Array.from({ length: 130 }, (_, index) => ({
    ...{ id: randomUUID(), recordId: randomUUID(), entity: "message", op: "upsert" },
    payload: { toUserId: rep.id, text: `Note ${index + 1}.` },
    createdAt: new Date(Date.now() - (200 - index) * 60_000).toISOString(),
  }));
  await supervisor.call("/ops", { sentAt: new Date().toISOString(), ops });
  await signIn(page, rep);
  await openSection(page, "Messages");
  await button(page, /Sara Sample.*130 new/).click();
  await expect(bubble(page, "Note 130.")).toBeInViewport();
  await supervisor.save("message", { toUserId: rep.id, text: "The latest" });
  await expect(bubble(page, "The latest")).toBeInViewport();

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, "Note 1.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await send(page, "Caught up");
  await expect(bubble(page, "Caught up")).toBeInViewport();
});
