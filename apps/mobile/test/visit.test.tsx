import {
  CLINIC,
  company,
  launchApp,
  moveTo,
  phone,
  positionAt,
  press,
  see,
  setNetwork,
  signIn,
  stopApp,
  today,
  type,
} from "./support/app";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { setAppState } from "./support/liveModules";

/** A signed-in rep with one stop, and ten samples of one product. */
async function repOnRoute() {
  const { rep } = await company.team();
  const product = `Tonic ${rep.id.slice(0, 8)}`;
  await company.allocate(rep, await company.product(product));
  await company.route(rep, [await company.physician("Dr. Ada Sample")]);
  await signIn(rep);
  return { rep, product };
}

beforeEach(() => {
  for (const open of [Linking.openSettings, Linking.sendIntent]) jest.mocked(open).mockReset().mockResolvedValue();
});

const start = () => press("Start visit with Dr. Ada Sample");

test("a visit made offline survives a restart, and reaches the server once", async () => {
  const { rep, product } = await repOnRoute();
  await setNetwork("offline");
  await start();
  await press(new RegExp(`^${product}`), "checkbox");
  await press(/^Increase Samples/);
  await press(/^Increase Samples/);
  await type("Note", "Asked about the dos");

  await stopApp();
  await launchApp();
  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Asked about the dos");
  expect(screen.getByLabelText(/^Samples of/)).toHaveDisplayValue("2");
  await press("End visit");
  await see("How did it go?");
  fireEvent.press(screen.getAllByRole("radio", { name: "Interested" }).at(-1));
  await see("Saved on this device");
  await see("Offline · 1 pending");

  await setNetwork("online");
  await see("The server has this record.");
  const { visits, lots } = await rep.records();
  expect(visits).toMatchObject([
    { status: "completed", outcome: "interested", note: "Asked about the dos", localDate: today(), flags: [] },
  ]);
  expect(lots).toMatchObject([{ qtyOnHand: 8 }]);
});

test("Today is brought up to date under the summary, before a swipe back can uncover it", async () => {
  await repOnRoute();
  await start();
  await press("Interested", "radio");
  await press("End visit");
  await see("The server has this record.");
  expect(await screen.findByText("1 of 1 completed", { includeHiddenElements: true })).toBeTruthy();
});

test("denied permission blocks the visit and opens the settings, and allowing it there starts it", async () => {
  const allowed = phone.locationPermission;
  phone.locationPermission = { granted: false, status: "denied" };
  await repOnRoute();
  await start();
  await see("Location is not allowed");
  expect(screen.queryByRole("button", { name: /^Start/ })).toBeNull();
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.locationPermission = allowed;
  await act(async () => setAppState("active"));
  await see("Visit in progress");
});

test("approximate location and services that are off each have their own message", async () => {
  const approximate = { ios: { accuracy: "reduced" }, android: { accuracy: "coarse" } };
  phone.locationPermission = { granted: true, [Platform.OS]: approximate[Platform.OS] };
  await repOnRoute();
  await start();
  await see("Only an approximate location is allowed");

  phone.locationServices = false;
  await press("Try again");
  await see("Location services are off");
  await press("Open settings");
  expect(Platform.OS === "android" ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("a cached position starts nothing, a poor one is offered, and a good one starts at once", async () => {
  phone.position = positionAt(CLINIC, 5, Date.now() - 3_600_000);
  await repOnRoute();
  await start();
  await see("Finding your position");
  await moveTo(positionAt(CLINIC, 180));
  await see(/Accurate to 180 m/);
  expect(screen.getByRole("button", { name: "Start with this fix" })).toBeTruthy();

  await moveTo({ ...positionAt(CLINIC, 12), mocked: true });
  await see("±12 m");
  await see("Simulated location");
});

test("a full disk is reported, the note stays on screen, and it saves when there is room", async () => {
  const { rep } = await repOnRoute();
  await start();
  await press("Neutral", "radio");
  phone.diskFull = true;
  await type("Note", "Wants the study");
  await see("This device could not save");
  await press("End visit");
  await see("database or disk is full");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Wants the study");

  phone.diskFull = false;
  await press("Try again");
  await waitFor(() => expect(screen.queryByText("This device could not save")).toBeNull());
  await press("End visit");
  await see("The server has this record.");
  expect((await rep.records()).visits).toMatchObject([{ status: "completed", note: "Wants the study" }]);
});
