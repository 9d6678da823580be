import {
  CLINIC,
  company,
  launchApp,
  phone,
  positionAt,
  press,
  see,
  setNetwork,
  signIn,
  stopApp,
  type,
} from "./support/app";
import { systemClock } from "@fieldvisit/device";
import { MAX_SHIFT_MS } from "@fieldvisit/shared";
import { act, screen, waitFor } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import "@/background/tasks";
import { LOCATION_TASK } from "@/lib/locator";
import { SYNC_TASK } from "@/lib/periodicSync";
import { definedTasks, setAppState, system, tapNotification } from "./support/liveModules";

const switchTo = (state: "active" | "background") => act(async () => setAppState(state));
const runTask = (name: string, data: unknown = null) => act(() => definedTasks.get(name)({ data }));
const deliverPosition = (lat: number, at?: number) =>
  runTask(LOCATION_TASK, { locations: [positionAt({ ...CLINIC, lat }, 10, at)] });
const notified = () => system.notifications.map(({ content }) => `${content.title}: ${content.body}`);

async function signedInRep() {
  const { supervisor, rep } = await company.team();
  await signIn(rep);
  return {
    rep,
    supervisor,
    write: (text: string) => supervisor.save("message", { toUserId: rep.id, text }),
    latitude: async () => (await supervisor.call("/team/positions")).positions[0]?.lat,
  };
}

async function onShift() {
  const team = await signedInRep();
  await press("Start day");
  await see("Sharing your position, in the background too");
  await switchTo("background");
  return team;
}

test("check 7: a message in the background raises one notification, which opens its thread", async () => {
  const { supervisor, write } = await signedInRep();
  await write("Seen on the tab");
  await screen.findByRole("tab", { name: /^Messages, 1/ });
  await switchTo("background");
  await write("Call me");
  await waitFor(() => expect(notified()).toEqual(["Sara Sample: Call me"]));
  await runTask(SYNC_TASK);
  expect(notified()).toHaveLength(1);

  await act(async () => tapNotification(system.notifications[0]));
  await switchTo("active");
  await see("Call me");
  await waitFor(async () => expect((await supervisor.records()).messages.every(({ readAt }) => readAt)).toBe(true));
});

test("with no screen, the periodic task sends the queue, pulls and notifies, and a tap launches into the thread", async () => {
  const { supervisor, write } = await signedInRep();
  expect(system.registered.get(SYNC_TASK)).toEqual({ minimumInterval: 15 });
  await setNetwork("offline");
  await press(/^Messages/, "tab");
  await press("New message");
  await type("Message", "Written in a basement");
  await press("Send");
  await see(/· Sending$/);
  await stopApp();
  await switchTo("background");
  expect(await runTask(SYNC_TASK)).toBe(BackgroundTaskResult.Failed);

  await setNetwork("online");
  await write("Are you there?");
  expect(await runTask(SYNC_TASK)).toBe(BackgroundTaskResult.Success);
  expect((await supervisor.records()).messages).toHaveLength(2);
  expect(notified()).toEqual(["Sara Sample: Are you there?"]);

  tapNotification(system.notifications[0]);
  await switchTo("active");
  await launchApp();
  await see("Are you there?");
  await see(/· Sent$/);
});

test("during a shift the location task sends a position after 200 m, and End day stops it", async () => {
  const { latitude } = await onShift();
  expect(system.registered.get(LOCATION_TASK)).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: "Sharing your position" },
  });
  expect(phone.positionListeners.size).toBe(0);
  await deliverPosition(4.7);
  expect(await latitude()).toBe(4.7);
  await deliverPosition(4.701);
  // An error from the system comes with no data.
  await runTask(LOCATION_TASK);
  expect(await latitude()).toBe(4.7);

  phone.position = null;
  await switchTo("active");
  await press("End day");
  await waitFor(() => expect(system.registered.has(LOCATION_TASK)).toBe(false));
  await switchTo("background");
  await deliverPosition(4.8);
  expect(await latitude()).toBe(4.7);
});

test("after 12 hours the location task stops itself, and sends nothing", async () => {
  const { latitude } = await onShift();
  await deliverPosition(4.7);
  const evening = Date.now() + MAX_SHIFT_MS;
  const clock = jest.spyOn(systemClock, "now").mockReturnValue(new Date(evening));
  await deliverPosition(4.8, evening);
  clock.mockRestore();
  expect([system.registered.has(LOCATION_TASK), await latitude()]).toEqual([false, 4.7]);
});

test("signing out ends both tasks, and one that the system still runs stops itself", async () => {
  await onShift();
  await switchTo("active");
  await press(/^More/, "tab");
  await press("Settings");
  await press("Sign out");
  await screen.findByLabelText("Company e-mail");
  expect([...system.registered.keys()]).toEqual([]);

  system.registered.set(LOCATION_TASK, {});
  await deliverPosition(4.8);
  expect([...system.registered.keys()]).toEqual([]);
});

test("in Expo Go a shift shares only while the app is open, and says so", async () => {
  system.expoGo = true;
  await signedInRep();
  await press("Start day");
  await see(/^On duty since/);
  await see("Sharing your position while the app is open");
  expect([...system.registered.keys()]).toEqual([]);
});
